import { flipRegion, sliceRegion, type Region } from '../geometry';
import type { ImageSampler } from '../image';
import { loadNetwork, readModelFile } from '../inference';
import { clamp } from '../statistics';
import { decodeGlyphs, type Glyph } from './ctc';

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 2400;
const ORIENTATION_INPUT_SIZE = { width: 192, height: 48 };
const ORIENTATION_SAMPLE_COUNT = 6;

export interface RecognizedLine {
  region: Region;
  glyphs: Glyph[];
}

interface LineRecognizer {
  recognizeLine: (image: ImageSampler, region: Region) => Promise<RecognizedLine>;
  isUpsideDown: (image: ImageSampler, regions: Region[]) => Promise<boolean>;
}

export async function createLineRecognizer(threadCount: number): Promise<LineRecognizer> {
  const dictionary = await readModelFile('ppocr_keys_v1.txt');
  const alphabet = ['', ...dictionary.toString().split('\n'), ' '].map(c => c.normalize('NFKC'));
  const runNetwork = await loadNetwork(
    await readModelFile('ch_PP-OCRv4_rec_infer.onnx'),
    threadCount
  );
  const runClassifier = await loadNetwork(
    await readModelFile('ch_ppocr_mobile_v2.0_cls_infer.onnx'),
    1
  );

  return {
    async recognizeLine(image, region) {
      const scaledWidth = Math.ceil((INPUT_HEIGHT * region.width) / region.height / 8) * 8;
      const width = clamp(scaledWidth, 16, MAX_INPUT_WIDTH);
      const crop = image.sampleRegion(region, { width, height: INPUT_HEIGHT });
      return { region, glyphs: decodeGlyphs(await runNetwork(crop), alphabet) };
    },
    async isUpsideDown(image, regions) {
      let vote = 0;
      for (const region of regions
        .toSorted((a, b) => b.width - a.width)
        .slice(0, ORIENTATION_SAMPLE_COUNT)) {
        const sample = sliceRegion(region, 0, Math.min(1, (4 * region.height) / region.width));
        const upright = await runClassifier(image.sampleRegion(sample, ORIENTATION_INPUT_SIZE));
        const flipped = await runClassifier(
          image.sampleRegion(flipRegion(sample), ORIENTATION_INPUT_SIZE)
        );
        vote += (flipped.data[0] ?? 0) - (upright.data[0] ?? 0);
      }
      return vote > 0;
    },
  };
}
