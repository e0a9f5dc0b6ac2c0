import { calendarDateSchema, type CalendarDate } from '@homnay/contracts';
import {
  addCalendarDays,
  areSpansOverlapping,
  findAmounts,
  findDates,
  getDateOrder,
  getWeekday,
  type DateMatch,
} from '@homnay/core';

import type { ParserContext } from '../interpretation';
import {
  extractValue,
  hasMatch,
  lookUpWord,
  pattern,
  removeMatches,
  removeSpans,
  type Extraction,
  type Groups,
  type Lexicon,
  type Phrase,
  type Rule,
} from '../text';
import {
  CALENDAR_UNIT,
  CALENDAR_UNITS,
  ENGLISH_WORD,
  HOLIDAYS,
  INFORMAL_DAYS,
  RELATIVE_DAYS,
  WEEKDAY,
  WEEKDAYS,
  WEEKEND,
  type CalendarUnit,
} from '../vocabulary';
import { addCalendarUnits, createShiftedPattern, getUnitRange, readShift } from './dateArithmetic';

export interface DateReference {
  today: CalendarDate;
  /** Whether `Friday` is the next one or the latest past one. */
  direction: 1 | -1;
  /** The first day that such a search considers. */
  searchStart: CalendarDate;
}

/** Returns null when the words name no single existing day, as in `31/2` and `last week`. */
export type DateResolver = (reference: DateReference) => CalendarDate | null;

const SATURDAY = 6;
/** 29 February recurs within eight years. */
const SEARCH_STEP_COUNT = 9;

function validateDate(date: string): CalendarDate | null {
  return calendarDateSchema.safeParse(date).data ?? null;
}

/** `suffix` is `DD` for a day of any month, or `MM-DD` for a day of any year. */
function resolveRecurringDay(suffix: string, unit: CalendarUnit, shift?: number): DateResolver {
  const buildDate = (base: CalendarDate, count: number): CalendarDate | null =>
    validateDate(addCalendarUnits(base, count, unit).slice(0, -suffix.length) + suffix);

  return ({ today, direction, searchStart }) => {
    if (shift !== undefined) return buildDate(today, shift);
    for (let step = 0; step < SEARCH_STEP_COUNT; step++) {
      const date = buildDate(searchStart, step * direction);
      if (date && (direction > 0 ? date >= searchStart : date <= searchStart)) return date;
    }
    return null;
  };
}

function findWeekday(weekday: number, start: CalendarDate, direction: number): CalendarDate {
  const distance = ((weekday - getWeekday(start)) * direction + 7) % 7;
  return addCalendarDays(start, distance * direction);
}

function resolveDayOfWeek(weekday: number, weekShift: number): DateResolver {
  return ({ today }) => addCalendarDays(today, weekShift * 7 + weekday - getWeekday(today));
}

/** `last Friday` is the latest one before today, and `next Friday` the one of next week. */
export function resolveWeekday(weekday: number, shift = 0): DateResolver {
  if (shift > 0) return resolveDayOfWeek(weekday, shift);
  return ({ today, direction, searchStart }) =>
    shift < 0
      ? findWeekday(weekday, addCalendarDays(today, -1), -1)
      : findWeekday(weekday, searchStart, direction);
}

function resolveOffset({ count, unit, origin }: Groups, sign: number): DateResolver {
  return ({ today }) =>
    addCalendarUnits(
      addCalendarDays(today, lookUpWord(RELATIVE_DAYS, origin) ?? 0),
      sign * Number(count),
      lookUpWord(CALENDAR_UNITS, unit) ?? 'day'
    );
}

function createDayRules(days: Lexicon<number>): Rule<DateResolver>[] {
  return days.map(([dayCount, words]) => [
    words,
    () => reference => addCalendarDays(reference.today, dayCount),
  ]);
}

const OFFSET = pattern`(?<![\d.,]|(?:thứ|tháng|ngày|mùng) )(?<count>\d{1,3}) (?<unit>${CALENDAR_UNIT})`;
const NO_UNIT_FOLLOWS = pattern`(?![.,:/]\d| (?:k|nghìn|ngàn|triệu|tr|củ|lít|ly|cốc|lần)(?!\w))`;

const RELATIVE_RULES: readonly Rule<DateResolver>[] = [
  [pattern`cách đây ${OFFSET}`, groups => resolveOffset(groups, -1)],
  [pattern`${OFFSET} (?:ago|back|trước)(?: today)?`, groups => resolveOffset(groups, -1)],
  [
    pattern`${OFFSET} (?:from (?<origin>now|today|tomorrow)|nữa|sau)`,
    groups => resolveOffset(groups, 1),
  ],
  [
    pattern`(?:in|after|(?<!(?:tuần|tháng) )sau) ${OFFSET}(?: time)?`,
    groups => resolveOffset(groups, 1),
  ],
  ...createDayRules(RELATIVE_DAYS),
];

const SHIFTED_UNIT = createShiftedPattern(CALENDAR_UNIT);
const SHIFTED_WEEKDAY = createShiftedPattern(pattern`${WEEKDAY}${NO_UNIT_FOLLOWS}|${WEEKEND}`);
const WEEKDAY_BESIDE_DATE = pattern`${WEEKDAY}(?=,? (?:the )?§)`;
const DAY_OF_MONTH = pattern`(?<=on (?:the )?)\d\d?(?:st|nd|rd|th)(?! floor| ave| street| date)(?: day)?(?: of the month)?
  |(?<=the |§ )\d\d?(?:st|nd|rd|th)(?: day)?(?: of the month)?(?! (?!(?:at|as|is|of|in|to|from|for|about|i|we)(?!\w))\w)
  |(?:ngày|mùng|mồng|ngày mùng|hôm) \d\d?${NO_UNIT_FOLLOWS}`;
