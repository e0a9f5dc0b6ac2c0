export { joinGlyphs, type Glyph } from './ctc';
export { createLineRecognizer, getLineConfidence, type RecognizedLine } from './lineRecognizer';
export { recognizePage } from './pageRecognizer';
export { loadAsciiNetwork, loadLatinNetwork, type TranscribeCrop } from './recognitionNetwork';
