import { LIMITS, type CurrencyCode } from '@homnay/contracts';

import { getCurrencyExponent } from '../money/currencies';
import { findCurrencyMarkers, type CurrencyMarker } from './currencyMarkers';
import {
  parseNumberLiteral,
  shiftDecimal,
  type Decimal,
  type DecimalInputError,
  type ParseResult,
} from './decimals';
import { normalizeCharacters } from './fold';
import { findNumbers, type NumberMatch } from './numbers';
import type { TextSpan } from './spans';
import { DECIMAL_COMMA_CURRENCIES, WHOLE_UNIT_CURRENCIES } from './vocabulary/currencies';

export type AmountInputError = DecimalInputError | 'tooManyDecimals' | 'tooLarge' | 'otherCurrency';

/** The span includes the sign, the multiplier and the currency markers. */
export interface AmountMatch extends NumberMatch {
  sign: '+' | '-' | null;
  /** What the marker beside the number can denote, most likely first. Empty without a marker. */
  currencies: readonly CurrencyCode[];
}

type SignedNumber = Pick<AmountMatch, 'literal' | 'readings' | 'sign'>;

// A number that touches these is part of a word, a date, a time, a code or a percentage.
const JOINED_BEFORE = /(?:[\p{Ll}#]|\d[/:-])$/u;
const JOINED_AFTER = /^(?:\p{Ll}| ?%|[/:-]\d)/u;

/** True where prices have no decimals in practice, whatever ISO 4217 allows. */
export function isWholeUnitCurrency(currency: CurrencyCode): boolean {
  return getCurrencyExponent(currency) === 0 || WHOLE_UNIT_CURRENCIES.has(currency);
}

/** Returns the decimal separator that most users of `currency` write. */
export function getDecimalSeparator(currency: CurrencyCode): '.' | ',' {
  return DECIMAL_COMMA_CURRENCIES.has(currency) ? ',' : '.';
}

function areAdjacent(input: string, left: TextSpan, right: TextSpan, gap: RegExp): boolean {
  const gapLength = right.start - left.end;
  return gapLength >= 0 && gapLength <= 3 && gap.test(input.slice(left.end, right.start));
}

function isPrefix(input: string, marker: CurrencyMarker, number: NumberMatch): boolean {
  return marker.kind !== 'word' && areAdjacent(input, marker, number, /^ *[+-]?$/);
}

/** A marker between two numbers belongs to the nearer one, and then to the longer one. */
function isSuffix(
  input: string,
  marker: CurrencyMarker,
  number: NumberMatch,
  nextNumber: NumberMatch | undefined
): boolean {
  if (!areAdjacent(input, number, marker, /^(?:[.,]-)? *$/)) return false;
  if (!nextNumber || !isPrefix(input, marker, nextNumber)) return true;
  const gapDifference = nextNumber.start - marker.end - (marker.start - number.end);
  const isQuantity = /^\d{1,2}$/.test(number.literal) && nextNumber.literal.length > 2;
  return gapDifference === 0 ? !isQuantity : gapDifference > 0;
}

function buildAmount(
  input: string,
  number: NumberMatch,
  prefix: CurrencyMarker | undefined,
  suffix: CurrencyMarker | undefined
): AmountMatch {
  const start = prefix?.start ?? number.start;
  const outerSign = /(?:^|[^\p{L}\d+-])([+-])$/u.exec(input.slice(Math.max(0, start - 2), start));
  const sign = outerSign?.[1] ?? input.slice(start, number.start).at(-1);
  // In `$5 CAD` the suffix is the more specific marker.
  const marker = suffix && (!prefix || prefix.currencies.length > 1) ? suffix : prefix;
  return {
    ...number,
    start: outerSign ? start - 1 : start,
    end: suffix?.end ?? number.end,
    sign: sign === '+' || sign === '-' ? sign : null,
    currencies: marker?.currencies ?? [],
  };
}

/** Finds the numbers in NFC `text` that can be amounts, with or without a currency marker. */
export function findAmounts(text: string): AmountMatch[] {
  const input = normalizeCharacters(text);
  const numbers = findNumbers(input);
  const markers = numbers.length > 0 ? findCurrencyMarkers(text) : [];
  const amounts: AmountMatch[] = [];
  for (const [index, number] of numbers.entries()) {
    const previousEnd = amounts.at(-1)?.end ?? 0;
    const prefix = markers.find(
      marker => marker.start >= previousEnd && isPrefix(input, marker, number)
    );
    const suffix = markers.find(marker => isSuffix(input, marker, number, numbers[index + 1]));
    const isJoined =
      (!prefix && JOINED_BEFORE.test(input.slice(Math.max(0, number.start - 2), number.start))) ||
      (!suffix && JOINED_AFTER.test(input.slice(number.end, number.end + 2)));
    if (!isJoined) amounts.push(buildAmount(input, number, prefix, suffix));
  }
  return amounts;
}

/** Returns undefined where the conventions of `currency` leave both readings of `1.234` open. */
function selectReading(number: SignedNumber, currency: CurrencyCode): Decimal | undefined {
  const [groupedReading, decimalReading] = number.readings;
  if (decimalReading === undefined || isWholeUnitCurrency(currency)) return groupedReading;
  const hasDecimalSeparator = number.literal.includes(getDecimalSeparator(currency));
  if (getCurrencyExponent(currency) < 3) return hasDecimalSeparator ? undefined : groupedReading;
  return hasDecimalSeparator || number.literal.includes('.') ? decimalReading : undefined;
}

/** Converts a result of `findAmounts` to signed minor units of `currency`. */
export function resolveAmount(
  number: SignedNumber,
  currency: CurrencyCode
): ParseResult<number, AmountInputError> {
  const reading = selectReading(number, currency);
  if (reading === undefined) return { isValid: false, error: 'ambiguous' };
  const minorUnits = shiftDecimal(reading, getCurrencyExponent(currency));
  if (minorUnits.includes('.')) return { isValid: false, error: 'tooManyDecimals' };
  const magnitude = Number(minorUnits);
  if (magnitude > LIMITS.amountMinor) return { isValid: false, error: 'tooLarge' };
  return { isValid: true, value: number.sign === '-' && magnitude > 0 ? -magnitude : magnitude };
}

/** Parses a form field into minor units of `currency`. Zero and negative values are valid. */
export function parseAmountInput(
  text: string,
  currency: CurrencyCode
): ParseResult<number, AmountInputError> {
  const input = normalizeCharacters(text.normalize('NFC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([+-]) /, '$1')
    .replace(/(\d)[.,]-$/, '$1');
  if (input === '') return { isValid: false, error: 'empty' };

  // A field holds one number, so forms that are unsafe in running text, such as `,5`, are valid.
  const literal = input.replace(/^[+-]/, '');
  const readings = parseNumberLiteral(literal);
  if (readings.length > 0) {
    return resolveAmount({ literal, readings, sign: input.startsWith('-') ? '-' : null }, currency);
  }

  const [amount] = findAmounts(input.toUpperCase());
  if (amount?.start !== 0 || amount.end !== input.length)
    return { isValid: false, error: 'invalid' };
  if (amount.currencies.length > 0 && !amount.currencies.includes(currency)) {
    return { isValid: false, error: 'otherCurrency' };
  }
  return resolveAmount(amount, currency);
}
