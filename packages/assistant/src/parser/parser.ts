import {
  QUESTION_KEYS,
  actionSchema,
  type AssistantOutput,
  type ChatContext,
  type ChatRequest,
  type OpenDraft,
  type ScanDraft,
} from '@homnay/contracts';
import { getDatePart } from '@homnay/core';

import { MAX_ACTION_COUNT, createOutput } from '../output';
import {
  interpretAnswer,
  interpretTurn,
  listActions,
  listQuestions,
  replayHistory,
  type Turn,
} from './conversation';
import { consistsOf, interpretCaption, interpretCorrection } from './intents';
import type { ParserContext } from './interpretation';
import { normalizeMessage } from './normalization';
import { pattern } from './text';
import { AFFIRMATION, REFUSAL } from './vocabulary';

export interface ParseResult {
  output: AssistantOutput;
  /** False when a model should answer instead, if there is one. */
  isUnderstood: boolean;
}

const actionsSchema = actionSchema.array().max(MAX_ACTION_COUNT);

const YES_OR_NO = pattern`${AFFIRMATION}|${REFUSAL}`;
const REPHRASE: ParseResult = { output: createOutput('askRephrase'), isUnderstood: false };

function createParserContext(context: ChatContext): ParserContext {
  return { ...context, today: getDatePart(context.now) };
}

function endsWithQuestion(history: ChatRequest['history']): boolean {
  const { role, text = '', template } = history.at(-1) ?? {};
  if (role !== 'assistant' || template?.messageKey === 'askRephrase') return false;
  return template ? QUESTION_KEYS.some(key => key === template.messageKey) : text.includes('?');
}

function buildResult(turn: Turn): ParseResult {
  const { data: actions } = actionsSchema.safeParse(listActions(turn));
  const [question] = listQuestions(turn);
  const queries = turn.filter(interpretation => interpretation.kind === 'query');
  const replies = turn.filter(interpretation => interpretation.kind === 'reply');
  const [reply] = replies;
  if (!actions) return REPHRASE;
  if (reply && replies.length === turn.length) {
    return {
      output: createOutput(reply.messageKey),
      isUnderstood: replies.every(each => each.isCertain),
    };
  }
  // A negated clause beside others is understood. Any other leftover stops the whole message.
  if (replies.some(({ messageKey }) => messageKey !== 'nothingLogged')) return REPHRASE;

  const isUnderstood =
    queries.length < 2 && [...listQuestions(turn), ...queries].every(each => each.isCertain);
  const query = queries[0]?.query ?? null;
  const output = createOutput(actions.length > 0 ? 'actionsDone' : 'queryAnswered', {
    actions,
    query,
  });
  return { output: question ? { ...output, reply: question.reply } : output, isUnderstood };
}

export function parseMessage(request: ChatRequest): ParseResult {
  const context = createParserContext(request.context);
  const message = normalizeMessage(request.text);
  const previousTurn = replayHistory(request.history, context);

  const answer = interpretAnswer(message, previousTurn);
  if (answer) return buildResult(answer);

  const answersQuestion = endsWithQuestion(request.history) && consistsOf(message, YES_OR_NO);
  const draftUpdate =
    context.openDraft && !answersQuestion
      ? interpretCorrection(message, context.openDraft, context)
      : null;
  if (draftUpdate)
    return { output: createOutput('draftUpdated', { draftUpdate }), isUnderstood: true };

  return buildResult(interpretTurn(message, previousTurn, context));
}

function toOpenDraft(draft: Exclude<ScanDraft, { kind: 'text' }>): OpenDraft {
  if (draft.kind === 'event') return { kind: 'event' };
  return {
    kind: 'transaction',
    transactionType: draft.transactionType.value,
    currency: draft.currency.value,
  };
}

export function parseCaption({ text, context }: ChatRequest, draft: ScanDraft): AssistantOutput {
  const edits =
    draft.kind === 'text' || text === ''
      ? {}
      : interpretCaption(normalizeMessage(text), toOpenDraft(draft), createParserContext(context));
  const draftUpdate = Object.keys(edits).length > 0 ? { edits, command: null } : null;
  return createOutput('imageScanned', { draftUpdate });
}
