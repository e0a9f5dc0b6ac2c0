import type { CalendarDate, CalendarEvent, LocalDateTime } from '@homnay/contracts';
import { addLocalMinutes, joinDateTime } from '@homnay/core';

import type { Services } from '../native';

const DEFAULT_DURATION_MIN = 60;
const DEFAULT_REMINDER_MIN = 15;
const LAST_HOUR = 23;

interface EventFields
  extends
    Pick<CalendarEvent, 'title' | 'start' | 'allDay'>,
    Partial<Pick<CalendarEvent, 'repeat' | 'reminderMin'>> {
  end?: LocalDateTime | null;
}

/** Defaults to one hour or one whole day, with no repeat and with a reminder. */
export function buildEvent(
  { generateId }: Pick<Services, 'generateId'>,
  { title, start, end, allDay, repeat = 'none', reminderMin = DEFAULT_REMINDER_MIN }: EventFields
): CalendarEvent {
  return {
    id: generateId(),
    title,
    start,
    end: end ?? addLocalMinutes(start, allDay ? 0 : DEFAULT_DURATION_MIN),
    allDay,
    repeat,
    repeatUntil: null,
    reminderMin,
    exceptions: [],
  };
}

/** The editor's initial values: no title, and a start on `date` at the clock's next full hour. */
export function buildBlankEvent(
  services: Pick<Services, 'clock' | 'generateId'>,
  date: CalendarDate
): CalendarEvent {
  const hour = Math.min(services.clock.now().getHours() + 1, LAST_HOUR);
  const start = addLocalMinutes(joinDateTime(date, '00:00'), hour * 60);
  // With an end at midnight, switching to all-day would cover two days.
  const end = hour === LAST_HOUR ? joinDateTime(date, '23:59') : null;
  return buildEvent(services, { title: '', start, end, allDay: false });
}
