import type { TextSpan } from '@homnay/core';

// A repair undoes an OCR error or a till's notation before the shared parsers see the text. It
// keeps the length of the text, so that a span of the result is also a span of the row.
type Repair = readonly [pattern: RegExp, replace: (match: string) => string];

const DIGIT_LOOKALIKES: Partial<Record<string, string>> = {
  O: '0',
  o: '0',
  Q: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};

function replaceLookalikes(text: string): string {
  return text.replace(/[A-Za-z]/g, letter => DIGIT_LOOKALIKES[letter] ?? letter);
}

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

const DATE_REPAIRS: readonly Repair[] = [
  // `O3/1l/2O26`
  [/(?<![A-Za-z])[\dOoIl]{1,4}([./-])[\dOoIl]{1,2}\1[\dOoIl]{2,4}/g, replaceLookalikes],
  // `12/03/202614:22`, `14:2212/03/2026`
  [/(?<=\D(?:20)?\d\d)\d\d?:\d\d|\d\d?:\d\d(?=\d\d?[./-]\d)/g, () => ''],
  // `Sep07′18`, `Jun26.15`
  [/(?<=[A-Z][a-z]{2} ?\d\d)[.′`"] ?(?=\d\d)/g, () => "'"],
  [/\b0(?=ct|kt)/gi, () => 'O'],
  // `12,03.2026`
  [/(?<!\d)\d\d[.,]\d\d[.,]20\d\d/g, match => match.replaceAll(',', '.')],
];

const AMOUNT_REPAIRS: readonly Repair[] = [
  // `1O.5O`, `45.OOO`
  [
    /(?<![A-Za-z\d])(?:\d[\dOoIlSB]*|[OoIl]\d*)(?:[.,][\dOoQIlSB]{2,3})+(?<![.,]\d\d[A-Za-z])(?![A-Za-z\d])/g,
    replaceLookalikes,
  ],
  // `12. 50`, `12 ,50`
  [/(?<![\d.,])\d+(?:[.,]\d{3})*(?:(?:[.,] | [.,] ?)\d{2,3})+(?![\d%]|[.,]\d)/g, removeSpaces],
  // `$56 58`
  [/(?<=\p{Sc} ?\d+) (?=\d\d$)/gu, () => '.'],
  // `đ45.000`
  [/(?<![\p{L}\d])[dđ](?=\d{1,3}[.,]\d{3})/gu, () => '₫'],
  // `12.50A`, where the letter is a tax class
  [/(?<=\d[.,]\d\d)(?:[A-Z]|[SZ]R|T[X\d]|\*\w?)(?![\p{L}\d])/gu, () => ''],
  // `TOTAL12.50`, `2x3.50`, and `S3.50` for `$3.50`
  [/(?:(?<=\p{L}{3})\p{L}|(?<!\p{L})[SXsx])(?=\d+[.,]\d\d)/gu, () => ''],
  // `Total.....12.50`, `Total: - - 12.50`
  [/[.:_=-]{2,}(?=\d)/g, () => ''],
  // `- 250.000`
  [/(?<=^|[:\s])[+-] (?=\p{Sc}?\d)/gu, match => ` ${match.trim()}`],
];

function applyRepairs(text: string, repairs: readonly Repair[]): string {
  return repairs.reduce(
    (repaired, [pattern, replace]) =>
      repaired.replace(pattern, match => replace(match).padEnd(match.length)),
    text
  );
}

export function repairDates(text: string): string {
  return applyRepairs(text, DATE_REPAIRS);
}

export function repairAmounts(text: string): string {
  return applyRepairs(text, AMOUNT_REPAIRS);
}

/** Overwrites `spans` with a character that no parser reads across. */
export function eraseSpans(text: string, spans: readonly TextSpan[]): string {
  return spans.reduce(
    (erased, { start, end }) =>
      erased.slice(0, start) + '|'.repeat(end - start) + erased.slice(end),
    text
  );
}
