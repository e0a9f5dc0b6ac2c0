import type { CalendarDate, YearMonth } from '@homnay/contracts';
import { addCalendarDays, countDaysBetween, getMonthRange, getWeekday } from '@homnay/core';

const DAYS_PER_WEEK = 7;
const REFERENCE_MONDAY = '2024-01-01';

/** One date per column, for formatting the names of the weekdays. */
export const REFERENCE_WEEK = Array.from({ length: DAYS_PER_WEEK }, (_date, columnIndex) =>
  addCalendarDays(REFERENCE_MONDAY, columnIndex)
);

/** Returns rows of seven cells, Monday first. Cells outside `month` are null. */
export function buildMonthWeeks(month: YearMonth): (CalendarDate | null)[][] {
  const { from, to } = getMonthRange(month);
  const dayCount = countDaysBetween(from, to) + 1;
  const leadingCellCount = getWeekday(from) - 1;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addCalendarDays(from, dayIndex) : null;
    })
  );
}
