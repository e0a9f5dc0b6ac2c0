import type { CalendarDate } from '@homnay/contracts';

import { addPeriods, findOccurrenceIndex } from '../recurrence';
import { fromEpochDay, toEpochDay } from '../time';

const DAY_MARK_INTERVAL = 100;

export interface Anniversary {
  date: CalendarDate;
  /** Years for a yearly anniversary, days for a 100-day mark. */
  count: number;
}

/** `startDate` is day 1, also where a time zone further west has not reached it yet. */
export function countDaysTogether(startDate: CalendarDate, today: CalendarDate): number {
  return Math.max(1, toEpochDay(today) - toEpochDay(startDate) + 1);
}

/** Returns the first yearly anniversary on or after `fromDate`. */
export function findNextAnniversary(startDate: CalendarDate, fromDate: CalendarDate): Anniversary {
  const startDay = toEpochDay(startDate);
  const count = Math.max(1, findOccurrenceIndex('yearly', startDay, toEpochDay(fromDate)));
  return { date: fromEpochDay(addPeriods('yearly', startDay, count)), count };
}

/** Returns the first date on or after `fromDate` on which the counter is a multiple of 100. */
export function findNextDayMark(startDate: CalendarDate, fromDate: CalendarDate): Anniversary {
  const dayCount = countDaysTogether(startDate, fromDate);
  const count = Math.ceil(dayCount / DAY_MARK_INTERVAL) * DAY_MARK_INTERVAL;
  return { date: fromEpochDay(toEpochDay(startDate) + count - 1), count };
}
