import type { Range } from '@homnay/contracts';

import { normalizeCharacters } from './fold';

/** A number such as `1234.5`, without grouping or redundant zeros. */
export type Decimal = string;

export type ParseResult<Value, Cause> =
  { isValid: true; value: Value } | { isValid: false; error: Cause };

export type DecimalInputError = 'empty' | 'invalid' | 'ambiguous';

// Groups of three digits, or the Indian groups of two before the last group.
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;
const PLAIN_NUMBER = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;

function buildDecimal(integerDigits = '', fractionDigits = ''): Decimal {
  const integer = integerDigits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = fractionDigits.replace(/0+$/, '');
  return fraction === '' ? integer : `${integer}.${fraction}`;
}

/** Returns every value that an unsigned `literal` can have: `1.234` gives 1234, then 1.234. */
export function parseNumberLiteral(literal: string): Decimal[] {
  const grouped = GROUPED_NUMBER.exec(literal);
  const plain = PLAIN_NUMBER.exec(literal);
  return [
    ...(grouped ? [buildDecimal(grouped[1], grouped[3])] : []),
    ...(plain ? [buildDecimal(plain[1], plain[2])] : []),
  ];
}

/** Multiplies an unsigned `value` by 10^`exponent`, where `exponent` >= 0. */
export function shiftDecimal(value: Decimal, exponent: number): Decimal {
  const [integer = '', fraction = ''] = value.split('.');
  const digits = fraction.padEnd(exponent, '0');
  return buildDecimal(integer + digits.slice(0, exponent), digits.slice(exponent));
}

/**
 * Parses a rate, weight or volume and keeps its sign. `expectedRange` only selects between the two
 * readings of input such as `1.500`; the caller still validates the value.
 */
export function parseDecimalInput(
  text: string,
  expectedRange?: Range
): ParseResult<Decimal, DecimalInputError> {
  const input = normalizeCharacters(text).trim();
  if (input === '') return { isValid: false, error: 'empty' };

  const readings = parseNumberLiteral(input.replace(/^[+-] */, '')).map(reading =>
    input.startsWith('-') && reading !== '0' ? `-${reading}` : reading
  );
  const { min = -Infinity, max = Infinity } = expectedRange ?? {};
  const [value = readings[0], otherValue] = readings.filter(
    reading => Number(reading) >= min && Number(reading) <= max
  );
  if (value === undefined) return { isValid: false, error: 'invalid' };
  return otherValue === undefined
    ? { isValid: true, value }
    : { isValid: false, error: 'ambiguous' };
}
