import type { ScanContext, ScanDraft } from '@homnay/contracts';
import { extractDraft } from '@homnay/extraction';
import type { TextRecognizer } from '@homnay/ocr';

type TaskOptions = Parameters<TextRecognizer['recognizeText']>[1];

export type ScanImage = (
  image: Uint8Array,
  context: ScanContext,
  options?: TaskOptions
) => Promise<ScanDraft>;

/** An image without text yields a draft without rows. An unreadable one throws an `OcrError`. */
export function createImageScanner(recognizer: Pick<TextRecognizer, 'recognizeText'>): ScanImage {
  return async (image, context, options) =>
    extractDraft(await recognizer.recognizeText(image, options), context);
}
