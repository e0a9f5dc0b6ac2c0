import type {
  CalendarDate,
  Candidate,
  EventDraft,
  LocalDateTime,
  TimeOfDay,
} from '@homnay/contracts';
import { findTimes, joinDateTime } from '@homnay/core';

import type { ScanEdits } from '../../database';
import { resolveField, type Field } from './field';
import { resolveName } from './text';

export interface EventValues {
  kind: 'event';
  reading: EventDraft;
  title: Field<string | null>;
  date: Field<CalendarDate>;
  /** A null value makes an all-day event. */
  time: Field<TimeOfDay | null>;
  start: LocalDateTime;
}

function listTimeCandidates({ rows }: EventDraft): Candidate<TimeOfDay>[] {
  return rows.flatMap(({ value: text, boxes }) => {
    const [match] = findTimes(text);
    return match ? { value: match.time, boxes } : [];
  });
}

export function resolveEventValues(reading: EventDraft, edits: ScanEdits): EventValues {
  const date = resolveField(reading.date, edits.date, reading.dates);
  const time = resolveField(reading.time, edits.time, listTimeCandidates(reading));
  return {
    kind: 'event',
    reading,
    title: resolveName(reading, reading.title, edits.title),
    date,
    time,
    start: joinDateTime(date.value, time.value ?? '00:00'),
  };
}
