import { findCurrencyMarkers, type TextSpan } from '@homnay/core';

import { UNIT_PATTERN } from '../vocabulary';

// A repair undoes an OCR error or a till's notation before the shared parsers see the text. It
// keeps the length of the text, so that a span of the result is also a span of the row.
type Repair = readonly [pattern: RegExp, replace: (match: string) => string];

const DIGIT_LOOKALIKES: Partial<Record<string, string>> = {
  O: '0',
  o: '0',
  Q: '0',
  C: '0',
  D: '0',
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

function unifySeparators(date: string): string {
  return date.replace(/\D/g, '.');
}

/** A letter that touches a price is a tax class, a label or a misread currency sign. */
function removeStrayLetters(letters: string): string {
  const isCurrency = findCurrencyMarkers(letters).length > 0 && letters !== 'D';
  return isCurrency || UNIT_PATTERN.test(letters) ? letters : '';
}

// `2l tháng 2`, `1O:30`
const TWO_DIGIT_REPAIR: Repair = [/(?<![^ :])(?:\d[OIl]|[OIl]\d)(?![^ :,])/g, replaceLookalikes];

const DATE_REPAIRS: readonly Repair[] = [
  TWO_DIGIT_REPAIR,
  // `O3/1l/2O26`
  [/(?<![A-Za-z])[\dOoIl]{1,4}([./-])[\dOoIl]{1,2}\1[\dOoIl]{2,4}/g, replaceLookalikes],
  // `12/03/202614:22`, `14:2212/03/2026`
  [/(?<=\D(?:20)?\d\d)\/?\d\d?:\d\d|\d\d?:\d\d(?=\d\d?[./-]\d)/g, () => ''],
  // `Sep07′18`, `Jun26.15`
  [/(?<=[A-Z][a-z]{2} ?\d\d)[^\w\s,:/-] ?(?=\d\d(?!\.\d))/g, () => "'"],
  // `Feb2319 10:23`, `MAY.21 19`, where an apostrophe was lost
  [
    /(?<=\b[A-Z][a-z]{2}\d\d)\d\d \d\d?:\d\d|(?<=\b[A-Z][A-Za-z]{2}\.?\d\d) \d\d(?= |$)/g,
    match => `'${match.trim().slice(0, 2)}`,
  ],
  // `07:04:26 14:38`
  [/(?<![\d:])\d\d[.:]\d\d[.:]\d\d(?= \d\d:\d\d)/g, unifySeparators],
  // `0ct`, `N0V`
  [/\b0(?=ct|kt)|(?<=N)0(?=V)/gi, () => 'O'],
  // `12,03.2026`, `12 03 2026`
  [
    /(?<![\d:])\d\d[.,: ]\d\d[.,:/]20\d\d(?![\d.,])|(?<![\d:] ?)\d\d \d\d 20\d\d(?![\d.,])/g,
    unifySeparators,
  ],
  // `2027€ 3 3`, where the Chinese, Japanese or Korean words for year and month were not read
  [
    /(?<![\d.,/-]|[\p{L}\d]{2}[.,]? |, )20[1-3]\d(?:[^\d.,:/-]{1,2}\d\d?){2}(?![\d.,:/-])/gu,
    match => match.replace(/\D+/g, '.'),
  ],
  // `12703/2026`, where a slash was read as a digit
  [/(?<=(?<!\d)\d\d)[17](?=\d\d\/20\d\d)|(?<=(?<!\d)\d\d\/\d\d)[17](?=20\d\d(?!\d))/g, () => '/'],
  // `12 032026`, `12/(03/2026`, where a slash was lost or read twice
  [/(?<![^ :])\d\d(?:[ /]\d\d|\/\(\d\d\/)20\d\d(?!\S)/g, match => match.replace(/\D/g, '')],
  // `19536012/03/2026`
  [/\d{2,}(?=\d\d\/\d\d\/20\d\d)/g, () => ''],
  // `03 tháng (month) 08`
  [/\((?:date|day|month|year)\)/gi, () => ''],
];

/** Gives the start of a range such as `6 - 9 PM` its period, in place of the end. */
function keepRangeStart(range: string): string {
  const [start = '', end = ''] = range.split(/ ?[-–] ?/);
  return start + (parseInt(start) % 12 <= parseInt(end) % 12 ? 'pm' : 'am');
}

const TIME_REPAIRS: readonly Repair[] = [
  TWO_DIGIT_REPAIR,
  // `13.45` right after an erased date
  [
    /(?<=\|,? (?:[01]\d|2[0-3]))(?:\.[0-5]\d){1,2}(?!\d| ?\p{Sc})/gu,
    match => match.replaceAll('.', ':'),
  ],
  [/(?<![\d:/-])(?:1[0-2]|[1-9])(?::\d\d)? ?[-–] ?\d\d?(?::\d\d)? ?pm/gi, keepRangeStart],
];

const AMOUNT_REPAIRS: readonly Repair[] = [
  // `9.00 - 18.00`, which are opening hours
  [/(?<![\d.,])[012]?\d\.[03]0( ?)[-–]\1[012]?\d\.[03]0(?!\d)/g, () => ''],
  // `0,5l`, which is a volume
  [/(?<![\d.,])[0-2],\d\d?l(?!\S)/g, () => ''],
  // `1O.5O`, `45.OOO`
  [
    /(?<!\d)(?:\d[\dOoIlSB]*|(?<![A-Za-z]{3}|\bN)[Oo]\d*)(?:[.,](?:[\dOoQCDIlSB]{2}| [\dO]{2})[\dOo]?)+(?![A-Za-ce-z\d])/g,
    replaceLookalikes,
  ],
  // `12. 50`, `12 ,50`
  [
    /(?<![\d.,])\d+(?:[.,]\d{3})*(?:(?:[.,] | [.,] ?)\d{2,3})+(?![\d%]|[.,-]\d| \p{L}{4})/gu,
    removeSpaces,
  ],
  // `$1 2.50`, `1 10,000 VND`
  [
    /(?<=^[+-]?\p{Sc}|[: ][+-]?\p{Sc}|^[+-])\d\d? \d\d?(?:[.,]\d+)+$|(?<=^[+-]?)\d\d? \d\d?(?:[.,]\d{3})+(?=\D{1,4}$)/gu,
    removeSpaces,
  ],
  // `12..50`, `12·50`, `12€50`, `$12 50`
  [/(?<=\d)(?:[.,:]{2}|[·€])\d\d(?!\d)|(?<=\p{Sc} ?\d+) \d\d$/gu, match => `.${match.slice(-2)}`],
  // `đ45.000`
  [/(?<![\p{L}\d])[dđ](?=\d{1,3}[.,]\d{3})/gu, () => '₫'],
  // `12.50A`, `TOTAL12.50`, `2x3.50`, `S3.50`
  [
    /(?<=\d[.,]\d{2,3})[A-Z]{1,3}\d?(?![\p{L}\d])|(?<!\p{L})\p{L}+(?=\d+[.,]\d\d)/gu,
    removeStrayLetters,
  ],
  // `Total.....12.50`
  [/[.:_=-]+[._=-](?<!:-)(?=\d)/g, () => ''],
  // `- 250.000`
  [/(?<=^|[:\s])[+-] (?=\p{Sc}?\d)/gu, match => ` ${match.trim()}`],
];

// Right after a label that names a date, `12:03.26` is no time.
const LABELLED_DATE_REPAIRS: readonly Repair[] = [
  [/(?<=^\D+)\d\d(?:[,:]\d\d[./]|[./]\d\d[,:])\d\d(?!\d)/g, unifySeparators],
];

// In a row that names a sum, `7-00` and `45 00` can be nothing but an amount.
const SUM_REPAIRS: readonly Repair[] = [[/(?<=[ :]\d+)[ -](?=\d\d$)/g, () => '.']];

function applyRepairs(text: string, repairs: readonly Repair[]): string {
  return repairs.reduce(
    (repaired, [pattern, replace]) =>
      repaired.replace(pattern, match => replace(match).padEnd(match.length)),
    text
  );
}

export function repairDates(text: string, isDateRow: boolean): string {
  return applyRepairs(text, isDateRow ? [...LABELLED_DATE_REPAIRS, ...DATE_REPAIRS] : DATE_REPAIRS);
}

export function repairTimes(text: string): string {
  return applyRepairs(text, TIME_REPAIRS);
}

export function repairAmounts(text: string, isSumRow: boolean): string {
  return applyRepairs(text, isSumRow ? [...SUM_REPAIRS, ...AMOUNT_REPAIRS] : AMOUNT_REPAIRS);
}

/** Overwrites `spans` with a character that no parser reads across. */
export function eraseSpans(text: string, spans: readonly TextSpan[]): string {
  return spans.reduce(
    (erased, { start, end }) =>
      erased.slice(0, start) + '|'.repeat(end - start) + erased.slice(end),
    text
  );
}
