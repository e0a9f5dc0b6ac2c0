import { joinGlyphs, type Glyph } from './ctc';

/** On a page with a smaller share of accented letters, an accent is more often dirt than print. */
const MIN_ACCENTED_SHARE = 0.08;
const ACCENTED_LETTER = /(?![A-Za-z])\p{L}/gu;

/** Where `context` matches a glyph, an alternative that matches `replacement` may replace it. */
interface ContextRule {
  context: RegExp;
  replacement: RegExp;
  minProbability: number;
}

const UNACCENTED_PAGE_RULE: ContextRule = {
  // A đ after an amount is a currency sign.
  context: /(?![A-Za-z])\p{L}(?<!\d ?đ)/gu,
  replacement: /^[ -~]?$/,
  minProbability: 0.004,
};

const CONTEXT_RULES: ContextRule[] = [
  // T0TAL, 0rder
  {
    context: /(?<=\p{L})0(?![\dO]|[.,]\d)|(?<![\d.,])0(?=\p{L}{2})/gu,
    replacement: /o/i,
    minProbability: 0.001,
  },
  // KepOng
  { context: /(?<=\p{Ll})\p{Lu}(?!\p{Lu})/gu, replacement: /\p{Ll}/u, minProbability: 0.05 },
  // Tota1, Bi11
  {
    context: /(?<=\p{L}\p{Ll}1?|\p{L}(?=1\p{Ll}))1(?!1?[02-9]|1?[.,]\d)/gu,
    replacement: /l/,
    minProbability: 0.02,
  },
  // 5OO, RMO.50, 85.0C, 7.6€
  {
    context:
      /(?<=\d[.,]?O?)O(?=O*(\d|(ML|G)?\b))|[Ol€](?=[.,]\d\d\b)(?<!N.|\p{Ll}.)|(?<=\d[.,]\d)[A-FOSUc€&](?!\p{L})/gu,
    replacement: /\d/,
    minProbability: 0.01,
  },
  // THANK ¥OU, 256864-₱
  { context: /(?<!\d ?)(?!\$)\p{Sc}(?! ?-?\d)/gu, replacement: /^[ -~]?$/, minProbability: 0.02 },
  // 52 00, 27 03 2018
  { context: /(?<=\d) (?=\d)/g, replacement: /[.,/']/, minProbability: 0.02 },
  // 1 10,000, 12. 50, 11 :20
  { context: /(?<=\d[.,]?) (?=[.,:]?\d)/g, replacement: /^[.,]?$/, minProbability: 0.1 },
];

/** Resolves glyphs that look alike by their neighbours and by the language of the page. */
export function applyContext<Line extends { glyphs: Glyph[] }>(lines: Line[]): Line[] {
  const pageText = lines.map(line => joinGlyphs(line.glyphs)).join('');
  const accentedCount = pageText.match(ACCENTED_LETTER)?.length ?? 0;
  const letterCount = pageText.match(/\p{L}/gu)?.length ?? 0;
  const rules =
    accentedCount < MIN_ACCENTED_SHARE * letterCount
      ? [UNACCENTED_PAGE_RULE, ...CONTEXT_RULES]
      : CONTEXT_RULES;
  return lines.map(line => ({ ...line, glyphs: rules.reduce(applyRule, line.glyphs) }));
}

function applyRule(
  glyphs: Glyph[],
  { context, replacement, minProbability }: ContextRule
): Glyph[] {
  // Each glyph is one UTF-16 code unit, so string indexes are glyph indexes.
  const indexes = Array.from(joinGlyphs(glyphs).matchAll(context), match => match.index);
  if (indexes.length === 0) return glyphs;
  return glyphs.flatMap((glyph, index) => {
    if (!indexes.includes(index)) return glyph;
    const { character } =
      glyph.alternatives.find(
        alternative =>
          alternative.probability >= minProbability && replacement.test(alternative.character)
      ) ?? glyph;
    return character === '' ? [] : { ...glyph, character };
  });
}
