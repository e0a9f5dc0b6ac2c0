import type { CalendarDate } from '@homnay/contracts';

import { buildCalendarDate } from '../time/calendar';
import { foldText, normalizeCharacters } from './fold';
import { splitPhrases, type PhraseList } from './phrases';
import { removeOverlaps, type TextSpan } from './spans';
import { MONTH_NAMES } from './vocabulary/calendar';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface DateReading {
  date: CalendarDate;
  order: DateOrder;
}

export interface DateMatch extends TextSpan {
  /** The distinct dates that the text can mean, in the order dmy, mdy, ymd. Never empty. */
  readings: DateReading[];
  /** Without a year in the text, the readings are in the year of `today`. */
  hasYear: boolean;
}

interface DateFormat {
  /** Captures the fields in the order in which they are written. */
  pattern: RegExp;
  orders: readonly DateOrder[];
  /** Added to the year of an era. */
  yearOffset: number;
}

const BUDDHIST_YEAR_OFFSET = -543;
const MINGUO_YEAR_OFFSET = 1911;
const MAX_YEARS_AHEAD = 20;

function indexMonths(lists: readonly PhraseList[]): Map<string, number> {
  const entries = lists.flatMap(list =>
    splitPhrases(list).flatMap((forms, monthIndex) =>
      `${forms} ${foldText(forms)}`
        .split(' ')
        .flatMap(name => Array.from(name.slice(2), (_, index) => name.slice(0, index + 3)))
        .map(prefix => [prefix, monthIndex + 1] as const)
    )
  );
  return new Map(entries.reverse());
}

const MONTHS = indexMonths(Object.values(MONTH_NAMES));
// Without a year, an abbreviation from another language (`2 set`, `5 out`) is rarely a date.
const YEARLESS_MONTHS = indexMonths([MONTH_NAMES.en, MONTH_NAMES.es, MONTH_NAMES.fr]);

const NUMBER = String.raw`(\d{1,2})`;
const DAY = String.raw`${NUMBER}(?:st|nd|rd|th|er|o)?`;
const MONTH = String.raw`(?<!\p{L})(\p{Ll}{3,12})(?!\p{L})`;
const YEAR = String.raw`((?:19|20|25)\d\d)`;
const SHORT_YEAR = String.raw`(\d\d)(?![.,:]\d|h| ?[ap]m\b)`;
const SEPARATOR = ' ?[./-] ?';
const GAP = String.raw`(?:\.? (?:of|del?) |[ .,/'-]{0,3})`;
const VIETNAMESE_MONTH = String.raw`(?:ng[aà]y *)?${NUMBER},? ?(?:th[aá]ng|thg|th) *${NUMBER}`;

function createFormat(source: string, orders: readonly DateOrder[], yearOffset = 0): DateFormat {
  // The lookahead finds overlapping matches, so that an invalid one does not hide a valid one.
  const pattern = new RegExp(String.raw`(?<!\d[.,/:]?)(?=(${source})(?!\/?\d))`, 'gu');
  return { pattern, orders, yearOffset };
}

