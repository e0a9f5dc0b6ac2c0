import type { ErrorCode, ImageDefect } from '@homnay/contracts';

interface ApiErrorOptions extends ErrorOptions {
  defects?: ImageDefect[];
  retryAfterSeconds?: number;
}

/** A refusal that is sent to the client. `message` must not quote user data. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {}
  ) {
    super(message, options);
  }
}

export function createOverloadError(message: string): ApiError {
  return new ApiError('service_unavailable', message, { retryAfterSeconds: 5 });
}

/** A problem that the operator can fix. `message` says how, and is printed without a stack. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Returns the `code` of a Node.js, PostgreSQL or Prisma error. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
