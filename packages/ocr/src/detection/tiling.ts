import type { GrayscaleImage } from '../image';
import type { Matrix, Network } from '../inference';

/** The sides of the network's input are multiples of this. */
export const NETWORK_STRIDE = 32;
/** ONNX Runtime keeps the memory of its largest inference. */
const MAX_TILE_PIXELS = 600_000;
/** Rows of context above and below each tile, whose output is discarded. */
const TILE_OVERLAP = NETWORK_STRIDE;

/** Runs a segmentation network on horizontal strips of `image` and joins their outputs. */
export async function runInTiles(runNetwork: Network, image: GrayscaleImage): Promise<Matrix> {
  const { width, height } = image;
  const tileHeight = Math.ceil(MAX_TILE_PIXELS / width / NETWORK_STRIDE) * NETWORK_STRIDE;
  const data = new Float32Array(width * height);
  for (let tileTop = 0; tileTop < height; tileTop += tileHeight) {
    const top = Math.max(tileTop - TILE_OVERLAP, 0);
    const bottom = Math.min(tileTop + tileHeight + TILE_OVERLAP, height);
    const pixels = image.data.subarray(top * width, bottom * width);
    const output = await runNetwork({ data: pixels, width, height: bottom - top });
    // The next tile overwrites the lower overlap.
    data.set(output.data.subarray((tileTop - top) * width), tileTop * width);
  }
  return { data, width, height };
}
