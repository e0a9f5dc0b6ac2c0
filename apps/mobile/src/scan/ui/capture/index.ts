export { useScanCapture } from './useScanCapture';
