import { createHash } from 'node:crypto';

import { foldText } from '@homnay/core';

const PARTITION_COUNT = 3;

/** Drops case, diacritics, punctuation and spaces. */
export function normalizeMerchant(merchant: string): string {
  return foldText(merchant).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Selects a third of the merchants. Nothing may be tuned on their images. */
export function isHeldOut(label: { file: string; merchant: string | null }): boolean {
  const key = normalizeMerchant(label.merchant ?? '') || label.file;
  return createHash('sha256').update(key).digest().readUInt32BE() % PARTITION_COUNT === 0;
}
