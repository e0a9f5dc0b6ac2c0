export type { TextLayout } from './regions';
export { createTextDetector } from './textDetector';