// Where matches overlap, the earlier format wins.
const FORMATS = [
  createFormat(`${VIETNAMESE_MONTH}(?: ?n[aă]m *|[ ,/]{1,2})${YEAR}`, ['dmy']),
  createFormat(`${YEAR}[./-]${NUMBER}[./-]${NUMBER}`, ['ymd']),
  createFormat(`${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}${YEAR}`, ['dmy', 'mdy']),
  createFormat(`${YEAR}${SEPARATOR}${NUMBER}${SEPARATOR}${NUMBER}`, ['ymd']),
  createFormat(`${DAY}${GAP}${MONTH}${GAP}${YEAR}`, ['dmy']),
  createFormat(String.raw`${MONTH}${GAP}${DAY}(?!\d)${GAP}${YEAR}`, ['mdy']),
  createFormat(`${YEAR}${GAP}${MONTH}${GAP}${NUMBER}`, ['ymd']),
  ...['/', '-', '[.] ?'].map(separator =>
    createFormat(
      String.raw`(?<!\d-)${NUMBER}${separator}${NUMBER}${separator}(\d\d|(?<= )\d)(?!${separator}\d+(?![\d:]))`,
      ['dmy', 'mdy', 'ymd']
    )
  ),
  createFormat(String.raw`(1[01]\d)/(\d\d)/(\d\d)`, ['ymd'], MINGUO_YEAR_OFFSET),
  createFormat(`${MONTH}${GAP}${DAY} ?[,'/-] ?${SHORT_YEAR}`, ['mdy']),
  createFormat(`${DAY}${GAP}${MONTH}${GAP}${SHORT_YEAR}(?!\\p{L})`, ['dmy']),
  createFormat(String.raw`(?<![^ :])(\d\d)(\d\d)(20[1-3]\d)(?![^ ,])`, ['dmy', 'mdy']),
  // Order numbers often start with the year too, so this form needs a time after it.
  createFormat(String.raw`(20\d\d) ?(1[0-2]|0?[1-9]) ?${NUMBER}(?=\D{1,8}\d\d?:\d\d)`, ['ymd']),
  createFormat(VIETNAMESE_MONTH, ['dmy']),
  createFormat(`${DAY}(?: of | de |[ -]?)${MONTH}`, ['dmy']),
  createFormat(String.raw`${MONTH}\.? ?(?:the )?${DAY}(?![.,:]\d|\p{L})`, ['mdy']),
  createFormat(String.raw`${NUMBER}/${NUMBER}(?![.,]\d)`, ['dmy', 'mdy']),
];

function parseYear(digits: string, yearOffset: number, currentYear: number): number {
  const year = Number(digits) + yearOffset;
  if (year >= 2500) return year + BUDDHIST_YEAR_OFFSET;
  if (year >= 100) return year;
  return year + (2000 + year > currentYear + MAX_YEARS_AHEAD ? 1900 : 2000);
}

function parseFields(
  fields: readonly string[],
  order: DateOrder,
  yearOffset: number,
  currentYear: number
): CalendarDate | null {
  const [day, month = '', year] = ['d', 'm', 'y'].map(field => fields[order.indexOf(field)]);
  if (year?.length === 1 && yearOffset === 0) return null;
  return buildCalendarDate(
    year === undefined ? currentYear : parseYear(year, yearOffset, currentYear),
    (year === undefined ? YEARLESS_MONTHS : MONTHS).get(month) ?? Number(month),
    Number(day)
  );
}

function parseMatch(match: RegExpExecArray, format: DateFormat, currentYear: number): DateMatch {
  const [, matchedText = '', ...fields] = match;
  const readings: DateReading[] = [];
  for (const order of format.orders) {
    const date = parseFields(fields, order, format.yearOffset, currentYear);
    if (date && readings.every(reading => reading.date !== date)) readings.push({ date, order });
  }
  const end = match.index + matchedText.length;
  return { start: match.index, end, readings, hasYear: fields.length === 3 };
}

/** Finds absolute dates in NFC `text`. `today` supplies a missing year or century. */
export function findDates(text: string, today: CalendarDate): DateMatch[] {
  const input = normalizeCharacters(text);
  if (!/\d/.test(input)) return [];
  const currentYear = Number(today.slice(0, 4));
  const matches = FORMATS.flatMap(format =>
    [...input.matchAll(format.pattern)].map(match => parseMatch(match, format, currentYear))
  );
  return removeOverlaps(matches.filter(({ readings }) => readings.length > 0));
}

const MONTH_FIRST_REGIONS = new Set(splitPhrases('US, CA, PH, PR, GU, AS, VI, MP, FM, MH, PW'));
const YEAR_FIRST_REGIONS = new Set(splitPhrases('CN, JP, KR, TW, MN, HU, LT, SE'));

/** Returns the order of numeric dates in an ISO 3166-1 `region`. */
export function getDateOrder(region: string | null): DateOrder {
  if (MONTH_FIRST_REGIONS.has(region ?? '')) return 'mdy';
  return YEAR_FIRST_REGIONS.has(region ?? '') ? 'ymd' : 'dmy';
}
