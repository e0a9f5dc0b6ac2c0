import type { Selectable } from 'kysely';

import type { Database, Tables } from '../database';
import { findOpenDraft } from '../scan';
import type { Session } from '../state';

export type OutgoingMessage = Selectable<Tables['outgoingMessage']>;
export type MessageInput = Pick<OutgoingMessage, 'text' | 'inputMode'>;

/** Stores a message before it is sent, so that a failure or a restart cannot lose it. */
export function addOutgoingMessage(
  { clock, generateId, store }: Pick<Session, 'clock' | 'generateId' | 'store'>,
  input: MessageInput
): Promise<OutgoingMessage> {
  return store.runTransaction(async ({ db }) => {
    const draftTarget = await findOpenDraft(db);
    const message = { ...input, id: generateId(), createdAt: clock.now().getTime() };
    await db
      .insertInto('outgoingMessage')
      .values({ ...message, draftTargetJson: JSON.stringify(draftTarget) })
      .execute();
    return { ...message, draftTargetJson: draftTarget };
  });
}

export async function removeOutgoingMessage(db: Database, id: string): Promise<void> {
  await db.deleteFrom('outgoingMessage').where('id', '=', id).execute();
}
