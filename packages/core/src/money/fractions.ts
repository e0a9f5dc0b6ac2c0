/** An exact rational number. `denominator` is positive. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

// React Native's Babel preset may rewrite `**` to Math.pow, which rejects a bigint.
function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

export function parseFraction(decimal: string): Fraction {
  const [integerDigits = '', fractionDigits = ''] = decimal.split('.');
  return {
    numerator: BigInt(integerDigits + fractionDigits),
    denominator: getPowerOfTen(fractionDigits.length),
  };
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
  };
}

/** `divisor` must be positive. */
export function divideFractions(dividend: Fraction, divisor: Fraction): Fraction {
  return multiplyFractions(dividend, {
    numerator: divisor.denominator,
    denominator: divisor.numerator,
  });
}

/** Returns the value times 10^`decimalCount`, rounded half away from zero. */
export function roundFraction({ numerator, denominator }: Fraction, decimalCount: number): bigint {
  const roundingOffset = numerator < 0n ? -denominator : denominator;
  return (2n * numerator * getPowerOfTen(decimalCount) + roundingOffset) / (2n * denominator);
}

/** Writes `value` with exactly `decimalCount` decimals. */
export function formatFixed(value: Fraction, decimalCount: number): string {
  const scaled = roundFraction(value, decimalCount);
  if (decimalCount === 0) return String(scaled);
  const sign = scaled < 0n ? '-' : '';
  const digits = String(scaled)
    .slice(sign.length)
    .padStart(decimalCount + 1, '0');
  return `${sign}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Writes a positive `value` with its whole integer part and at least `digitCount` significant digits. */
export function formatSignificant(value: Fraction, digitCount: number): string {
  const minScaledNumerator = value.denominator * getPowerOfTen(digitCount - 1);
  let decimalCount = 0;
  while (value.numerator * getPowerOfTen(decimalCount) < minScaledNumerator) decimalCount += 1;
  const text = formatFixed(value, decimalCount);
  return decimalCount === 0 ? text : text.replace(/\.?0+$/, '');
}
