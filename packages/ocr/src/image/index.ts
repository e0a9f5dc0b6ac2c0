export { decodeGrayscale, encodeJpeg } from './codec';
export { createImageSampler, type GrayscaleImage, type ImageSampler } from './sampler';
