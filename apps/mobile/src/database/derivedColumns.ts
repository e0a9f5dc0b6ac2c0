import { LIMITS, type Change, type Entity, type Payload } from '@homnay/contracts';
import { buildMerchantKey, convertToBase, foldText } from '@homnay/core';

interface DerivedTransactionColumns {
  /** `amountMinor` at `rateToBase`, so that SQL sums integers. */
  baseAmountMinor: number;
  merchantKey: string | null;
  searchText: string;
}

/** Columns that are computed on every write so that SQL can use them. They are not synced. */
export type DerivedColumns<E extends Entity> = E extends 'transaction'
  ? DerivedTransactionColumns
  : unknown;

function deriveTransactionColumns(transaction: Payload<'transaction'>): DerivedTransactionColumns {
  const { amountMinor, merchant, scannedMerchant, note, receiptText } = transaction;
  return {
    // The app saves no larger product. Clamping keeps a malformed record from failing a pull.
    baseAmountMinor: Math.min(convertToBase(amountMinor, transaction), LIMITS.amountMinor),
    merchantKey: scannedMerchant === null ? null : buildMerchantKey(scannedMerchant),
    searchText: foldText([merchant, note, receiptText].join('\n')),
  };
}

export function deriveColumns({ entity, payload }: Change): object {
  return entity === 'transaction'
    ? deriveTransactionColumns(payload as Payload<'transaction'>)
    : {};
}
