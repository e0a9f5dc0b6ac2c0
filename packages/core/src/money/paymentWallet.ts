import type { PaymentMethod } from '@homnay/contracts';

import { foldText } from '../text/fold';

// Each pattern matches a folded wallet name.
const CASH_NAME = /\b(cash(?! ?app)|tien mat|efectivo|especes|liquide)\b/;
// Folded, the Vietnamese `thẻ` is the English article, so `normalizeName` replaces it first.
const CARD_NAME =
  /\b(card|credito?|debito?|visa|master(card)?|amex|jcb|napas|atm|tin dung|tarjeta|carte)\b/;
const BANK_NAME =
  /bank\b|\b(checking|current|account|ngan hang|tai khoan|vcb|tcb|acb|bidv|mb|vib|banco|cuenta|banque|compte)\b/;
const EWALLET_NAME =
  /\b(e-? ?wallet|vi dien tu|momo|(zalo|vn|shopee|viettel|apple|google|ali) ?(pay|money)|paypal|venmo|cash ?app)\b/;

/** In order of preference: with no wallet for the card, a card payment draws on the bank account. */
const NAME_PATTERNS: Record<PaymentMethod, RegExp[]> = {
  cash: [CASH_NAME],
  card: [CARD_NAME, BANK_NAME],
  transfer: [BANK_NAME],
  ewallet: [EWALLET_NAME],
};

function normalizeName(name: string): string {
  return foldText(name.replace(/thẻ/gi, 'card'));
}

/** Returns the wallets whose name suggests `paymentMethod`. */
export function filterWalletsByPayment<Item extends { name: string }>(
  wallets: readonly Item[],
  paymentMethod: PaymentMethod
): Item[] {
  const matchLists = NAME_PATTERNS[paymentMethod].map(pattern =>
    wallets.filter(wallet => pattern.test(normalizeName(wallet.name)))
  );
  return matchLists.find(matches => matches.length > 0) ?? [];
}
