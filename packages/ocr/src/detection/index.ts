export { createTextDetector, type TextLayout } from './textDetector';
