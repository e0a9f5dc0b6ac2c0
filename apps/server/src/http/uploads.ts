import type { Context, MiddlewareHandler } from 'hono';

import { LIMITS } from '@homnay/contracts';

import { ApiError, createOverloadError } from '../errors';
import { limitBody } from './validation';

/** The allowance for a body without an image, and for the fields beside an image. */
export const MAX_FIELD_BYTES = 1024 * 1024;
const MAX_UPLOAD_BYTES = LIMITS.imageBytes + MAX_FIELD_BYTES;
const MAX_BUFFERED_BYTES = 6 * MAX_UPLOAD_BYTES;

export function isMultipart(context: Context): boolean {
  return /^multipart\/form-data\b/i.test(context.req.header('content-type') ?? '');
}

/** Limits the size of each body on a route, and the total size of the uploads that it buffers. */
export function limitUploads(): MiddlewareHandler {
  const limitFields = limitBody(MAX_FIELD_BYTES);
  const limitUpload = limitBody(MAX_UPLOAD_BYTES, 'image_too_large');
  let bufferedBytes = 0;

  return async (context, next) => {
    if (!isMultipart(context)) return limitFields(context, next);

    const declaredBytes = Number(context.req.header('content-length') ?? MAX_UPLOAD_BYTES);
    const reservedBytes = Math.min(declaredBytes, MAX_UPLOAD_BYTES);
    if (bufferedBytes + reservedBytes > MAX_BUFFERED_BYTES) {
      throw createOverloadError(`Uploads in progress exceed ${MAX_BUFFERED_BYTES} bytes`);
    }
    bufferedBytes += reservedBytes;
    try {
      return await limitUpload(context, next);
    } finally {
      bufferedBytes -= reservedBytes;
    }
  };
}

export async function readImage(file: File): Promise<Uint8Array> {
  if (file.size > LIMITS.imageBytes) {
    const message = `The image must be at most ${LIMITS.imageBytes} bytes, received ${file.size}`;
    throw new ApiError('image_too_large', message);
  }
  return new Uint8Array(await file.arrayBuffer());
}
