import type { Database, Tables } from '../database';
import { findOpenDraft } from '../scan';
import type { Session } from '../state';

export type OutgoingMessage = Tables['outgoingMessage'];
export type MessageInput = Pick<OutgoingMessage, 'text' | 'inputMode'>;

/** Stores a message before it is sent, so that a failure or a restart cannot lose it. */
export function addOutgoingMessage(
  { clock, generateId, store }: Pick<Session, 'clock' | 'generateId' | 'store'>,
  input: MessageInput
): Promise<OutgoingMessage> {
  return store.runTransaction(async ({ db }) => {
    const scanId = (await findOpenDraft(db))?.scanId ?? null;
    const message = { ...input, id: generateId(), createdAt: clock.now().getTime(), scanId };
    await db.insertInto('outgoingMessage').values(message).execute();
    return message;
  });
}

export async function removeOutgoingMessage(db: Database, id: string): Promise<void> {
  await db.deleteFrom('outgoingMessage').where('id', '=', id).execute();
}
