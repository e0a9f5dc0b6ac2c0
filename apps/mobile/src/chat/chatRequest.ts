import { LIMITS, SINGLETON_IDS, type ChatRequest } from '@homnay/contracts';
import { toLocalDateTime } from '@homnay/core';

import { readChatContext } from '../actions';
import { findRecord, selectRecords } from '../database';
import { findOpenDraft } from '../scan';
import type { ChatSession } from './chatSession';
import type { OutgoingMessage } from './outgoingMessages';

export async function buildChatRequest(
  session: ChatSession,
  message: OutgoingMessage
): Promise<ChatRequest> {
  const { db } = session.store;
  const recentMessages = await selectRecords(db, 'chatMessage')
    .where('createdAt', '<', message.createdAt)
    .orderBy('createdAt', 'desc')
    .limit(LIMITS.contextMessageCount)
    .execute();
  const { summary = '', summarizedThrough = 0 } =
    (await findRecord(db, 'conversationSummary', SINGLETON_IDS.conversationSummary)) ?? {};
  const unsummarizedMessages = recentMessages.filter(
    ({ createdAt }) => createdAt > summarizedThrough
  );
  const draft = await findOpenDraft(db);

  return {
    requestId: message.id,
    text: message.text,
    inputMode: message.inputMode,
    history: recentMessages.map(({ role, text, template }) => ({ role, text, template })).reverse(),
    summary,
    shouldRefreshSummary: unsummarizedMessages.length === LIMITS.contextMessageCount,
    context: {
      ...(await readChatContext(session, session)),
      // A retry keeps the meaning that "yesterday" and "it" had when the user wrote the message.
      now: toLocalDateTime(new Date(message.createdAt)),
      openDraft: draft?.scanId === message.scanId ? draft.openDraft : null,
    },
  };
}
