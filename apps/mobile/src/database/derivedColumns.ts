import type { Change, Entity, Payload } from '@homnay/contracts';
import { foldText } from '@homnay/core';

interface DerivedTransactionColumns {
  searchText: string;
}

/** Columns that are computed on every write so that SQL can use them. They are not synced. */
export type DerivedColumns<E extends Entity> = E extends 'transaction'
  ? DerivedTransactionColumns
  : unknown;

function deriveTransactionColumns(transaction: Payload<'transaction'>): DerivedTransactionColumns {
  const { merchant, note, receiptText } = transaction;
  return { searchText: foldText([merchant, note, receiptText].join('\n')) };
}

export function deriveColumns({ entity, payload }: Change): object {
  return entity === 'transaction'
    ? deriveTransactionColumns(payload as Payload<'transaction'>)
    : {};
}
