import type { ParseResult } from '@homnay/core';
import { z } from 'zod';

export function createAmountSchema(
  parseText: (text: string) => ParseResult<number, string>
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const amount = parseText(text);
    if (amount.isValid) return amount.value;
    context.addIssue(amount.error);
    return z.NEVER;
  });
}
