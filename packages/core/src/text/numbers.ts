import { parseNumberLiteral, shiftDecimal, type Decimal } from './decimals';
import { buildWordPattern, indexPhrases, splitPhrases } from './phrases';
import { getMatchSpan, type TextSpan } from './spans';
import { COUNTED_NOUNS, HALF_WORDS, MULTIPLIERS, THOUSAND_WORDS } from './vocabulary/multipliers';

export interface NumberMatch extends TextSpan {
  /** The digits and separators as written, without any multiplier. */
  literal: string;
  /** The unsigned value. `1.234` has two readings: 1234, then 1.234. */
  readings: Decimal[];
  /** True for `30k` or `2 triệu`. */
  hasMultiplier: boolean;
}

const EXPONENTS = indexPhrases(MULTIPLIERS);

const THOUSAND = buildWordPattern(splitPhrases(THOUSAND_WORDS));
const HALF = buildWordPattern(splitPhrases(HALF_WORDS));
const COUNTED_NOUN = buildWordPattern(splitPhrases(COUNTED_NOUNS));
const SPACED_LITERAL = String.raw`[1-9]\d{0,2}(?: \d{3}){1,5}(?:[.,]\d{1,2})?(?![.,]?\d)`;
const COMPACT_LITERAL = String.raw`(?:(?<![\p{L}\d.,])\.)?\d+(?:[.,']\d+)*`;
const MULTIPLIER = buildWordPattern(EXPONENTS.keys());
// The `2` of `1tr2` or `1 triệu 2`. After thousands a space ends the number, as in `30k 2 ly`.
const REMAINDER_START = String.raw`(?:(?<!${THOUSAND}) (?!\d+ ${COUNTED_NOUN}))?`;
const REMAINDER_END = String.raw`(?: ?(${THOUSAND})|(?![\da-z%]|[.,/:-]\d))`;
const REMAINDER = String.raw`${REMAINDER_START}(\d{1,3})${REMAINDER_END}`;
const NUMBER_PATTERN = new RegExp(
  `(${SPACED_LITERAL}|${COMPACT_LITERAL})` + `(?: ?(${MULTIPLIER})(?: (${HALF})|${REMAINDER})?)?`,
  'gu'
);

function parseMultipliedNumber(match: RegExpExecArray, exponent: number): Decimal[] {
  const [, literal = '', , halfWord, remainder = '', thousandWord] = match;
  const fraction = halfWord ? '5' : remainder.padStart(thousandWord ? exponent - 3 : 0, '0');
  const readings = parseNumberLiteral(fraction === '' ? literal : `${literal}.${fraction}`);
  // `1.200k` is 1200 thousand, while `1.200 triệu` is 1.2 million.
  const reading = exponent === 3 ? readings[0] : readings.at(-1);
  return reading === undefined ? [] : [shiftDecimal(reading, exponent)];
}

/** `input` is a result of `normalizeCharacters`. */
export function findNumbers(input: string): NumberMatch[] {
  return [...input.matchAll(NUMBER_PATTERN)]
    .map((match): NumberMatch => {
      const [, literal = '', multiplier = ''] = match;
      const exponent = EXPONENTS.get(multiplier)?.[0];
      return {
        ...getMatchSpan(match),
        literal,
        readings: exponent ? parseMultipliedNumber(match, exponent) : parseNumberLiteral(literal),
        hasMultiplier: exponent !== undefined,
      };
    })
    .filter(({ readings }) => readings.length > 0);
}
