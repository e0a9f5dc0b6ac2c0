export type { TextLayout } from './regions';
export { createTextDetector } from './textDetector';
export type { Resolution } from './views';
