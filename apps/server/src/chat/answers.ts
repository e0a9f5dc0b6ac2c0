import { ModelError, type Assistant } from '@homnay/assistant';
import {
  chatResponseSchema,
  type Account,
  type ChatRequest,
  type ChatResponse,
} from '@homnay/contracts';
import { getDatePart } from '@homnay/core';

import { ApiError } from '../errors';
import type { ScanImage } from './imageScanner';

export const chatAnswerSchema = chatResponseSchema.omit({ account: true });
export type ChatAnswer = Omit<ChatResponse, 'account'>;

export interface ChatTurn {
  account: Account;
  request: ChatRequest;
  image: Uint8Array | null;
  /** Aborts at the deadline, or when the client disconnects. */
  signal: AbortSignal;
}

/** Computes an answer, and neither stores nor charges it. */
export type AnswerChatTurn = (turn: ChatTurn) => Promise<ChatAnswer>;

export function createChatAnswerer(assistant: Assistant, scanImage: ScanImage): AnswerChatTurn {
  async function answerText({ request, signal }: ChatTurn): Promise<ChatAnswer> {
    try {
      return { ...(await assistant.answerMessage(request, { signal })), draft: null };
    } catch (error) {
      if (!(error instanceof ModelError)) throw error;
      throw new ApiError('upstream_failed', 'The model request failed', { cause: error });
    }
  }

  async function answerImage(
    { account, request, signal }: ChatTurn,
    image: Uint8Array
  ): Promise<ChatAnswer> {
    const { baseCurrency, region, now } = request.context;
    const draft = await scanImage(
      image,
      { baseCurrency, region, today: getDatePart(now) },
      { signal, hasPriority: account.plan !== 'free' }
    );
    if (draft.rows.length === 0) {
      const { defects } = draft;
      throw new ApiError('image_without_text', 'The image has no readable text', { defects });
    }
    return { ...assistant.interpretCaption(request, draft), draft };
  }

  return turn => (turn.image ? answerImage(turn, turn.image) : answerText(turn));
}
