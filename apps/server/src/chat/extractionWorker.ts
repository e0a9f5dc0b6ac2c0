import type { OcrResult, ScanContext, ScanDraft } from '@homnay/contracts';
import { extractDraft } from '@homnay/extraction';

export interface ExtractionTask {
  ocr: OcrResult;
  context: ScanContext;
}

export default function runExtraction({ ocr, context }: ExtractionTask): ScanDraft {
  return extractDraft(ocr, context);
}
