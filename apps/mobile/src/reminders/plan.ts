import type { LocalDateTime } from '@homnay/contracts';
import { getDatePart, planReminders, type Reminder } from '@homnay/core';

import { listEventsWithReminders } from '../calendar';
import type { DatabaseReader } from '../database';
import { readWaterSchedule } from '../hydration';
import { readLoveCounter } from '../relationship';

/** The tables that `readReminderPlan` reads. */
export const PLAN_TABLES = ['drinkLog', 'event', 'profile', 'relationship', 'waterSettings'];

export async function readReminderPlan(
  db: DatabaseReader,
  now: LocalDateTime
): Promise<Reminder[]> {
  const today = getDatePart(now);
  const events = await listEventsWithReminders(db, today);
  const water = await readWaterSchedule(db, today);
  const counter = await readLoveCounter(db, today);
  return planReminders({ events, water, anniversaries: counter?.notify ? counter : null }, now);
}
