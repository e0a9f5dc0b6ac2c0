import { CREDIT_COSTS, type ChatResponse } from '@homnay/contracts';
import { addHours } from 'date-fns/addHours';

import { assertConsent } from '../account';
import { assertSufficientCredits, deductCredits, getAccount } from '../credits';
import { withUserLock, type Queryable } from '../database';
import type { Services } from '../services';
import { chatAnswerSchema, type ChatAnswer, type ChatTurn } from './answers';
import { rejectOnAbort } from './deadline';

const REPLY_RETENTION_HOURS = 24;

function getChargeReason({ image, request }: ChatTurn): keyof typeof CREDIT_COSTS {
  if (image) return 'ocr';
  return request.inputMode === 'spoken' ? 'voice' : 'chat';
}

async function findStoredResponse(
  database: Queryable,
  { account, request }: ChatTurn,
  now: Date
): Promise<ChatResponse | null> {
  const reply = await database.chatReply.findUnique({
    where: { userId_requestId: { userId: account.id, requestId: request.requestId } },
  });
  if (!reply) return null;
  const answer = JSON.parse(reply.answerJson) as ChatAnswer;
  return { ...answer, account: await getAccount(database, account.id, now) };
}

/** Commits the answer and its charge together, after rechecking requestId, balance and signal. */
function commitAnswer(
  { database, clock }: Services,
  turn: ChatTurn,
  answer: ChatAnswer
): Promise<ChatResponse> {
  const userId = turn.account.id;
  return withUserLock(database, userId, async transaction => {
    const now = clock.now();
    const storedResponse = await findStoredResponse(transaction, turn, now);
    if (storedResponse) return storedResponse;

    const reason = getChargeReason(turn);
    const charge = { userId, reason, creditCount: CREDIT_COSTS[reason], createdAt: now };
    const account = await deductCredits(transaction, charge);
    await transaction.chatReply.createMany({
      data: {
        userId,
        requestId: turn.request.requestId,
        answerJson: JSON.stringify(answer),
        expiresAt: addHours(now, REPLY_RETENTION_HOURS),
      },
    });
    turn.signal.throwIfAborted();
    return { ...answer, account };
  });
}

export async function completeChatTurn(
  services: Services,
  userId: string,
  input: Omit<ChatTurn, 'account'>
): Promise<ChatResponse> {
  const { database, clock, answerChatTurn } = services;
  // The balance is read before the stored reply. In the other order, a retry could miss the reply
  // and then see the charge for it, and answer 402.
  const turn = { ...input, account: await getAccount(database, userId, clock.now()) };
  assertConsent(turn.account, 'ai');

  const storedResponse = await findStoredResponse(database, turn, clock.now());
  if (storedResponse) return storedResponse;
  assertSufficientCredits(turn.account, CREDIT_COSTS[getChargeReason(turn)]);

  const answer = await rejectOnAbort(turn.signal, () => answerChatTurn(turn));
  return commitAnswer(services, turn, chatAnswerSchema.parse(answer));
}
