import { LIMITS, SINGLETON_IDS, type ChatRequest } from '@homnay/contracts';
import { toLocalDateTime } from '@homnay/core';

import { readChatContext } from '../actions';
import { findRecord, selectRecords, type DatabaseReader } from '../database';
import type { ChatSession } from './chatSession';
import type { OutgoingMessage } from './outgoingMessages';

type HistoryEntry = ChatRequest['history'][number] & { createdAt: number };

/** A scan is no chat message, yet it ends a pending question, and a later "yes" refers to it. */
async function listScanReplies(
  db: DatabaseReader,
  scanId: string | null,
  text: string
): Promise<HistoryEntry[]> {
  const scans = await db.selectFrom('scan').select('createdAt').where('id', '=', scanId).execute();
  return scans.map(({ createdAt }) => ({
    role: 'assistant',
    text,
    template: { messageKey: 'imageScanned', parameters: {} },
    createdAt,
  }));
}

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
  const context = await readChatContext(session, session);
  const { scanId = null, openDraft = null } = message.draftTargetJson ?? {};
  const scanReplyText = session.t(`assistant.${context.personality}.imageScanned`);
  const history = [...recentMessages, ...(await listScanReplies(db, scanId, scanReplyText))]
    .sort((left, right) => left.createdAt - right.createdAt)
    .slice(-LIMITS.contextMessageCount);

  return {
    requestId: message.id,
    text: message.text,
    inputMode: message.inputMode,
    history: history.map(({ role, text, template }) => ({ role, text, template })),
    summary,
    shouldRefreshSummary: unsummarizedMessages.length === LIMITS.contextMessageCount,
    context: {
      ...context,
      // A retry keeps the meaning that "yesterday" and "it" had when the user wrote the message.
      now: toLocalDateTime(new Date(message.createdAt)),
      openDraft,
    },
  };
}
