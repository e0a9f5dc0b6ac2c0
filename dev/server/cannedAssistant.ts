import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { getDefaultCategoryId, type Action, type ChatRequest } from '@homnay/contracts';
import { getDatePart } from '@homnay/core';
import { ApiError, type AnswerChatTurn, type ChatAnswer } from '@homnay/server';

import type { AssistantMode } from './contracts';

const TIMEOUT_DELAY_MS = 1000;

function buildCannedAnswer({ context }: ChatRequest): ChatAnswer {
  const actions: Action[] = [
    {
      type: 'add_transaction',
      transactionType: 'expense',
      amountMinor: 45_000,
      currency: 'VND',
      date: getDatePart(context.now),
      categoryId: getDefaultCategoryId('expense', 'food'),
      walletId: null,
      paymentMethod: null,
      note: 'Lunch',
    },
    { type: 'add_drink', drinkType: 'water', volumeMl: 250, loggedAt: null },
  ];
  const reply = { text: 'I added your lunch and a glass of water.' };
  return { reply, actions, query: null, draft: null, draftUpdate: null, summary: null };
}

/** Answers according to the mode that `modesByEmail` holds for the user. */
export function createSwitchableAnswerer(
  answerChatTurn: AnswerChatTurn,
  modesByEmail: ReadonlyMap<string, AssistantMode>
): AnswerChatTurn {
  return async turn => {
    switch (modesByEmail.get(turn.account.email) ?? 'off') {
      case 'off':
        return answerChatTurn(turn);
      case 'canned':
        return turn.image ? answerChatTurn(turn) : buildCannedAnswer(turn.request);
      case 'insufficient_credits':
        throw new ApiError('insufficient_credits', 'Simulated empty balance');
      case 'server_error':
        throw new ApiError('internal_error', 'Simulated server error');
      case 'timeout':
        await setTimeout(TIMEOUT_DELAY_MS);
        throw new ApiError('timeout', 'Simulated timeout');
      case 'stall':
        await once(turn.signal, 'abort');
        throw turn.signal.reason;
    }
  };
}
