import type { CalendarDate, LocalDateTime, TimeOfDay } from '@homnay/contracts';
import {
  addCalendarDays,
  addLocalMinutes,
  getDatePart,
  getTimePart,
  joinDateTime,
} from '@homnay/core';

import type { ParserContext } from '../interpretation';
import type { DateResolver } from './dates';
import type { Timing } from './timing';

export interface Occurrence {
  start: LocalDateTime;
  end: LocalDateTime | null;
  allDay: boolean;
}

const MIDNIGHT = '00:00';
/** Earlier times belong to the night before, as in `midnight tonight`. */
const END_OF_NIGHT = '04:00';
/** `at 6` is in the evening, and `at 7` in the morning. */
const START_OF_DAY = '07:00';
const START_OF_EVENING = '18:00';

function getHourDistance(first: TimeOfDay, second: TimeOfDay): number {
  return Math.abs(Number.parseInt(first) - Number.parseInt(second));
}

/** Orders the readings of the start time from the most to the least plausible. */
export function rankStartTimes({ times, dayPeriod, repeat }: Timing): TimeOfDay[] {
  const readings = times?.start ?? [];
  const hint = times?.end.length === 1 ? times.end[0] : dayPeriod;
  if (hint) {
    const isBeforeEnd = (time: TimeOfDay): boolean => times?.end.length !== 1 || time < hint;
    return readings
      .filter((time, index) => index === 0 || isBeforeEnd(time))
      .sort((first, second) => getHourDistance(first, hint) - getHourDistance(second, hint))
      .slice(0, 1);
  }
  const daytimeReadings = readings.filter(time => readings.length === 1 || time >= START_OF_DAY);
  return daytimeReadings.slice(0, repeat ? 1 : undefined);
}

function resolveStart(
  timing: Timing,
  resolveDate: DateResolver,
  time: TimeOfDay,
  { now, today }: ParserContext
): LocalDateTime | null {
  const searchStart = addCalendarDays(today, time > getTimePart(now) ? 0 : 1);
  const date = resolveDate({ today, direction: 1, searchStart });
  const isAfterMidnight =
    timing.days !== null && time < END_OF_NIGHT && (timing.dayPeriod ?? '') >= START_OF_EVENING;
  return date && joinDateTime(addCalendarDays(date, isAfterMidnight ? 1 : 0), time);
}

function resolveEnd(
  timing: Timing,
  start: LocalDateTime,
  today: CalendarDate
): LocalDateTime | null {
  if (timing.durationMin !== null) return addLocalMinutes(start, timing.durationMin);
  const date = getDatePart(start);
  const lastDate = timing.lastDay?.({ today, direction: 1, searchStart: date });
  const endTimes = timing.times?.end ?? [];
  const candidates = lastDate
    ? [joinDateTime(lastDate, endTimes.at(-1) ?? getTimePart(start))]
    : [date, addCalendarDays(date, 1)].flatMap(day =>
        endTimes.map(time => joinDateTime(day, time))
      );
  return candidates.find(end => end > start) ?? null;
}

function resolveOccurrence(
  timing: Timing,
  resolveDate: DateResolver,
  context: ParserContext
): Occurrence | null {
  const { now, today } = context;
  if (!timing.times) {
    const date = resolveDate({ today, direction: 1, searchStart: today });
    if (!date || date < today) return null;
    const start = joinDateTime(date, MIDNIGHT);
    return { start, end: resolveEnd(timing, start, today), allDay: true };
  }
  const start = rankStartTimes(timing)
    .map(time => resolveStart(timing, resolveDate, time, context))
    .find(candidate => candidate !== null && candidate >= now);
  return start ? { start, end: resolveEnd(timing, start, today), allDay: false } : null;
}

/** Returns the first occurrence on each stated day, and none for an impossible or past one. */
export function resolveOccurrences(timing: Timing, context: ParserContext): Occurrence[] {
  if (timing.delayMin !== null) {
    const start = addLocalMinutes(context.now, timing.delayMin);
    return [{ start, end: resolveEnd(timing, start, context.today), allDay: false }];
  }
  const hasImpliedDay = timing.times !== null || timing.repeat === 'daily';
  const days =
    timing.days ??
    (hasImpliedDay ? ([({ searchStart }) => searchStart] satisfies DateResolver[]) : []);
  return days.flatMap(resolveDate => resolveOccurrence(timing, resolveDate, context) ?? []);
}
