import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';

import type { ErrorCode } from '@homnay/contracts';

import { ApiError } from '../errors';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const MAX_DESCRIBED_ISSUE_COUNT = 3;

export function limitBody(
  maxBytes = DEFAULT_MAX_BODY_BYTES,
  errorCode: ErrorCode = 'payload_too_large'
): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ApiError(errorCode, `The body must be at most ${maxBytes} bytes`);
    },
  });
}

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_DESCRIBED_ISSUE_COUNT)
    .map(({ path, message }) => `${z.core.toDotPath(path) || 'input'}: ${message}`)
    .join('; ');
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', describeIssues(result.error));
  return result.data;
}

/** Reports any failure of `decode` as the client's error. */
export async function decodeInput(format: string, decode: () => unknown): Promise<unknown> {
  try {
    return await decode();
  } catch {
    throw new ApiError('invalid_request', `The input is not valid ${format}`);
  }
}

export async function parseJsonBody<Output>(
  context: Context,
  schema: z.ZodType<Output>
): Promise<Output> {
  return parseInput(schema, await decodeInput('JSON', () => context.req.json()));
}

export async function parseFormBody<Output>(
  context: Context,
  schema: z.ZodType<Output>
): Promise<Output> {
  return parseInput(schema, await decodeInput('form data', () => context.req.parseBody()));
}
