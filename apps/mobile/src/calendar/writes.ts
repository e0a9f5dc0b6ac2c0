import type { CalendarDate, CalendarEvent } from '@homnay/contracts';
import { editSeries, excludeOccurrence, type EditScope, type EventEdit } from '@homnay/core';

import { buildDelete, buildUpsert, findRecord, type RecordWrite } from '../database';
import type { Session } from '../state';

export interface EventChange {
  event: CalendarEvent;
  /** The start date of the occurrence that the user opened. */
  date: CalendarDate;
  scope: EditScope;
  /** Null deletes. */
  edit: EventEdit | null;
}

function buildWrites(
  { event, date, scope, edit }: EventChange,
  generateId: () => string
): RecordWrite[] {
  const series =
    scope === 'series' ? edit && editSeries(event, date, edit) : excludeOccurrence(event, date);
  const writes = [series ? buildUpsert('event', series) : buildDelete('event', event.id)];
  if (scope === 'occurrence' && edit) {
    writes.push(
      buildUpsert('event', {
        ...edit,
        id: generateId(),
        repeat: 'none',
        repeatUntil: null,
        exceptions: [],
      })
    );
  }
  return writes;
}

/** An edited occurrence leaves its series and becomes an event of its own. */
export function saveEventChange(
  { store, generateId }: Pick<Session, 'store' | 'generateId'>,
  change: EventChange
): Promise<void> {
  return store.runTransaction(async ({ db, writeRecords }) => {
    // A pull may have changed the series since the editor opened.
    const event = (await findRecord(db, 'event', change.event.id)) ?? change.event;
    await writeRecords(buildWrites({ ...change, event }, generateId));
  });
}
