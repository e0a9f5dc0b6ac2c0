import { getBendProfile, rotatePoint, toImagePoint, type Region, type Size } from '../geometry';
import { clamp } from '../statistics';

/** Bilinear interpolation skips pixels, and so aliases, above this distance between samples. */
const MAX_SAMPLE_STEP = 1.6;

export interface GrayscaleImage extends Size {
  /** One byte per pixel in row-major order. */
  data: Uint8Array;
}

export interface ImageSampler {
  /** The whole image. */
  bounds: Region;
  /** Crops, rotates and scales in one step. Edge pixels repeat outside the image. */
  sampleRegion: (region: Region, outputSize: Size) => GrayscaleImage;
}

export function createImageSampler(image: GrayscaleImage): ImageSampler {
  const { width, height } = image;
  const mipmaps = [image];
  const maxLevel = Math.floor(Math.log2(Math.min(width, height)));

  function getMipmap(level: number): GrayscaleImage {
    return (mipmaps[level] ??= halveImage(getMipmap(level - 1)));
  }

  return {
    bounds: { center: [width / 2, height / 2], width, height, angle: 0 },
    sampleRegion(region, outputSize) {
      const step = Math.max(region.width / outputSize.width, region.height / outputSize.height);
      const level = clamp(Math.ceil(Math.log2(step / MAX_SAMPLE_STEP)), 0, maxLevel);
      return interpolateRegion(getMipmap(level), scaleRegion(region, 2 ** -level), outputSize);
    },
  };
}

function scaleRegion({ center, width, height, angle, bend = 0 }: Region, scale: number): Region {
  return {
    center: [center[0] * scale, center[1] * scale],
    width: width * scale,
    height: height * scale,
    angle,
    bend: bend * scale,
  };
}

function halveImage(source: GrayscaleImage): GrayscaleImage {
  const width = source.width >> 1;
  const height = source.height >> 1;
  const data = new Uint8Array(width * height);
  const pixels = source.data;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const upper = 2 * (y * source.width + x);
      const lower = upper + source.width;
      const upperSum = (pixels[upper] ?? 0) + (pixels[upper + 1] ?? 0);
      const lowerSum = (pixels[lower] ?? 0) + (pixels[lower + 1] ?? 0);
      data[y * width + x] = (upperSum + lowerSum + 2) >> 2;
    }
  }
  return { data, width, height };
}

function interpolateRegion(
  source: GrayscaleImage,
  region: Region,
  { width, height }: Size
): GrayscaleImage {
  const data = new Uint8Array(width * height);
  const [stepX, stepY] = rotatePoint([0, region.height / height], region.angle);
  for (let column = 0; column < width; column++) {
    const position = (column + 0.5) / width - 0.5;
    const [startX, startY] = toImagePoint(region, [
      position * region.width,
      (0.5 / height - 0.5) * region.height + (region.bend ?? 0) * getBendProfile(position),
    ]);
    for (let row = 0; row < height; row++) {
      const value = interpolatePixel(source, startX + row * stepX, startY + row * stepY);
      data[row * width + column] = value + 0.5;
    }
  }
  return { data, width, height };
}

function interpolatePixel({ data, width, height }: GrayscaleImage, x: number, y: number): number {
  const column = clamp(x - 0.5, 0, width - 1.001);
  const row = clamp(y - 0.5, 0, height - 1.001);
  const weightX = column - (column | 0);
  const weightY = row - (row | 0);
  const upper = (row | 0) * width + (column | 0);
  const lower = upper + width;
  const upperValue = (data[upper] ?? 0) * (1 - weightX) + (data[upper + 1] ?? 0) * weightX;
  const lowerValue = (data[lower] ?? 0) * (1 - weightX) + (data[lower + 1] ?? 0) * weightX;
  return upperValue * (1 - weightY) + lowerValue * weightY;
}
