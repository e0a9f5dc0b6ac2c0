import { ERROR_STATUSES, type ErrorResponse } from '@homnay/contracts';
import { OcrError } from '@homnay/ocr';
import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';

import { ApiError, createOverloadError } from '../errors';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof OcrError) {
    const { code, message } = error;
    return code === 'queue_full' ? createOverloadError(message) : new ApiError(code, message);
  }
  if (error.name === 'TimeoutError') {
    return new ApiError('timeout', 'An operation exceeded its timeout', { cause: error });
  }
  return new ApiError('internal_error', 'Internal server error', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { code, message, options } = toApiError(error);
    const { cause, defects, retryAfterSeconds } = options;
    if (cause !== undefined) logger.error({ error: cause }, message);
    if (retryAfterSeconds !== undefined) context.header('Retry-After', String(retryAfterSeconds));

    const body: ErrorResponse = { error: { code, message, defects } };
    return context.json(body, ERROR_STATUSES[code]);
  };
}
