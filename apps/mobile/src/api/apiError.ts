import type { ErrorCode, ImageDefect } from '@homnay/contracts';

/** The server's error codes, and the two failures that leave no response. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'cancelled';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly defects: ImageDefect[] = []
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
