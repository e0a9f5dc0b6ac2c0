import type { Range } from '@homnay/contracts';
import { parseDecimalInput } from '@homnay/core';
import { z } from 'zod';

/**
 * Parses a typed number, or null for empty text, and checks it against a contract's `schema`.
 * `range` decides between the two readings of text such as `1.500`.
 */
export function createNumberInputSchema<Value>(
  schema: z.ZodType<Value>,
  range: Range,
  message: string
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const input = parseDecimalInput(text, range);
    const result = schema.safeParse(input.isValid ? Number(input.value) : text.trim() || null);
    if (result.success) return result.data;
    context.addIssue(message);
    return z.NEVER;
  });
}