const END_OF_MONTH = pattern`(?:end|last day) of (?:the |this )?month|(?<!mừng |đám |ăn )cuối tháng(?: này)?(?! sau| trước)`;
const UNDERSPECIFIED_DATE = pattern`(?:last|next) (?:week|month|year)|tuần (?:trước|rồi|sau|tới)|^tháng (?:trước|sau)|năm ngoái`;

const FALLBACK_RULES: readonly Rule<DateResolver>[] = [
  ...HOLIDAYS.map(([day, words]): Rule<DateResolver> => [
    words,
    () => resolveRecurringDay(day, 'year'),
  ]),
  [END_OF_MONTH, () => reference => getUnitRange(reference.today, 'month').to],
  ...createDayRules(INFORMAL_DAYS),
  [UNDERSPECIFIED_DATE, () => () => null],
];

/** Extracts words such as `next week` or `năm ngoái` that qualify a day. */
function extractShift(phrase: Phrase, unit: CalendarUnit): Extraction<number> {
  return extractValue(phrase, [
    [
      SHIFTED_UNIT,
      groups =>
        lookUpWord(CALENDAR_UNITS, groups.noun) === unit ? (readShift(groups) ?? null) : null,
    ],
  ]);
}

function findAbsoluteDate(text: string, today: CalendarDate): DateMatch | undefined {
  // `may 20 nghin` is the end of `xe máy` and a price.
  const dates = findDates(text, today);
  const prices = dates.length > 0 ? findAmounts(text).filter(amount => amount.hasMultiplier) : [];
  const match = dates.find(date => !prices.some(price => areSpansOverlapping(price, date)));
  // In a message, the two digits after `3 March` are a price or an hour, and not a year.
  const hasShortYear = match?.hasYear && /[a-z].* \d\d$/.test(text.slice(match.start, match.end));
  return hasShortYear ? findDates(text.slice(0, match.end - 2), today)[0] : match;
}

function extractAbsoluteDate(phrase: Phrase, context: ParserContext): Extraction<DateResolver> {
  const match = findAbsoluteDate(phrase.text, context.today);
  if (!match) {
    const repairedText = phrase.text.replace(/\b(?:29|3[01])(?!\d)/g, '28');
    const spans = repairedText === phrase.text ? [] : findDates(repairedText, context.today);
    return { value: spans.length > 0 ? () => null : null, rest: removeSpans(phrase, spans) };
  }

  const isVietnamese =
    !hasMatch(phrase, ENGLISH_WORD) && (!phrase.isUnaccented || context.language === 'vi');
  const order = isVietnamese ? 'dmy' : getDateOrder(context.region);
  const { date = '' } =
    match.readings.find(reading => reading.order === order) ?? match.readings[0] ?? {};
  const { value: yearShift, rest } = extractShift(
    removeMatches(removeSpans(phrase, [match]), WEEKDAY_BESIDE_DATE),
    'year'
  );
  const resolveYearless = resolveRecurringDay(date.slice(5), 'year', yearShift ?? undefined);
  return { value: match.hasYear ? () => date : resolveYearless, rest };
}

function extractDayOfMonth(phrase: Phrase): Extraction<DateResolver> {
  const day = extractValue(phrase, [[DAY_OF_MONTH, (_, text) => text.replace(/\D/g, '')]]);
  if (day.value === null) return { value: null, rest: phrase };
  const { value: monthShift, rest } = extractShift(day.rest, 'month');
  return {
    value: resolveRecurringDay(day.value.padStart(2, '0'), 'month', monthShift ?? undefined),
    rest: removeMatches(rest, WEEKDAY_BESIDE_DATE),
  };
}

function extractWeekday(phrase: Phrase): Extraction<DateResolver> {
  const day = extractValue(phrase, [[SHIFTED_WEEKDAY, groups => groups]]);
  if (!day.value) return { value: null, rest: phrase };
  const weekday = lookUpWord(WEEKDAYS, day.value.noun) ?? SATURDAY;
  const { value: weekShift, rest } = extractShift(day.rest, 'week');
  if (weekShift !== null) return { value: resolveDayOfWeek(weekday, weekShift), rest };
  // Unlike `next Friday`, `thứ 6 tới` is the coming one.
  const isComing = /t[ớo]i$/.test(day.value.after ?? '');
  return { value: resolveWeekday(weekday, isComing ? 0 : readShift(day.value)), rest };
}

const DATE_EXTRACTORS: readonly (typeof extractAbsoluteDate)[] = [
  phrase => extractValue(phrase, RELATIVE_RULES),
  extractAbsoluteDate,
  extractDayOfMonth,
  extractWeekday,
  phrase => extractValue(phrase, FALLBACK_RULES),
];

export function extractDate(phrase: Phrase, context: ParserContext): Extraction<DateResolver> {
  for (const extract of DATE_EXTRACTORS) {
    const extraction = extract(phrase, context);
    if (extraction.value) return extraction;
  }
  return { value: null, rest: phrase };
}

export function resolvePastDate(
  resolveDate: DateResolver,
  today: CalendarDate
): CalendarDate | null {
  return resolveDate({ today, direction: -1, searchStart: today });
}
