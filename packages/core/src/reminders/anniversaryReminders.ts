import type { CalendarDate, LocalDateTime } from '@homnay/contracts';

import { findNextAnniversary, findNextDayMark } from '../relationship';
import { addCalendarDays, getDatePart, getTimePart, joinDateTime } from '../time';
import { ALL_DAY_REMINDER_TIME, type Reminder } from './reminder';

export interface AnniversarySchedule {
  partnerName: string;
  startDate: CalendarDate;
}

/** Lists the first two reminders after `now`: one to schedule, and one that bounds the plan. */
export function listAnniversaryReminders(
  kind: 'anniversary' | 'dayMark',
  { partnerName, startDate }: AnniversarySchedule,
  now: LocalDateTime
): Reminder[] {
  const findNext = kind === 'anniversary' ? findNextAnniversary : findNextDayMark;
  const dayOffset = getTimePart(now) < ALL_DAY_REMINDER_TIME ? 0 : 1;
  const first = findNext(startDate, addCalendarDays(getDatePart(now), dayOffset));
  const second = findNext(startDate, addCalendarDays(first.date, 1));
  return [first, second].map(({ date, count }) => ({
    kind,
    at: joinDateTime(date, ALL_DAY_REMINDER_TIME),
    partnerName,
    count,
  }));
}
