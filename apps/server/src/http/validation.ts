import type { Context } from 'hono';
import { z } from 'zod';

import { ApiError } from '../errors';

const MAX_DESCRIBED_ISSUE_COUNT = 3;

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
export async function decodeInput<Output>(
  format: string,
  decode: () => Output | Promise<Output>
): Promise<Output> {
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
  return parseInput(schema, await decodeInput('JSON', () => context.req.json<unknown>()));
}
