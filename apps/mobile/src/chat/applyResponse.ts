import type { ActionResult, ChatContext, ChatMessage, ChatResponse } from '@homnay/contracts';
import { getDatePart } from '@homnay/core';

import { executeAction } from '../actions';
import type { DatabaseReader, DraftTarget, StoreTransaction } from '../database';
import { ConversionError } from '../finance';
import { applyDraftUpdate } from '../scan';
import { answerQuery } from './answerQuery';
import type { ChatSession } from './chatSession';

interface ChatTurn {
  context: ChatContext;
  draftTarget: DraftTarget | null;
  response: ChatResponse;
}

async function renderReply(
  db: DatabaseReader,
  { t, formatters }: ChatSession,
  { context, response: { reply, query } }: ChatTurn
): Promise<string> {
  const today = getDatePart(context.now);
  const answer = query ? await answerQuery({ db, t, formatters, today }, query) : '';
  if ('text' in reply) return `${reply.text}\n${answer}`.trim();
  const { amount } = reply.parameters;
  return t(`assistant.${context.personality}.${reply.messageKey}`, {
    answer,
    amount: amount ? formatters.formatMoney(amount.amountMinor, amount.currency) : '',
  });
}

/**
 * Performs what a response asks for, and resolves with the content of the assistant's message.
 * Where the phone could not do as the reply says, the reason replaces the reply.
 */
export async function applyResponse(
  transaction: StoreTransaction,
  session: ChatSession,
  turn: ChatTurn
): Promise<Pick<ChatMessage, 'text' | 'template' | 'actions'>> {
  const { reply, actions, draftUpdate } = turn.response;
  const results: ActionResult[] = [];
  const notices = new Set<string>();

  for (const action of actions) {
    try {
      results.push(await executeAction(transaction, session, action));
    } catch (error) {
      if (!(error instanceof ConversionError)) throw error;
      notices.add(session.t('chat.notConverted', { currency: error.currency }));
    }
  }
  if (draftUpdate && turn.draftTarget) {
    const outcome = await applyDraftUpdate(transaction, session, turn.draftTarget, draftUpdate);
    if (outcome !== 'updated') notices.add(session.t(`scan.outcomes.${outcome}`));
  }

  return {
    text: [...notices].join('\n') || (await renderReply(transaction.db, session, turn)),
    template: notices.size === 0 && 'messageKey' in reply ? reply : null,
    actions: results,
  };
}
