import { SINGLETON_IDS, type CalendarDate, type Memory } from '@homnay/contracts';
import { countDaysBetween, countDaysTogether, findNextAnniversary } from '@homnay/core';

import { findRecord, selectRecords, type DatabaseReader } from '../database';

export interface LoveCounter {
  partnerName: string;
  startDate: CalendarDate;
  notify: boolean;
  dayCount: number;
  nextAnniversaryDate: CalendarDate;
  daysUntilAnniversary: number;
}

/** Resolves with null while the love counter is not set up. */
export async function readLoveCounter(
  db: DatabaseReader,
  today: CalendarDate
): Promise<LoveCounter | null> {
  const relationship = await findRecord(db, 'relationship', SINGLETON_IDS.relationship);
  if (!relationship?.partnerName || !relationship.startDate) return null;
  const { partnerName, startDate, notify } = relationship;
  const nextAnniversaryDate = findNextAnniversary(startDate, today).date;
  return {
    partnerName,
    startDate,
    notify,
    dayCount: countDaysTogether(startDate, today),
    nextAnniversaryDate,
    daysUntilAnniversary: countDaysBetween(today, nextAnniversaryDate),
  };
}

/** Lists every memory, latest first. */
export function listMemories(db: DatabaseReader): Promise<Memory[]> {
  return selectRecords(db, 'memory').orderBy('date', 'desc').orderBy('id').execute();
}
