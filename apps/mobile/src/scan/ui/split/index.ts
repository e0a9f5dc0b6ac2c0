export { SplitEditor } from './SplitEditor';
