import {
  REPEAT_RULES,
  type CalendarDate,
  type CalendarEvent,
  type YearMonth,
} from '@homnay/contracts';
import {
  countOccurrencesByDate,
  expandEvents,
  getMonthRange,
  joinDateTime,
  type DateRange,
  type Occurrence,
} from '@homnay/core';

import { selectRecords, type DatabaseReader } from '../database';

// SQLite can use an index for `in`, and not for `!=`.
const FREQUENCIES = REPEAT_RULES.filter(rule => rule !== 'none');

/** Selects the events that may have an occurrence on or after `date`. */
function selectEventsFrom(
  db: DatabaseReader,
  date: CalendarDate
): ReturnType<typeof selectRecords<'event'>> {
  return selectRecords(db, 'event').where(where =>
    where('end', '>=', date).or('repeat', 'in', FREQUENCIES)
  );
}

function listEvents(db: DatabaseReader, { from, to }: DateRange): Promise<CalendarEvent[]> {
  return selectEventsFrom(db, from).where('start', '<=', joinDateTime(to, '23:59')).execute();
}

export function listEventsWithReminders(
  db: DatabaseReader,
  today: CalendarDate
): Promise<CalendarEvent[]> {
  return selectEventsFrom(db, today).where('reminderMin', 'is not', null).execute();
}

/** Lists the occurrences that overlap `range`, in order of their start. */
export async function listOccurrences(db: DatabaseReader, range: DateRange): Promise<Occurrence[]> {
  return expandEvents(await listEvents(db, range), range);
}

export async function countMonthOccurrences(
  db: DatabaseReader,
  month: YearMonth
): Promise<Record<CalendarDate, number>> {
  const range = getMonthRange(month);
  return countOccurrencesByDate(await listEvents(db, range), range);
}
