import type { CalendarEvent, LocalDateTime } from '@homnay/contracts';

import { listStartDays, moveEvent } from '../recurrence';
import {
  fromEpochMinute,
  getTimePart,
  MINUTES_PER_DAY,
  toEpochMinute,
  toMinuteOfDay,
  type EpochDay,
  type EpochMinute,
} from '../time';
import { ALL_DAY_REMINDER_TIME, type Reminder } from './reminder';

interface QueueEntry {
  event: CalendarEvent;
  startDay: EpochDay;
  minute: EpochMinute;
}

/** An all-day event reminds at a fixed time, so only the whole days of its offset count. */
export function normalizeReminderMin(reminderMin: number, allDay: boolean): number {
  return allDay ? reminderMin - (reminderMin % MINUTES_PER_DAY) : reminderMin;
}

function findNextEntry(event: CalendarEvent, afterMinute: EpochMinute): QueueEntry | null {
  const { allDay, reminderMin } = event;
  if (reminderMin === null) return null;
  const startTime = allDay ? ALL_DAY_REMINDER_TIME : getTimePart(event.start);
  const offset = toMinuteOfDay(startTime) - normalizeReminderMin(reminderMin, allDay);
  const fromDay = Math.floor((afterMinute - offset) / MINUTES_PER_DAY) + 1;
  const startDay = listStartDays(event, fromDay, Infinity, 1)[0];
  if (startDay === undefined) return null;
  return { event, startDay, minute: startDay * MINUTES_PER_DAY + offset };
}

function selectEarliest(entries: (QueueEntry | null)[], maxCount: number): QueueEntry[] {
  return entries
    .filter(entry => entry !== null)
    .sort((left, right) => left.minute - right.minute || (left.event.id < right.event.id ? -1 : 1))
    .slice(0, maxCount);
}

/** Lists the first `maxCount` reminders after `now`, as a k-way merge of the events' series. */
export function listEventReminders(
  events: readonly CalendarEvent[],
  now: LocalDateTime,
  maxCount: number
): Reminder[] {
  const nowMinute = toEpochMinute(now);
  const firstEntries = events.map(event => findNextEntry(event, nowMinute));
  const reminders: Reminder[] = [];
  let queue = selectEarliest(firstEntries, maxCount);
  while (queue[0]) {
    const { event, startDay, minute } = queue[0];
    reminders.push({
      kind: 'event',
      at: fromEpochMinute(minute),
      occurrence: moveEvent(event, startDay),
    });
    queue = selectEarliest(
      [...queue.slice(1), findNextEntry(event, minute)],
      maxCount - reminders.length
    );
  }
  return reminders;
}
