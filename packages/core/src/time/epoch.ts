import type { CalendarDate, LocalDateTime, TimeOfDay } from '@homnay/contracts';

/** Days since 1970-01-01. Integers are much cheaper than date-fns on Hermes, which has no JIT. */
export type EpochDay = number;

/** Wall-clock minutes since 1970-01-01T00:00, with 1,440 minutes in every day. */
export type EpochMinute = number;

export const MINUTES_PER_DAY = 24 * 60;
const MINUTE_MS = 60_000;
const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

/** `value` is a `CalendarDate` or a `LocalDateTime`. */
export function toEpochDay(value: string): EpochDay {
  return Date.parse(value.slice(0, 10)) / DAY_MS;
}

export function fromEpochDay(day: EpochDay): CalendarDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function toEpochMinute(dateTime: LocalDateTime): EpochMinute {
  return Date.parse(`${dateTime}Z`) / MINUTE_MS;
}

export function fromEpochMinute(minute: EpochMinute): LocalDateTime {
  return new Date(minute * MINUTE_MS).toISOString().slice(0, 16);
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return toEpochMinute(`1970-01-01T${time}`);
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToEpochDay(day: EpochDay, monthCount: number): EpochDay {
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + monthCount;
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}
