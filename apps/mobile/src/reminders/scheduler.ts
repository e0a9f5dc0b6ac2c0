import { toCalendarDate, toLocalDateTime } from '@homnay/core';

import type { Clock } from '../native';
import {
  createBackgroundTask,
  triggerOnEvent,
  triggerOnForeground,
  type BackgroundTask,
  type Session,
  type TaskTrigger,
} from '../state';
import { buildNotification, type Localization } from './notification';
import { parseReminderId } from './notificationId';
import { PLAN_TABLES, readReminderPlan } from './plan';

const CLOCK_POLL_INTERVAL_MS = 60_000;

type SchedulerSession = Pick<Session, 'clock' | 'notifier' | 'store'>;

interface ScheduleOptions {
  signal?: AbortSignal;
  /** Also schedules the planned reminders that are already pending. */
  replacesPending?: boolean;
}

/** Cancels and schedules only the difference between the pending notifications and the plan. */
export async function scheduleReminders(
  { clock, notifier, store }: SchedulerSession,
  localization: Localization,
  { signal, replacesPending = false }: ScheduleOptions = {}
): Promise<void> {
  const isPermitted = (await notifier.permission()) === 'granted';
  // Listed before the clock is read, so that a reminder delivered in between is not sent again.
  const pendingIds = new Set(await notifier.listPendingIds());
  const now = clock.now();
  const reminders = isPermitted ? await readReminderPlan(store.db, toLocalDateTime(now)) : [];
  const notifications = reminders
    .map(reminder => buildNotification(reminder, localization))
    // In the hour that repeats when daylight saving ends, a later wall-clock time can be past.
    .filter(({ at }) => at > now);

  const plannedIds = new Set(notifications.map(({ id }) => id));
  for (const id of pendingIds) {
    const key = parseReminderId(id);
    // Android can deliver late, so a reminder that is already due stays pending.
    if (key && key.dueAt > now.getTime() && !plannedIds.has(id)) await notifier.cancel(id);
  }
  for (const { id, at, title, body } of notifications) {
    // Signing out cancels every notification, and none may be added after that.
    if (signal?.aborted) return;
    if (replacesPending || !pendingIds.has(id)) await notifier.schedule(id, at, title, body);
  }
}

/** React Native has no event for a change of the date or the time zone. */
function triggerOnClockChange(clock: Clock): TaskTrigger {
  const getClockKey = (): string =>
    `${toCalendarDate(clock.now())} ${clock.now().getTimezoneOffset()}`;
  return requestRun => {
    let previousKey = getClockKey();
    const timer = setInterval(() => {
      const key = getClockKey();
      if (key !== previousKey) requestRun();
      previousKey = key;
    }, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  };
}

export function createReminderScheduler(
  session: SchedulerSession & Pick<Session, 'lifecycle'>,
  getLocalization: () => Localization
): BackgroundTask {
  // A force stop on Android removes the app's alarms, while their ids are still listed as pending.
  let isFirstRun = true;
  async function applyPlan(signal: AbortSignal): Promise<void> {
    await scheduleReminders(session, getLocalization(), { signal, replacesPending: isFirstRun });
    isFirstRun = false;
  }

  return createBackgroundTask(applyPlan, [
    triggerOnEvent(session.store.commits, ({ tables }) =>
      PLAN_TABLES.some(table => tables.has(table))
    ),
    triggerOnForeground(session),
    triggerOnClockChange(session.clock),
  ]);
}
