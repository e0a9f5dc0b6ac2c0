import { amountMinorSchema, type CurrencyCode } from '@homnay/contracts';
import { findAmounts, parseAmountInput, resolveAmount, type AmountMatch } from '@homnay/core';

import {
  getSourceText,
  hasMatch,
  pattern,
  removeSpans,
  slicePhrase,
  type Extraction,
  type Phrase,
} from '../text';
import {
  IMPLIED_THOUSANDS_CURRENCIES,
  LABEL_PREFIX,
  NON_MONETARY_UNIT,
  PLURAL_MASS_NOUN,
  PRICE_PREFIX,
  PRICE_SUFFIX,
  QUANTITY_PREFIX,
  QUANTITY_SUFFIX,
} from '../vocabulary';

/** Why a number is taken for money, from the weakest reason to the strongest. */
export const PRICE_EVIDENCE = {
  none: 0,
  /** A price only as an item of a list, as 4 is in `coffee 4 bagel 3.50`. */
  listed: 1,
  size: 2,
  position: 3,
  format: 4,
  marker: 5,
} as const;

export interface PriceMatch extends AmountMatch {
  evidence: number;
}

export interface Price {
  /** Null for a number that is no valid amount, such as 0. */
  amountMinor: number | null;
  currency: CurrencyCode;
  /** True when `amountMinor` is a proposal, as 45,000 ₫ is for `phở 45`. */
  needsConfirmation: boolean;
  match: PriceMatch;
}

/** Enough text on each side of a number for the patterns below. */
const CONTEXT_LENGTH = 24;
/** A smaller number before a noun counts it, as in `2 pizzas`. */
const MIN_UNMARKED_PRICE = 5;
const MAX_COUNT = 12;

const NOT_MONEY_AFTER = pattern`^[ -]${NON_MONETARY_UNIT}`;
const LABEL_BEFORE = pattern`(?:${LABEL_PREFIX} |#|x ?)$`;
const QUANTITY_BEFORE = pattern`${QUANTITY_PREFIX} $`;
const QUANTITY_AFTER = pattern`^[ -]${QUANTITY_SUFFIX}(?! (?:này|trước|\d))`;
const PRICE_BEFORE = pattern`${PRICE_PREFIX} $`;
const PRICE_AFTER = pattern`^(?: {0,2}(?:$|[^ a-z0-9\u00e0-\u1ef9])| ${PRICE_SUFFIX})`;
const MASS_NOUN_AFTER = pattern`^ ${PLURAL_MASS_NOUN}`;
const PLURAL_AFTER = /^ (?:\w+ )?[a-z]{2,}[^su ]s\b/;

function getTypedText(phrase: Phrase, { start, end }: AmountMatch): string {
  return getSourceText(slicePhrase(phrase, start, end));
}

function weighBareNumber(value: number, before: Phrase, after: Phrase): number {
  if (hasMatch(after, PRICE_AFTER)) return PRICE_EVIDENCE.position;
  if (value <= 1 || (value <= MAX_COUNT && hasMatch(before, QUANTITY_BEFORE))) {
    return PRICE_EVIDENCE.none;
  }

  const precedesPlural = PLURAL_AFTER.test(after.text) && !hasMatch(after, MASS_NOUN_AFTER);
  if (value < MIN_UNMARKED_PRICE) {
    return precedesPlural ? PRICE_EVIDENCE.none : PRICE_EVIDENCE.listed;
  }
  const isIntroduced = before.text === '' || hasMatch(before, PRICE_BEFORE);
  return !precedesPlural || (isIntroduced && value > MAX_COUNT)
    ? PRICE_EVIDENCE.size
    : PRICE_EVIDENCE.listed;
}

function weighEvidence(phrase: Phrase, amount: AmountMatch): number {
  const before = slicePhrase(phrase, Math.max(0, amount.start - CONTEXT_LENGTH), amount.start);
  const after = slicePhrase(phrase, amount.end, amount.end + CONTEXT_LENGTH);
  const isWeight = amount.currencies[0] === 'GBP' && /^ of (?!petrol|fuel)/.test(after.text);
  const isMeasure = amount.currencies.length === 0 && hasMatch(after, NOT_MONEY_AFTER);
  if (isWeight || isMeasure) return PRICE_EVIDENCE.none;
  if (amount.currencies.length > 0 || amount.hasMultiplier) return PRICE_EVIDENCE.marker;

  const isLabel = hasMatch(before, LABEL_BEFORE);
  const isQuantity = hasMatch(after, QUANTITY_AFTER) && !amount.literal.endsWith('000');
  // Words such as `one` and `ba` (three, dad) are seldom prices.
  const isSpelledDigit = amount.literal.length === 1 && !/\d/.test(getTypedText(phrase, amount));
  if (isQuantity && !hasMatch(after, PRICE_AFTER)) return PRICE_EVIDENCE.none;
  if (/[., ]\d|\d{5}/.test(amount.literal) || amount.sign) return PRICE_EVIDENCE.format;
  if (isLabel || (isSpelledDigit && phrase.text.length > 1)) return PRICE_EVIDENCE.none;
  return weighBareNumber(Number(amount.literal), before, after);
}

export function findPrices(
  phrase: Phrase,
  minEvidence: number = PRICE_EVIDENCE.size
): PriceMatch[] {
  return findAmounts(phrase.text)
    .map(amount => ({ ...amount, evidence: weighEvidence(phrase, amount) }))
    .filter(({ evidence }) => evidence >= minEvidence);
}

export function hasMarkedPrice(phrase: Phrase): boolean {
  return findPrices(phrase, PRICE_EVIDENCE.marker).length > 0;
}

/** `$` and `dollars` mean the user's own dollar, if they have one. */
export function selectCurrency(
  candidates: readonly CurrencyCode[],
  defaultCurrency: CurrencyCode
): CurrencyCode {
  return candidates.includes(defaultCurrency)
    ? defaultCurrency
    : (candidates[0] ?? defaultCurrency);
}

function readPrice(phrase: Phrase, match: PriceMatch, defaultCurrency: CurrencyCode): Price {
  const currency = selectCurrency(match.currencies, defaultCurrency);
  const [reading = ''] = match.readings;
  const omitsThousands = IMPLIED_THOUSANDS_CURRENCIES.has(currency) && Number(reading) < 1000;
  const result = omitsThousands
    ? parseAmountInput(`${reading}k`, currency)
    : resolveAmount({ ...match, sign: null }, currency);
  // Spoken prices in `trăm` and `chục` always count thousands.
  const isSpokenPrice = /tr[ăa]m|ch[ụu]c/i.test(getTypedText(phrase, match));
  return {
    amountMinor: result.isValid ? (amountMinorSchema.safeParse(result.value).data ?? null) : null,
    currency,
    needsConfirmation: omitsThousands && !isSpokenPrice,
    match,
  };
}

/** Extracts the likeliest price. The first of equally likely numbers needs confirmation. */
export function extractPrice(phrase: Phrase, defaultCurrency: CurrencyCode): Extraction<Price> {
  const [match, runnerUp] = findPrices(phrase).sort(
    (first, second) => second.evidence - first.evidence
  );
  if (!match) return { value: null, rest: phrase };

  const price = readPrice(phrase, match, defaultCurrency);
  const needsConfirmation = price.needsConfirmation || runnerUp?.evidence === match.evidence;
  return { value: { ...price, needsConfirmation }, rest: removeSpans(phrase, [match]) };
}
