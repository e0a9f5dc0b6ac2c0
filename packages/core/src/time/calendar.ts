import type { CalendarDate, LocalDateTime, TimeOfDay, YearMonth } from '@homnay/contracts';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subMinutes } from 'date-fns/subMinutes';

import {
  addMonthsToEpochDay,
  fromEpochDay,
  fromEpochMinute,
  toEpochDay,
  toEpochMinute,
} from './epoch';

/** Both bounds are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Interprets a date or a wall-clock time in the device's time zone. */
export function toInstant(value: string): Date {
  return parseISO(value);
}

/** Like `toInstant`, but a time that daylight saving skips resolves before the gap, not after it. */
export function toEarliestInstant(dateTime: LocalDateTime): Date {
  const instant = toInstant(dateTime);
  return subMinutes(instant, countMinutesBetween(dateTime, toLocalDateTime(instant)));
}

export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

/** Returns null for a day that does not exist. `month` is in [1, 12]. */
export function buildCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  return isExists(year, month - 1, day) ? toCalendarDate(new Date(year, month - 1, day)) : null;
}

export function joinDateTime(date: CalendarDate, time: TimeOfDay): LocalDateTime {
  return `${date}T${time}`;
}

export function getDatePart(dateTime: LocalDateTime): CalendarDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): TimeOfDay {
  return dateTime.slice(11);
}

export function getYearMonth(date: CalendarDate): YearMonth {
  return date.slice(0, 7);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getMonthRange(month: YearMonth): DateRange {
  const from = `${month}-01`;
  return { from, to: fromEpochDay(addMonthsToEpochDay(toEpochDay(from), 1) - 1) };
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return fromEpochDay(addMonthsToEpochDay(toEpochDay(date), monthCount));
}

export function shiftYearMonth(month: YearMonth, monthCount: number): YearMonth {
  return getYearMonth(addCalendarMonths(`${month}-01`, monthCount));
}

/** Wall-clock arithmetic, done in UTC so that daylight saving does not affect it. */
export function addLocalMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return fromEpochMinute(toEpochMinute(dateTime) + minuteCount);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Negative when `to` is before `from`. */
export function countMinutesBetween(from: LocalDateTime, to: LocalDateTime): number {
  return toEpochMinute(to) - toEpochMinute(from);
}
