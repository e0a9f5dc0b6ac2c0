import { LIMITS, type ErrorCode } from '@homnay/contracts';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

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

/** Limits the size of each body on a route, and the total size of those in progress. */
export function limitLargeBody(maxBytes: number, errorCode?: ErrorCode): MiddlewareHandler {
  const limitSize = limitBody(maxBytes, errorCode);
  let bufferedBytes = 0;

  return async (context, next) => {
    const declaredBytes = Number(context.req.header('content-length') ?? maxBytes);
    const reservedBytes = Math.min(declaredBytes, maxBytes);
    if (bufferedBytes + reservedBytes > MAX_BUFFERED_BYTES) {
      throw createOverloadError(`Request bodies in progress exceed ${MAX_BUFFERED_BYTES} bytes`);
    }
    bufferedBytes += reservedBytes;
    try {
      return await limitSize(context, next);
    } finally {
      bufferedBytes -= reservedBytes;
    }
  };
}

/** Counts bodies with and without an image separately, so that uploads cannot block text. */
export function limitUploads(): MiddlewareHandler {
  const limitFields = limitLargeBody(MAX_FIELD_BYTES);
  const limitImage = limitLargeBody(MAX_UPLOAD_BYTES, 'image_too_large');
  return (context, next) => (isMultipart(context) ? limitImage : limitFields)(context, next);
}
