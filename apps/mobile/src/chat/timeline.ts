import type { ChatMessage } from '@homnay/contracts';

import { selectRecords, type DatabaseReader } from '../database';
import type { OutgoingMessage } from './outgoingMessages';

export type TimelineEntry =
  | ({ kind: 'message' } & ChatMessage)
  | ({ kind: 'outgoing' } & OutgoingMessage)
  | { kind: 'scan'; id: string; createdAt: number };

/** Lists the newest `entryCount` entries of the chat, newest first. */
export async function listTimeline(
  db: DatabaseReader,
  entryCount: number
): Promise<TimelineEntry[]> {
  const messages = await selectRecords(db, 'chatMessage')
    .orderBy('createdAt', 'desc')
    .limit(entryCount)
    .execute();
  const outgoingMessages = await db.selectFrom('outgoingMessage').selectAll().execute();
  const scans = await db
    .selectFrom('scan')
    .select(['id', 'postedAt as createdAt'])
    .orderBy('postedAt', 'desc')
    .limit(entryCount)
    .execute();
  return [
    ...messages.map(message => ({ ...message, kind: 'message' as const })),
    ...outgoingMessages.map(message => ({ ...message, kind: 'outgoing' as const })),
    ...scans.map(scan => ({ ...scan, kind: 'scan' as const })),
  ]
    .sort((left, right) => right.createdAt - left.createdAt)
    .slice(0, entryCount);
}

/** Counts the unanswered messages and unsaved scans, which exist only on this phone. */
export async function countUnfinishedEntries(db: DatabaseReader): Promise<number> {
  const entries = await db
    .selectFrom('scan')
    .select('id')
    .where('status', 'in', ['queued', 'failed', 'scanned'])
    .unionAll(db.selectFrom('outgoingMessage').select('id'))
    .execute();
  return entries.length;
}
