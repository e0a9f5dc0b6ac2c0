import { pipeline } from 'node:stream/promises';

import { LIMITS } from '@homnay/contracts';
import busboy from 'busboy';
import type { Context } from 'hono';
import type { z } from 'zod';

import { ApiError } from '../errors';
import { decodeInput, parseInput } from './validation';

/** The allowance for a body without an image, and for the field beside an image. */
export const MAX_FIELD_BYTES = 1024 * 1024;

export function isMultipart(context: Context): boolean {
  return /^multipart\/form-data\b/i.test(context.req.header('content-type') ?? '');
}

/** Reads the first two parts. `Request.formData` cannot limit parts, and is slow on thousands. */
async function readParts(context: Context): Promise<Map<string, unknown>> {
  const parts = new Map<string, unknown>();
  const parser = busboy({
    headers: context.req.header(),
    limits: { parts: 2, fields: 1, fieldSize: MAX_FIELD_BYTES },
  });
  parser.on('field', (name, value) => parts.set(name, value));
  parser.on('file', (name, file) => {
    const chunks: Buffer[] = [];
    file.on('data', (chunk: Buffer) => chunks.push(chunk));
    file.on('end', () => parts.set(name, Buffer.concat(chunks)));
    file.on('error', error => parser.destroy(error));
  });

  const body = Buffer.from(await context.req.arrayBuffer());
  await pipeline([body], parser);
  return parts;
}

/** Parses a multipart body of one field and one image, which `schema` receives as bytes. */
export async function parseImageForm<Output>(
  context: Context,
  schema: z.ZodType<Output>
): Promise<Output> {
  const parts = await decodeInput('form data', () => readParts(context));
  for (const part of parts.values()) {
    if (part instanceof Buffer && part.length > LIMITS.imageBytes) {
      const message = `The image must be at most ${LIMITS.imageBytes} bytes, received ${part.length}`;
      throw new ApiError('image_too_large', message);
    }
  }
  return parseInput(schema, Object.fromEntries(parts));
}
