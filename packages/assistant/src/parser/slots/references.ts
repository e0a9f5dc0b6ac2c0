import type { CategoryKey, ChatContext, PaymentMethod, TransactionType } from '@homnay/contracts';
import {
  buildAlternation,
  filterWalletsByPayment,
  foldText,
  suggestCategoryKey,
} from '@homnay/core';

import { normalizeMessage } from '../normalization';
import {
  createPattern,
  extractWord,
  findValue,
  getSourceText,
  pattern,
  type Extraction,
  type Lexicon,
  type Pattern,
  type Phrase,
} from '../text';
import { PAYMENT_METHODS, WALLET_PREFIX, WALLET_SUFFIX } from '../vocabulary';

type Category = ChatContext['categories'][number];
type Wallet = ChatContext['wallets'][number];

export interface Payment {
  walletId: string | null;
  paymentMethod: PaymentMethod | null;
}

const PAYMENT_METHOD_MENTIONS: Lexicon<PaymentMethod> = PAYMENT_METHODS.map(([method, words]) => [
  method,
  pattern`${WALLET_PREFIX}?${words}${WALLET_SUFFIX}?`,
]);

function stripDecoration(name: string): string {
  return name.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, '') || name;
}

/** Returns patterns for the `records` whose names occur in `phrase`, longest name first. */
function indexNames<Named extends { name: string }>(
  phrase: Phrase,
  records: readonly Named[],
  embedName: (name: Pattern) => Pattern = name => name
): Lexicon<Named> {
  const foldedText = foldText(getSourceText(phrase));
  return records
    .filter(({ name }) => foldedText.includes(foldText(stripDecoration(name))))
    .sort((first, second) => second.name.length - first.name.length)
    .map(record => {
      const { text } = normalizeMessage(stripDecoration(record.name));
      return [record, embedName(createPattern(buildAlternation([text, foldText(text)])))];
    });
}

/** Extracts a wallet's name wherever it stands. */
export function extractWallet(phrase: Phrase, wallets: readonly Wallet[]): Extraction<Wallet> {
  return extractWord(
    phrase,
    indexNames(phrase, wallets, name => pattern`${WALLET_PREFIX}?${name}${WALLET_SUFFIX}?`)
  );
}

/** In `power bank 300k` a wallet's name is no payment: it needs a preposition, or to stand apart. */
function embedPayingWallet(name: Pattern): Pattern {
  return pattern`(?:${WALLET_PREFIX}${name}|(?<=^|[,§(] ?)${name}(?= ?(?:$|[,.:)§])|${WALLET_SUFFIX}))${WALLET_SUFFIX}?`;
}

/** A payment method names a wallet when exactly one is called after it, as `Cash` is for `tiền mặt`. */
export function extractPayment(phrase: Phrase, wallets: readonly Wallet[]): Extraction<Payment> {
  const wallet = extractWord(phrase, indexNames(phrase, wallets, embedPayingWallet));
  const { rest } = extractWord(wallet.rest, PAYMENT_METHOD_MENTIONS);
  const paymentMethod = findValue(phrase, PAYMENT_METHODS);
  if (wallet.value) return { value: { walletId: wallet.value.id, paymentMethod }, rest };
  if (!paymentMethod) return { value: null, rest };

  const namesWallet = paymentMethod === 'cash' || paymentMethod === 'transfer';
  const [implied, other] = namesWallet ? filterWalletsByPayment(wallets, paymentMethod) : [];
  return { value: { walletId: implied && !other ? implied.id : null, paymentMethod }, rest };
}

export function extractCategoryName(
  phrase: Phrase,
  categories: readonly Category[]
): Extraction<Category> {
  return extractWord(phrase, indexNames(phrase, categories));
}

export function findCategoryKey(phrase: Phrase, kind: TransactionType): CategoryKey | null {
  const suggestKey = (text: string): CategoryKey | null =>
    suggestCategoryKey(phrase.isUnaccented ? foldText(text) : text, kind);
  return suggestKey(getSourceText(phrase)) ?? suggestKey(phrase.text);
}

/** The user's own categories come first, then keywords, then the names of the default ones. */
export function findCategory(
  phrase: Phrase,
  kind: TransactionType,
  context: ChatContext
): Category | null {
  const categories = context.categories.filter(category => category.kind === kind);
  const ownCategories = categories.filter(({ defaultKey }) => defaultKey === null);
  const key = findCategoryKey(phrase, kind);
  return (
    extractCategoryName(phrase, ownCategories).value ??
    categories.find(({ defaultKey }) => key !== null && defaultKey === key) ??
    extractCategoryName(phrase, categories).value
  );
}
