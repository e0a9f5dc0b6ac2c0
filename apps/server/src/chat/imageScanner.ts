import { extname } from 'node:path';

import type { ScanContext, ScanDraft } from '@homnay/contracts';
import { getWorkerExecArgv, type TextRecognizer } from '@homnay/ocr';
import { Piscina } from 'piscina';

import type { ExtractionTask } from './extractionWorker';

const WORKER_FILE = new URL(`extractionWorker${extname(import.meta.url)}`, import.meta.url).href;

type TaskOptions = Parameters<TextRecognizer['recognizeText']>[1];

export type ScanImage = (
  image: Uint8Array,
  context: ScanContext,
  options?: TaskOptions
) => Promise<ScanDraft>;

/** An image without text yields a draft without rows. An unreadable one throws an `OcrError`. */
export function createImageScanner(recognizer: Pick<TextRecognizer, 'recognizeText'>): ScanImage {
  let extractionPool: Piscina<ExtractionTask, ScanDraft> | undefined;

  return async (image, context, options) => {
    // Extracting a long receipt would block the event loop. The thread loads during the first
    // recognition, and does not keep the process alive while it is idle.
    extractionPool ??= new Piscina<ExtractionTask, ScanDraft>({
      filename: WORKER_FILE,
      execArgv: getWorkerExecArgv(WORKER_FILE),
      minThreads: 1,
      maxThreads: 1,
    }).on('error', (error: Error) => process.emitWarning(error));
    const ocr = await recognizer.recognizeText(image, options);
    return extractionPool.run({ ocr, context }, { signal: options?.signal });
  };
}
