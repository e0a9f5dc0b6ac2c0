export { createLineRecognizer, type RecognizedLine } from './lineRecognizer';
export type { Glyph } from './ctc';
