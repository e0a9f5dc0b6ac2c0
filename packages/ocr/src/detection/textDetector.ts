import { toImagePoint } from '../geometry';
import { stretchContrast, type ImageSampler } from '../image';
import { loadNetwork, optimizeGraph, readModel } from '../inference';
import { clamp } from '../statistics';
import { findComponents } from './components';
import { fitRegions, type TextLayout } from './regions';
import { NETWORK_STRIDE, runInTiles } from './tiling';
import { planCloseUp, planOverview, type Resolution, type View } from './views';

const NORMALIZATION = { mean: 114.5, deviation: 57.6 };
const MAX_INPUT_SIDE = 8000;

interface TextDetector {
  detectText: (image: ImageSampler, resolution: Resolution) => Promise<TextLayout>;
}

export async function createTextDetector(threadCount: number): Promise<TextDetector> {
  const model = await readModel('detector');
  optimizeGraph(model.graph);
  const runNetwork = await loadNetwork(model, NORMALIZATION, threadCount);

  async function detectInView(image: ImageSampler, { area, scale }: View): Promise<TextLayout> {
    const width = roundToStride(area.width * scale);
    const height = roundToStride(area.height * scale);
    const input = stretchContrast(image.sampleRegion(area, { width, height }));
    const outlines = findComponents(await runInTiles(runNetwork, input)).map(outline =>
      outline.map(([x, y]) =>
        toImagePoint(area, [(x / width - 0.5) * area.width, (y / height - 0.5) * area.height])
      )
    );
    return fitRegions(outlines, area.angle);
  }

  return {
    async detectText(image, resolution) {
      const overview = planOverview(image.bounds, resolution);
      const layout = await detectInView(image, overview);
      const closeUp = planCloseUp(overview, layout, resolution);
      return closeUp ? detectInView(image, closeUp) : layout;
    },
  };
}

function roundToStride(length: number): number {
  const roundedLength = Math.round(length / NETWORK_STRIDE) * NETWORK_STRIDE;
  return clamp(roundedLength, NETWORK_STRIDE, MAX_INPUT_SIDE);
}
