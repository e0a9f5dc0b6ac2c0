import {
  actionSchema,
  LIMITS,
  toOpenDraft,
  type AssistantOutput,
  type ChatContext,
  type ChatRequest,
  type ScanDraft,
} from '@homnay/contracts';
import { getDatePart } from '@homnay/core';

import { createOutput } from '../output';
import { isTooComplex } from './clauses';
import { createConversation } from './conversation';
import { consistsOf, interpretCaption, interpretCorrection } from './intents';
import {
  listActions,
  listQuestions,
  selectReply,
  type ParserContext,
  type Turn,
} from './interpretation';
import { countUntranslatedWords, normalizeMessage } from './normalization';
import { hasMatch, pattern, type Phrase } from './text';
import { AFFIRMATION, REFUSAL, REMINDER_REQUEST } from './vocabulary';

export interface ParseResult {
  output: AssistantOutput;
  /** False when a model should answer instead, if there is one. */
  isUnderstood: boolean;
}

const actionsSchema = actionSchema.array().max(LIMITS.messageActionCount);

const MAX_UNTRANSLATED_WORD_COUNTS = { note: 1, title: 2 };

const YES_OR_NO = pattern`${AFFIRMATION}|${REFUSAL}`;
const REPHRASE: ParseResult = { output: createOutput('askRephrase'), isUnderstood: false };

function createParserContext(context: ChatContext): ParserContext {
  return { ...context, today: getDatePart(context.now) };
}

function buildResult(turn: Turn): ParseResult {
  const replies = turn.filter(interpretation => interpretation.kind === 'reply');
  const [reply] = replies;
  if (reply && replies.length === turn.length) {
    return {
      output: createOutput(reply.messageKey),
      isUnderstood: replies.every(({ isCertain }) => isCertain),
    };
  }

  const { data: actions } = actionsSchema.safeParse(listActions(turn));
  // A negated clause beside others is understood. Any other leftover stops the whole message.
  if (!actions || replies.some(({ messageKey }) => messageKey !== 'nothingLogged')) return REPHRASE;

  const queries = turn.filter(interpretation => interpretation.kind === 'query');
  return {
    output: {
      reply: selectReply(turn),
      actions,
      query: queries[0]?.query ?? null,
      draftUpdate: null,
      summary: null,
    },
    isUnderstood:
      queries.length < 2 &&
      [...listQuestions(turn), ...queries].every(({ isCertain }) => isCertain),
  };
}

/** A bare yes or no answers the last reply, which may have been about something else. */
function canReferToDraft(message: Phrase, history: ChatRequest['history']): boolean {
  const lastReply = history.findLast(({ role }) => role === 'assistant');
  const lastKey = lastReply?.template?.messageKey;
  const isDraftLast = !lastReply || lastKey === 'imageScanned' || lastKey === 'draftUpdated';
  return isDraftLast || !consistsOf(message, YES_OR_NO);
}

/** An untranslated word may be a negation or a date, so only a short note or title may have any. */
function hasUntranslatedGrammar(message: Phrase, { text, context }: ChatRequest): boolean {
  const maxCount = hasMatch(message, REMINDER_REQUEST)
    ? MAX_UNTRANSLATED_WORD_COUNTS.title
    : MAX_UNTRANSLATED_WORD_COUNTS.note;
  return countUntranslatedWords(text, context.language) > maxCount;
}

export function parseMessage(request: ChatRequest): ParseResult {
  const context = createParserContext(request.context);
  const message = normalizeMessage(request.text, context.language);
  if (isTooComplex(message)) return REPHRASE;

  const conversation = createConversation(request.history, context);

  const answer = conversation.interpretAnswer(message);
  if (answer) return buildResult(answer);

  const draftUpdate =
    context.openDraft && canReferToDraft(message, request.history)
      ? interpretCorrection(message, context.openDraft, context)
      : null;
  if (draftUpdate) {
    return { output: createOutput('draftUpdated', { draftUpdate }), isUnderstood: true };
  }

  return hasUntranslatedGrammar(message, request)
    ? REPHRASE
    : buildResult(conversation.interpretMessage(message));
}

export function parseCaption({ text, context }: ChatRequest, draft: ScanDraft): AssistantOutput {
  const edits =
    draft.kind === 'text' || text === ''
      ? {}
      : interpretCaption(
          normalizeMessage(text, context.language),
          toOpenDraft(draft),
          createParserContext(context)
        );
  const draftUpdate = Object.keys(edits).length > 0 ? { edits, command: null } : null;
  return createOutput('imageScanned', { draftUpdate });
}
