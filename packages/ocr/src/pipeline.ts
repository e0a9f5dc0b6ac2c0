import type { OcrResult } from '@homnay/contracts';

import { findDefects } from './defects';
import { createTextDetector } from './detection';
import { createImageSampler, decodeGrayscale } from './image';
import { createLineRecognizer, recognizePage } from './recognition';
import { createUprightFrame, toOcrLine } from './result';

export interface Pipeline {
  recognizeText: (bytes: Uint8Array) => Promise<OcrResult>;
}

export async function createPipeline(threadCount: number): Promise<Pipeline> {
  const detector = await createTextDetector(threadCount);
  const recognizer = await createLineRecognizer(threadCount);

  return {
    async recognizeText(bytes) {
      const { pixels, originalSize } = await decodeGrayscale(bytes);
      const image = createImageSampler(pixels);
      const layout = await detector.detectText(image);
      const page = await recognizePage(layout, region => recognizer.recognizeLine(image, region));

      const frame = createUprightFrame(image.bounds, originalSize, page.angle);
      const text = { image: frame.image, lines: page.lines.map(line => toOcrLine(line, frame)) };
      return { ...text, defects: findDefects(image, layout.regions, text) };
    },
  };
}
