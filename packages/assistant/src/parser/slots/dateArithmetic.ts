import type { CalendarDate } from '@homnay/contracts';
import {
  addCalendarDays,
  addCalendarMonths,
  getMonthRange,
  getWeekday,
  getYearMonth,
  type DateRange,
} from '@homnay/core';

import { lookUpWord, mergeLexicon, pattern, type Groups, type Pattern } from '../text';
import { ENGLISH_SHIFTS, VIETNAMESE_SHIFTS, type CalendarUnit } from '../vocabulary';

export function addCalendarUnits(
  date: CalendarDate,
  count: number,
  unit: CalendarUnit
): CalendarDate {
  return unit === 'day' || unit === 'week'
    ? addCalendarDays(date, unit === 'week' ? count * 7 : count)
    : addCalendarMonths(date, unit === 'year' ? count * 12 : count);
}

/** Returns the day, week, month or year that contains `date`. Weeks start on Monday. */
export function getUnitRange(date: CalendarDate, unit: CalendarUnit): DateRange {
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week': {
      const from = addCalendarDays(date, 1 - getWeekday(date));
      return { from, to: addCalendarDays(from, 6) };
    }
    case 'month':
      return getMonthRange(getYearMonth(date));
    case 'year':
      return { from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
  }
}

/** Matches `next <noun>` and `<noun> sau`. `readShift` reads the offset from the groups. */
export function createShiftedPattern(noun: Pattern): Pattern {
  return pattern`(?:(?<before>${mergeLexicon(ENGLISH_SHIFTS)}) )?(?<noun>${noun})
    (?: (?<after>${mergeLexicon(VIETNAMESE_SHIFTS)}))?`;
}

export function readShift({ before, after }: Groups): number | undefined {
  return lookUpWord([...ENGLISH_SHIFTS, ...VIETNAMESE_SHIFTS], before ?? after);
}
