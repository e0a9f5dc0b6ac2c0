import type { GrayscaleImage } from './image';
import { defineTask } from './pool';
import { loadLatinNetwork, type TranscribeCrop } from './recognition';

let transcribeCrop: TranscribeCrop | undefined;

export const transcribeLatinCrop = defineTask(async (crop: GrayscaleImage) => {
  transcribeCrop ??= await loadLatinNetwork();
  return transcribeCrop(crop);
});
