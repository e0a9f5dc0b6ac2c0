import type { OcrResult } from '@homnay/contracts';

import { findDefects } from './defects';
import { createTextDetector } from './detection';
import { createImageSampler, decodeGrayscale } from './image';
import type { CancellationCheck } from './pool';
import { createLineRecognizer, recognizePage } from './recognition';
import { createUprightFrame, toOcrLine } from './result';

export interface Pipeline {
  recognizeText: (bytes: Uint8Array, throwIfCancelled: CancellationCheck) => Promise<OcrResult>;
}

export async function createPipeline(threadCount: number): Promise<Pipeline> {
  const detector = await createTextDetector(threadCount);
  const recognizer = await createLineRecognizer(threadCount);

  return {
    async recognizeText(bytes, throwIfCancelled) {
      const { pixels, originalSize } = await decodeGrayscale(bytes);
      const image = createImageSampler(pixels);
      throwIfCancelled();
      const layout = await detector.detectText(image);
      const page = await recognizePage(layout, region => {
        throwIfCancelled();
        return recognizer.recognizeLine(image, region);
      });

      const frame = createUprightFrame(image.bounds, originalSize, page.angle);
      const text = { image: frame.image, lines: page.lines.map(line => toOcrLine(line, frame)) };
      return { ...text, defects: findDefects(image, layout.regions, text) };
    },
  };
}
