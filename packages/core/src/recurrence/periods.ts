import type { RepeatRule } from '@homnay/contracts';

import { addMonthsToEpochDay, type EpochDay } from '../time';

export type Frequency = Exclude<RepeatRule, 'none'>;

const MEAN_YEAR_DAYS = 365.2425;

const PERIODS: Record<Frequency, { meanDayCount: number; monthCount?: number }> = {
  daily: { meanDayCount: 1 },
  weekly: { meanDayCount: 7 },
  monthly: { meanDayCount: MEAN_YEAR_DAYS / 12, monthCount: 1 },
  yearly: { meanDayCount: MEAN_YEAR_DAYS, monthCount: 12 },
};

export function addPeriods(frequency: Frequency, day: EpochDay, periodCount: number): EpochDay {
  const { meanDayCount, monthCount } = PERIODS[frequency];
  return monthCount === undefined
    ? day + periodCount * meanDayCount
    : addMonthsToEpochDay(day, periodCount * monthCount);
}

/** Returns the index of the first occurrence on or after `day`, in constant time. */
export function findOccurrenceIndex(
  frequency: Frequency,
  firstDay: EpochDay,
  day: EpochDay
): number {
  // The calendar deviates from the mean by less than one period, so the estimate is never too high.
  let index = Math.max(0, Math.floor((day - firstDay) / PERIODS[frequency].meanDayCount));
  while (addPeriods(frequency, firstDay, index) < day) index += 1;
  return index;
}
