import type { CalendarDate, CalendarEvent } from '@homnay/contracts';

import { fromEpochDay, getDatePart, toEpochDay, type EpochDay } from '../time';
import { listStartDays, moveEvent, type Occurrence } from './occurrences';
import { addPeriods, findOccurrenceIndex, type Frequency } from './periods';

/** The values that the user can change in one occurrence. */
export type EventEdit = Omit<Occurrence, 'id'>;

const EDIT_SCOPES = ['occurrence', 'series'] as const;
export type EditScope = (typeof EDIT_SCOPES)[number];

/**
 * Lists the scopes to which `edit` can apply. Only the series can change its rule, and only a
 * single occurrence can move past `repeatUntil`.
 */
export function listEditScopes(event: EventEdit, edit: EventEdit): EditScope[] {
  const { start, repeat, repeatUntil } = edit;
  const isAllowed: Record<EditScope, boolean> = {
    occurrence: repeat !== 'none' && repeat === event.repeat && repeatUntil === event.repeatUntil,
    series: repeatUntil === null || getDatePart(start) <= repeatUntil,
  };
  return EDIT_SCOPES.filter(scope => isAllowed[scope]);
}

/** Returns `event` without its occurrence on `date`, or null if no occurrence remains. */
export function excludeOccurrence(event: CalendarEvent, date: CalendarDate): CalendarEvent | null {
  if (event.repeat === 'none') return null;
  const series = { ...event, exceptions: [...event.exceptions, date] };
  return listStartDays(series, toEpochDay(event.start), Infinity, 1).length > 0 ? series : null;
}

/**
 * Finds the first day of a series that has `index` occurrences before `day`. A short month cannot
 * start a series on the 31st, so such a series starts earlier and excludes the added occurrences.
 */
function findSeriesStart(
  frequency: Frequency,
  day: EpochDay,
  index: number
): { firstDay: EpochDay; excludedDays: EpochDay[] } {
  const excludedDays: EpochDay[] = [];
  for (let periodCount = index; ; periodCount++) {
    const firstDay = addPeriods(frequency, day, -periodCount);
    if (periodCount > index) excludedDays.push(firstDay);
    if (addPeriods(frequency, firstDay, periodCount) === day) return { firstDay, excludedDays };
  }
}

/**
 * Applies an edit of the occurrence on `date` to the whole series. Earlier occurrences and the
 * exceptions move with it. A new repeat rule has other dates, so it drops the exceptions.
 */
export function editSeries(
  event: CalendarEvent,
  date: CalendarDate,
  edit: EventEdit
): CalendarEvent {
  const { repeat } = edit;
  if (repeat === 'none') return { ...edit, id: event.id, exceptions: [] };
  // The first date is kept, since `date` may be a clamped one such as 28 February for the 31st.
  if (repeat === event.repeat && getDatePart(edit.start) === date) {
    return { ...event, ...moveEvent(edit, toEpochDay(event.start)) };
  }

  const getIndex = (occurrenceDate: CalendarDate): number =>
    findOccurrenceIndex(repeat, toEpochDay(event.start), toEpochDay(occurrenceDate) + 1) - 1;
  const { firstDay, excludedDays } = findSeriesStart(
    repeat,
    toEpochDay(edit.start),
    getIndex(date)
  );
  const exceptionDays = (repeat === event.repeat ? event.exceptions : []).map(exception =>
    addPeriods(repeat, firstDay, getIndex(exception))
  );
  return {
    ...moveEvent(edit, firstDay),
    id: event.id,
    exceptions: [...excludedDays, ...exceptionDays].map(fromEpochDay),
  };
}
