import { LIMITS } from '@homnay/contracts';
import sharp, { type Metadata, type Sharp } from 'sharp';

import { OcrError } from '../errors';
import type { Size } from '../geometry';
import type { GrayscaleImage } from './sampler';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const MAX_RECOGNIZED_PIXELS = 13_000_000;
const MAX_STORED_PIXELS = 6_000_000;
/** Shows both the dark and the light text of a transparent screenshot. */
const BACKGROUND_COLOR = '#b4b4b4';
const JPEG_QUALITY = 85;

// No image is decoded twice, so the operation cache would only hold users' photos in memory.
sharp.cache(false);

interface DecodedImage {
  pixels: GrayscaleImage;
  /** The size after the EXIF orientation and before any downscaling. */
  originalSize: Size;
}

export function decodeGrayscale(bytes: Uint8Array): Promise<DecodedImage> {
  return decodeImage(bytes, MAX_RECOGNIZED_PIXELS, async (image, originalSize) => {
    const { data, info } = await image.grayscale().raw().toBuffer({ resolveWithObject: true });
    return { pixels: { data, width: info.width, height: info.height }, originalSize };
  });
}

export function encodeJpeg(bytes: Uint8Array): Promise<Uint8Array> {
  return decodeImage(bytes, MAX_STORED_PIXELS, image =>
    image.jpeg({ quality: JPEG_QUALITY }).toBuffer()
  );
}

/** Passes the oriented, opaque image of at most `maxPixels` to `render`. */
async function decodeImage<Output>(
  bytes: Uint8Array,
  maxPixels: number,
  render: (image: Sharp, originalSize: Size) => Promise<Output>
): Promise<Output> {
  try {
    const metadata = await readMetadata(bytes);
    const { width, height } = metadata.autoOrient;
    const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
    const source =
      metadata.compression === 'hevc'
        ? await decodeHeic(bytes)
        : sharp(bytes, { autoOrient: true, failOn: 'error' });
    const image = source.flatten({ background: BACKGROUND_COLOR }).resize(Math.ceil(width * scale));
    return await render(image, { width, height });
  } catch (error) {
    throw error instanceof OcrError ? error : toOcrError(error);
  }
}

async function readMetadata(bytes: Uint8Array): Promise<Metadata> {
  assertWithinLimit('imageBytes', bytes.length);
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!SUPPORTED_FORMATS.includes(metadata.format)) {
    throw new OcrError(
      'image_unsupported',
      `format must be one of ${SUPPORTED_FORMATS.join(', ')}, received ${metadata.format}`
    );
  }
  assertWithinLimit('imagePixels', metadata.width * metadata.height);
  return metadata;
}

function assertWithinLimit(name: 'imageBytes' | 'imagePixels', value: number): void {
  if (value <= LIMITS[name]) return;
  throw new OcrError('image_too_large', `${name} must be <= ${LIMITS[name]}, received ${value}`);
}

/** sharp reads the header of a HEIC file but ships no HEVC decoder. */
async function decodeHeic(bytes: Uint8Array): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function toOcrError(decoderError: unknown): OcrError {
  // sharp's errors have no code.
  const message = String(decoderError);
  const isUnknownFormat = /unsupported image format|is empty/.test(message);
  return new OcrError(isUnknownFormat ? 'image_unsupported' : 'image_corrupt', message);
}
