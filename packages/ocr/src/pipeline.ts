import type { OcrLine, OcrResult } from '@homnay/contracts';

import { findDefects } from './defects';
import { createTextDetector, type Resolution } from './detection';
import type { Size } from './geometry';
import { createImageSampler, decodeGrayscale, type ImageSampler } from './image';
import {
  createLineRecognizer,
  loadAsciiNetwork,
  recognizePage,
  type TranscribeCrop,
} from './recognition';
import { createUprightFrame, toOcrLine } from './result';

const MIN_CERTAIN_CONFIDENCE = 0.75;
/** With fewer lines, the text may be too small for detection at the default resolution. */
const MIN_CERTAIN_LINE_COUNT = 3;

export interface Pipeline {
  recognizeText: (bytes: Uint8Array) => Promise<OcrResult>;
}

export async function createPipeline(
  threadCount: number,
  transcribeLatinCrop: TranscribeCrop
): Promise<Pipeline> {
  const detector = await createTextDetector(threadCount);
  const recognizer = createLineRecognizer(transcribeLatinCrop, await loadAsciiNetwork(threadCount));

  async function recognizeImage(
    image: ImageSampler,
    originalSize: Size,
    resolution: Resolution
  ): Promise<OcrResult> {
    const layout = await detector.detectText(image, resolution);
    const page = await recognizePage(layout, region => recognizer.recognizeLine(image, region));
    const frame = createUprightFrame(image.bounds, originalSize, page.angle);
    const lines = page.lines.map(line => toOcrLine(line, frame));
    // Textures in a photo without text yield a few doubtful characters.
    const text: Omit<OcrResult, 'defects'> = lines.some(isCertain)
      ? { image: frame.image, lines }
      : { image: { ...originalSize, rotation: 0 }, lines: [] };
    return { ...text, defects: findDefects(image, layout.regions, text) };
  }

  return {
    async recognizeText(bytes) {
      const { pixels, originalSize } = await decodeGrayscale(bytes);
      const image = createImageSampler(pixels);
      const first = await recognizeImage(image, originalSize, 'default');
      if (countCertainLines(first) >= MIN_CERTAIN_LINE_COUNT) return first;
      const second = await recognizeImage(image, originalSize, 'max');
      // Large text splits into more lines at this resolution, so the count must more than double.
      return countCertainLines(second) > 2 * countCertainLines(first) ? second : first;
    },
  };
}

function isCertain({ text, confidence }: OcrLine): boolean {
  return confidence >= MIN_CERTAIN_CONFIDENCE && /[\p{L}\d.,]{3}/u.test(text);
}

function countCertainLines({ lines }: OcrResult): number {
  return lines.filter(isCertain).length;
}
