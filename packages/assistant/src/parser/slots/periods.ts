import { addCalendarDays, findDates, type DateRange } from '@homnay/core';

import type { ParserContext } from '../interpretation';
import {
  extractValue,
  lookUpWord,
  pattern,
  type Extraction,
  type Groups,
  type Phrase,
} from '../text';
import { ALL_TIME, CALENDAR_UNIT, CALENDAR_UNITS, WEEKDAY, WEEKEND } from '../vocabulary';
import { addCalendarUnits, createShiftedPattern, getUnitRange, readShift } from './dateArithmetic';
import { extractDate, type DateReference } from './dates';

const EARLIEST_DATE = '1970-01-01';

const UNIT_COUNT = pattern`(?<!thứ |tháng )(?<count>\d{1,3}) (?<unit>${CALENDAR_UNIT})`;
const ROLLING_PERIOD = createShiftedPattern(UNIT_COUNT);
const SHIFTED_WEEKEND = createShiftedPattern(WEEKEND);
const SHIFTED_UNIT = pattern`(?<!(?:${WEEKDAY}|\d) )${createShiftedPattern(CALENDAR_UNIT)}`;
const NAMED_MONTH = pattern`(?<!\d )tháng (?<number>\d\d?)(?:(?: năm |/)(?<numberYear>20\d\d))?
  |(?<=(?:in|for|during|month of|my|last|this) )(?<name>[a-z]{3,9})(?: (?<nameYear>20\d\d)|(?! \d))`;
const NAMED_YEAR = pattern`(?<!\d )(?:in|năm) (?<year>20\d\d)`;
const OPEN_END = /(?:since|t[ừu]) (?:the )?§/;

function readRollingPeriod(groups: Groups, { today }: DateReference): DateRange | null {
  const shift = readShift(groups);
  // `3 ngày trước` is one day, while `3 ngày qua` is three.
  if (!shift || groups.after?.startsWith('tr')) return null;
  const unit = lookUpWord(CALENDAR_UNITS, groups.unit) ?? 'day';
  const bound = addCalendarDays(
    addCalendarUnits(today, shift * Number(groups.count), unit),
    -shift
  );
  return bound < today ? { from: bound, to: today } : { from: today, to: bound };
}

function readWeekend(groups: Groups, { today }: DateReference): DateRange {
  const { to } = getUnitRange(addCalendarUnits(today, readShift(groups) ?? 0, 'week'), 'week');
  return { from: addCalendarDays(to, -1), to };
}

function readShiftedUnit(groups: Groups, { today }: DateReference): DateRange | null {
  const [shift, unit] = [readShift(groups), lookUpWord(CALENDAR_UNITS, groups.noun)];
  if (shift === undefined || !unit || unit === 'day') return null;
  return getUnitRange(addCalendarUnits(today, shift, unit), unit);
}

function readNamedMonth(groups: Groups, { today, direction }: DateReference): DateRange | null {
  const { name, number = '', nameYear, numberYear } = groups;
  const year = nameYear ?? numberYear ?? '';
  const date = findDates(`1 ${name ?? `tháng ${number}`} ${year}`, today)[0]?.readings[0]?.date;
  if (!date) return null;
  const { from, to } = getUnitRange(date, 'month');
  const isInOtherYear = year === '' && (direction > 0 ? to < today : from > today);
  return getUnitRange(addCalendarUnits(date, isInOtherYear ? direction : 0, 'year'), 'month');
}

/** Extracts the days that a question asks about. */
export function extractPeriod(
  phrase: Phrase,
  context: ParserContext,
  direction: DateReference['direction']
): Extraction<DateRange> {
  const { today } = context;
  const reference = { today, direction, searchStart: today };
  const period = extractValue<DateRange>(phrase, [
    [ROLLING_PERIOD, groups => readRollingPeriod(groups, reference)],
    [SHIFTED_WEEKEND, groups => readWeekend(groups, reference)],
    [NAMED_MONTH, groups => readNamedMonth(groups, reference)],
    [SHIFTED_UNIT, groups => readShiftedUnit(groups, reference)],
    [NAMED_YEAR, ({ year = '' }) => getUnitRange(`${year}-01-01`, 'year')],
    [ALL_TIME, () => ({ from: EARLIEST_DATE, to: today })],
  ]);
  if (period.value) return period;

  const { value: resolveDate, rest } = extractDate(phrase, context);
  const date = resolveDate?.(reference);
  return { value: date ? { from: date, to: OPEN_END.test(rest.text) ? today : date } : null, rest };
}
