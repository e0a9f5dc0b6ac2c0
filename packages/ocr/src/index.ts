export { OcrError } from './errors';
export { getWorkerExecArgv } from './pool';
export {
  createTextRecognizer,
  type TextRecognizer,
  type TextRecognizerOptions,
} from './textRecognizer';
