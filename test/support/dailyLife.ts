import type { CalendarEvent } from '@homnay/contracts';

import { buildTestProfile } from './records';

/** Defaults to a single timed event of no length that reminds at its start. */
export function buildTestEvent(fields: Partial<CalendarEvent> & { start: string }): CalendarEvent {
  return {
    id: 'event',
    title: 'Event',
    end: fields.start,
    allDay: false,
    repeat: 'none',
    repeatUntil: null,
    reminderMin: 0,
    exceptions: [],
    ...fields,
  };
}

export function buildTestRelationship(startDate: string) {
  return { id: 'relationship', partnerName: 'Minh', startDate, notify: true };
}

/** Its water goal is 2,000 ml. */
export const TEST_PROFILE = { ...buildTestProfile(), id: 'profile' };
