export { useScanCapture } from './capture';
export { DraftScreen } from './DraftScreen';
export { ScanEntry } from './entry';
export { DraftReview } from './review';
export { SplitEditor } from './split';
