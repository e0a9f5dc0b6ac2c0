import type { CurrencyCode } from '@homnay/contracts';
import { parseAmountInput, type ParseResult } from '@homnay/core';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Minor units, or the message for the field. */
export type AmountResult = ParseResult<number, string>;

function parseSignedAmount(t: TFunction, text: string, currency: CurrencyCode): AmountResult {
  const input = parseAmountInput(text, currency);
  if (input.isValid) return input;
  return { isValid: false, error: t(`finance.amount.errors.${input.error}`, { currency }) };
}

export function parseAmountField(t: TFunction, text: string, currency: CurrencyCode): AmountResult {
  const amount = parseSignedAmount(t, text, currency);
  if (!amount.isValid || amount.value > 0) return amount;
  return { isValid: false, error: t('finance.amount.errors.notPositive') };
}

/** A balance can be negative, and is zero when left empty. */
export function parseBalanceField(
  t: TFunction,
  text: string,
  currency: CurrencyCode
): AmountResult {
  return parseSignedAmount(t, text.trim() || '0', currency);
}

/** Fails a form schema's transform with `message` beside the field `name`. */
export function rejectField(context: z.RefinementCtx, name: string, message: string): void {
  context.addIssue({ code: 'custom', path: [name], message });
}
