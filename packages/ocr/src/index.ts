export { OcrError, type OcrErrorCode } from './errors';
export {
  createTextRecognizer,
  type TextRecognizer,
  type TextRecognizerOptions,
} from './textRecognizer';
