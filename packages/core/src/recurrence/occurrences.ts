import type { CalendarDate, CalendarEvent, LocalDateTime } from '@homnay/contracts';

import {
  fromEpochDay,
  getDatePart,
  getTimePart,
  joinDateTime,
  toEpochDay,
  type DateRange,
  type EpochDay,
} from '../time';
import { addPeriods, findOccurrenceIndex } from './periods';

export type EventTimes = Pick<CalendarEvent, 'start' | 'end' | 'allDay'>;

/** An event whose `start` and `end` are those of one occurrence. */
export type Occurrence = Omit<CalendarEvent, 'exceptions'>;

/** A timed event that ends at midnight does not cover the day that begins then. */
export function countCoveredDays({ start, end, allDay }: EventTimes): number {
  const isEndExclusive = !allDay && end > start && end.endsWith('T00:00');
  return toEpochDay(end) - toEpochDay(start) + (isEndExclusive ? 0 : 1);
}

/** Lists the first `maxCount` days in [fromDay, toDay] on which an occurrence starts. */
export function listStartDays(
  event: CalendarEvent,
  fromDay: EpochDay,
  toDay: EpochDay,
  maxCount = Infinity
): EpochDay[] {
  const { repeat, repeatUntil } = event;
  const firstDay = toEpochDay(event.start);
  if (repeat === 'none') return firstDay >= fromDay && firstDay <= toDay ? [firstDay] : [];

  const lastDay = repeatUntil === null ? toDay : Math.min(toDay, toEpochDay(repeatUntil));
  const excludedDays = new Set(event.exceptions.map(toEpochDay));
  const days: EpochDay[] = [];
  for (
    let index = findOccurrenceIndex(repeat, firstDay, fromDay);
    days.length < maxCount;
    index++
  ) {
    const day = addPeriods(repeat, firstDay, index);
    if (day > lastDay) break;
    if (!excludedDays.has(day)) days.push(day);
  }
  return days;
}

/** Moves `event` to start on `startDay`, with the same times of day and the same length. */
export function moveEvent<Event extends EventTimes>(event: Event, startDay: EpochDay): Event {
  const dayOffset = startDay - toEpochDay(event.start);
  const shiftDateTime = (dateTime: LocalDateTime): LocalDateTime =>
    joinDateTime(fromEpochDay(toEpochDay(dateTime) + dayOffset), getTimePart(dateTime));
  return { ...event, start: shiftDateTime(event.start), end: shiftDateTime(event.end) };
}

function getSortKey({ start, allDay }: EventTimes): string {
  return allDay ? getDatePart(start) : start;
}

function compareOccurrences(left: Occurrence, right: Occurrence): number {
  const leftKey = getSortKey(left);
  const rightKey = getSortKey(right);
  if (leftKey !== rightKey) return leftKey < rightKey ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

/** Lists the occurrences that overlap `range` by start, with a day's all-day events first. */
export function expandEvents(events: readonly CalendarEvent[], range: DateRange): Occurrence[] {
  const fromDay = toEpochDay(range.from);
  const toDay = toEpochDay(range.to);
  return events
    .flatMap(event =>
      listStartDays(event, fromDay - countCoveredDays(event) + 1, toDay).map(startDay =>
        moveEvent(event, startDay)
      )
    )
    .sort(compareOccurrences);
}

/** Counts the occurrences that cover each date of `range`, without building them. */
export function countOccurrencesByDate(
  events: readonly CalendarEvent[],
  range: DateRange
): Record<CalendarDate, number> {
  const fromDay = toEpochDay(range.from);
  const toDay = toEpochDay(range.to);
  const counts = new Array<number>(toDay - fromDay + 1).fill(0);
  for (const event of events) {
    const dayCount = countCoveredDays(event);
    for (const startDay of listStartDays(event, fromDay - dayCount + 1, toDay)) {
      const endIndex = Math.min(startDay - fromDay + dayCount, counts.length);
      for (let index = Math.max(0, startDay - fromDay); index < endIndex; index++) {
        counts[index] = (counts[index] ?? 0) + 1;
      }
    }
  }
  return Object.fromEntries(counts.map((count, index) => [fromEpochDay(fromDay + index), count]));
}
