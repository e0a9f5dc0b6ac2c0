import { addAbortListener } from 'node:events';

import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../errors';

interface DeadlineEnv {
  Variables: { signal: AbortSignal };
}

/** Provides a signal that aborts after `timeoutMs`, or when the client disconnects. */
export function startDeadline(timeoutMs: number): MiddlewareHandler<DeadlineEnv> {
  return async (context, next) => {
    const controller = new AbortController();
    const abortRequest = (message: string): void =>
      controller.abort(new ApiError('timeout', message));
    addAbortListener(context.req.raw.signal, () => abortRequest('The client disconnected'));
    const timer = setTimeout(abortRequest, timeoutMs, `No answer within ${timeoutMs} ms`);

    context.set('signal', controller.signal);
    await next();
    clearTimeout(timer);
  };
}

/** Rejects as soon as `signal` aborts, even if `operation` ignores the signal. */
export function rejectOnAbort<Result>(
  signal: AbortSignal,
  operation: () => Promise<Result>
): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    addAbortListener(signal, () => reject(signal.reason as Error));
    operation().then(resolve, reject);
  });
}
