export { ScanEntry } from './ScanEntry';
