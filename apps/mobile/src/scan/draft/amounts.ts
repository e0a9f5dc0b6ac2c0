import {
  amountMinorSchema,
  type Candidate,
  type CurrencyCode,
  type DraftEdits,
  type TransactionDraft,
} from '@homnay/contracts';
import { convertMoney, type Money } from '@homnay/core';

import type { ScanEdits } from '../../database';
import { resolveField, type Field } from './field';

/** Correcting the currency keeps the printed number: 12.50 USD becomes 12.500 KWD, and 13 JPY. */
export function rescaleAmount(money: Money, currency: CurrencyCode): number {
  return money.currency === currency ? money.amountMinor : convertMoney(money, currency, '1');
}

function rescaleTotal(money: Money, currency: CurrencyCode): number | null {
  return amountMinorSchema.safeParse(rescaleAmount(money, currency)).data ?? null;
}

export function resolveTotal(
  reading: TransactionDraft,
  editedTotal: Money | undefined,
  currency: CurrencyCode
): Field<number | null> {
  function rescaleCandidates(candidates: Candidate<number | null>[]): Candidate<number>[] {
    return candidates.flatMap(({ value: amountMinor, boxes }) => {
      const value =
        amountMinor && rescaleTotal({ amountMinor, currency: reading.currency.value }, currency);
      return value === null ? [] : { value, boxes };
    });
  }
  const scannedTotal = {
    ...reading.total,
    value: rescaleCandidates([reading.total])[0]?.value ?? null,
    alternatives: rescaleCandidates(reading.total.alternatives),
  };
  return resolveField(
    scannedTotal,
    editedTotal && rescaleTotal(editedTotal, currency),
    // Largest first, since a long receipt prints its total after hundreds of smaller amounts.
    rescaleCandidates(reading.amounts).sort((left, right) => right.value - left.value)
  );
}

/** `draftCurrency` is the currency of an amount for which the message names none. */
export function toScanEdits(
  { amountMinor, ...edits }: DraftEdits,
  draftCurrency: CurrencyCode | null
): ScanEdits {
  const currency = edits.currency ?? draftCurrency;
  return amountMinor && currency ? { ...edits, total: { amountMinor, currency } } : edits;
}
