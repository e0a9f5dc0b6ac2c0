export { decodeGrayscale, encodeJpeg } from './codec';
export { getLuminanceRange, stretchContrast } from './contrast';
export { createImageSampler, type GrayscaleImage, type ImageSampler } from './sampler';
