import { foldText } from '../text/fold';

/** Ignores case, diacritics, spaces and punctuation, which vary between scans of one merchant. */
export function buildMerchantKey(scannedMerchant: string): string {
  return foldText(scannedMerchant).replace(/[^\p{L}\p{N}]/gu, '') || scannedMerchant;
}
