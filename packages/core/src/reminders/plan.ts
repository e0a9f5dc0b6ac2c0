import type { CalendarEvent, LocalDateTime } from '@homnay/contracts';

import { countMinutesBetween } from '../time';
import { listAnniversaryReminders, type AnniversarySchedule } from './anniversaryReminders';
import { listEventReminders } from './eventReminders';
import type { Reminder } from './reminder';
import { listWaterReminders, type WaterSchedule } from './waterReminders';

/** The limit per app on iOS. Android's AlarmManager allows 500. */
const MAX_PENDING_COUNT = 64;
const MIN_WATER_COUNT = 16;

/** A null schedule is switched off. */
export interface ReminderSources {
  events: readonly CalendarEvent[];
  water: WaterSchedule | null;
  anniversaries: AnniversarySchedule | null;
}

function compareReminders(left: Reminder, right: Reminder): number {
  return countMinutesBetween(right.at, left.at);
}

/**
 * Shares the pending notifications among the sources, soonest first. A `refresh` reminder replaces
 * the first reminder that does not fit.
 */
export function planReminders(
  { events, water, anniversaries }: ReminderSources,
  now: LocalDateTime
): Reminder[] {
  const planned: Reminder[] = [];
  const omitted: Reminder[] = [];
  const countFreeSlots = (): number => MAX_PENDING_COUNT - 1 - planned.length;
  function allocateSlots(reminders: Reminder[], slotCount: number): void {
    planned.push(...reminders.slice(0, slotCount));
    omitted.push(...reminders.slice(slotCount, slotCount + 1));
  }

  if (anniversaries) {
    allocateSlots(listAnniversaryReminders('anniversary', anniversaries, now), 1);
    allocateSlots(listAnniversaryReminders('dayMark', anniversaries, now), 1);
  }
  const waterReminders = water ? listWaterReminders(water, now, MAX_PENDING_COUNT) : [];
  const reservedCount = Math.min(waterReminders.length, MIN_WATER_COUNT);
  allocateSlots(
    listEventReminders(events, now, MAX_PENDING_COUNT),
    countFreeSlots() - reservedCount
  );
  allocateSlots(waterReminders, countFreeSlots());

  const [firstOmitted] = omitted.sort(compareReminders);
  if (firstOmitted) planned.push({ kind: 'refresh', at: firstOmitted.at });
  return planned.sort(compareReminders);
}
