import type { OcrResult } from '@homnay/contracts';

import { createTextDetector } from './detection';
import { flipRegion } from './geometry';
import { createImageSampler, decodeGrayscale } from './image';
import type { CancellationCheck } from './pool';
import { createLineRecognizer } from './recognition';
import { createUprightFrame, toOcrLine } from './result';

const MIN_LINE_CONFIDENCE = 0.5;

export interface Pipeline {
  recognizeText: (bytes: Uint8Array, throwIfCancelled: CancellationCheck) => Promise<OcrResult>;
}

export async function createPipeline(threadCount: number): Promise<Pipeline> {
  const detector = await createTextDetector(threadCount);
  const recognizer = await createLineRecognizer(threadCount);

  return {
    async recognizeText(bytes, throwIfCancelled) {
      const decoded = await decodeGrayscale(bytes);
      const image = createImageSampler(decoded.image);
      let { regions, angle } = await detector.detectText(image);
      if (await recognizer.isUpsideDown(image, regions)) {
        regions = regions.map(flipRegion).reverse();
        angle += Math.PI;
      }
      const frame = createUprightFrame(image.bounds, decoded.originalSize, angle);
      const lines = [];
      for (const region of regions) {
        throwIfCancelled();
        lines.push(toOcrLine(await recognizer.recognizeLine(image, region), frame));
      }
      return {
        image: frame.image,
        lines: lines.filter(line => line.confidence >= MIN_LINE_CONFIDENCE),
        defects: [],
      };
    },
  };
}
