import { LIMITS, SINGLETON_IDS } from '@homnay/contracts';

import { buildUpsert, findRecord } from '../database';
import { saveAccount } from '../profile';
import { applyResponse } from './applyResponse';
import { buildChatRequest } from './chatRequest';
import type { ChatSession } from './chatSession';
import { removeOutgoingMessage, type OutgoingMessage } from './outgoingMessages';

/**
 * Commits the message, its reply and their effects together, and resolves with the reply's text.
 * A repeated call writes nothing and resolves with null.
 */
export async function sendMessage(
  session: ChatSession,
  message: OutgoingMessage
): Promise<string | null> {
  const { id, text, createdAt, draftTargetJson: draftTarget } = message;
  const request = await buildChatRequest(session, message);
  const response = await session.api.sendChatRequest(request);

  return session.store.runTransaction(async transaction => {
    const { db, writeRecords } = transaction;
    if (await findRecord(db, 'chatMessage', id)) return null;
    const reply = await applyResponse(transaction, session, { ...request, draftTarget, response });
    await writeRecords([
      buildUpsert('chatMessage', {
        id,
        role: 'user',
        text,
        template: null,
        actions: [],
        createdAt,
      }),
      buildUpsert('chatMessage', {
        ...reply,
        id: session.generateId(),
        role: 'assistant',
        text: reply.text.slice(0, LIMITS.messageLength),
        // Keeps a reply directly below its message, even after a late retry.
        createdAt: createdAt + 1,
      }),
    ]);
    if (response.summary !== null) {
      await writeRecords([
        buildUpsert('conversationSummary', {
          id: SINGLETON_IDS.conversationSummary,
          summary: response.summary,
          summarizedThrough: createdAt - 1,
        }),
      ]);
    }
    await saveAccount(db, response.account);
    await removeOutgoingMessage(db, id);
    return reply.text;
  });
}
