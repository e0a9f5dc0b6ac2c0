import type { CalendarDate, LocalDateTime, Profile, WaterSettings } from '@homnay/contracts';

import {
  fromEpochMinute,
  MINUTES_PER_DAY,
  toEpochDay,
  toEpochMinute,
  toMinuteOfDay,
} from '../time';
import type { Reminder } from './reminder';

export interface WaterSchedule
  extends
    Pick<Profile, 'wakeTime' | 'sleepTime'>,
    Pick<WaterSettings, 'remindEveryMin' | 'quietFromSleep'> {
  /** The latest date on which the goal was met. Dates before yesterday have no effect. */
  goalMetDate: CalendarDate | null;
}

/** Lists one day's reminders as minutes after its midnight; those past 24:00 exceed 1,440. */
function listDailyOffsets({
  wakeTime,
  sleepTime,
  remindEveryMin,
  quietFromSleep,
}: WaterSchedule): number[] {
  const endTime = quietFromSleep ? sleepTime : wakeTime;
  const startOffset = toMinuteOfDay(wakeTime);
  const endOffset = toMinuteOfDay(endTime) + (endTime > wakeTime ? 0 : MINUTES_PER_DAY);
  const length = Math.ceil((endOffset - startOffset) / remindEveryMin) - 1;
  return Array.from({ length }, (_, index) => startOffset + (index + 1) * remindEveryMin);
}

/** Lists the first `maxCount` reminders after `now`. */
export function listWaterReminders(
  schedule: WaterSchedule,
  now: LocalDateTime,
  maxCount: number
): Reminder[] {
  const offsets = listDailyOffsets(schedule);
  if (offsets.length === 0) return [];

  const nowMinute = toEpochMinute(now);
  const goalMetDay = schedule.goalMetDate === null ? -Infinity : toEpochDay(schedule.goalMetDate);
  // Yesterday's reminders can continue past midnight.
  const firstDay = Math.max(toEpochDay(now) - 1, goalMetDay + 1);
  const minutes: number[] = [];
  for (let day = firstDay; minutes.length < maxCount; day++) {
    const dayMinutes = offsets.map(offset => day * MINUTES_PER_DAY + offset);
    minutes.push(...dayMinutes.filter(minute => minute > nowMinute));
  }
  return minutes.slice(0, maxCount).map(minute => ({ kind: 'water', at: fromEpochMinute(minute) }));
}
