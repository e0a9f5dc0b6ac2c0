import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { LIMITS, type ErrorCode } from '@homnay/contracts';

import { ApiError, createOverloadError } from '../errors';
import { isMultipart, MAX_FIELD_BYTES } from './multipart';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const MAX_UPLOAD_BYTES = LIMITS.imageBytes + MAX_FIELD_BYTES;
const MAX_BUFFERED_BYTES = 6 * MAX_UPLOAD_BYTES;

export function limitBody(
  maxBytes = DEFAULT_MAX_BODY_BYTES,
  errorCode: ErrorCode = 'payload_too_large'
): MiddlewareHandler {
  function refuseBody(): never {
    throw new ApiError(errorCode, `The body must be at most ${maxBytes} bytes`);
  }
  const limitChunkedBody = bodyLimit({ maxSize: maxBytes, onError: refuseBody });

  // bodyLimit wraps every body in a web stream, which is slow and needless with a declared length.
  return (context, next) => {
    const declaredBytes = context.req.header('content-length');
    if (declaredBytes === undefined) return limitChunkedBody(context, next);
    if (Number(declaredBytes) > maxBytes) refuseBody();
    return next();
  };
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
