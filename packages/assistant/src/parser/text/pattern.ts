import { foldText, splitPhrases } from '@homnay/core';

/** A regular expression over whole words of normalized text, written with diacritics. */
export interface Pattern {
  source: string;
  /** For unaccented text, `tối` also matches `toi`. It never matches `tôi`. */
  getRegExp(isUnaccented: boolean): RegExp;
}

// A Latin range compiles several times faster than `\p{L}`.
const WORD_CHARACTER = '[a-z0-9à-ỹ]';
const BOUNDARY = `(?!(?<=${WORD_CHARACTER})${WORD_CHARACTER})`;

function compileSource(source: string): RegExp {
  return new RegExp(`${BOUNDARY}(?:${source.replaceAll('\\w', WORD_CHARACTER)})${BOUNDARY}`, 'g');
}

function allowUnaccented(source: string): string {
  return source.replace(/[à-ỹ]/g, letter => `[${letter}${foldText(letter)}]`);
}

/** In `source`, `\w` includes accented letters, and character classes must hold none. */
export function createPattern(source: string): Pattern {
  let exact: RegExp | undefined;
  let unaccented: RegExp | undefined;
  return {
    source,
    getRegExp: isUnaccented =>
      isUnaccented
        ? (unaccented ??= compileSource(allowUnaccented(source)))
        : (exact ??= compileSource(source)),
  };
}

function embedPatterns(template: string, parts: readonly Pattern[]): Pattern {
  return createPattern(
    template.replace(
      /<<(\d+)>>/g,
      (_, index: string) => `(?:${parts[Number(index)]?.source ?? ''})`
    )
  );
}

function joinTemplate({ raw }: TemplateStringsArray): string {
  return raw.reduce((template, text, index) => `${template}<<${index - 1}>>${text}`);
}

/** Template tag for one expression. Line breaks and the indentation after them are ignored. */
export function pattern(strings: TemplateStringsArray, ...parts: Pattern[]): Pattern {
  return embedPatterns(joinTemplate(strings).replace(/\n */g, ''), parts);
}

/** Template tag for alternatives, longest first. Every comma separates, so `{1,2}` needs `pattern`. */
export function anyOf(strings: TemplateStringsArray, ...parts: Pattern[]): Pattern {
  const alternatives = splitPhrases(joinTemplate(strings));
  alternatives.sort((first, second) => second.length - first.length);
  return embedPatterns(alternatives.join('|'), parts);
}

/** Values with the words that denote them. */
export type Lexicon<Value> = readonly (readonly [Value, Pattern])[];

export function mergeLexicon(lexicon: Lexicon<unknown>): Pattern {
  return createPattern(lexicon.map(([, { source }]) => source).join('|'));
}

/** Returns the value of `word`, which a pattern from `mergeLexicon(lexicon)` has matched. */
export function lookUpWord<Value>(lexicon: Lexicon<Value>, word = ''): Value | undefined {
  return lexicon.find(([, entry]) => word.match(entry.getRegExp(true))?.[0] === word)?.[0];
}
