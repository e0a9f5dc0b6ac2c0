import { QUESTION_KEYS, type Action, type ChatRequest } from '@homnay/contracts';

import { splitClauses } from './clauses';
import { consistsOf, interpretSmallTalk } from './intents';
import {
  listActions,
  listQuestions,
  selectReply,
  type ClauseContext,
  type Interpretation,
  type ParserContext,
  type Turn,
} from './interpretation';
import { NOTHING_LOGGED, interpretClause, isQuestion } from './interpretClause';
import { normalizeMessage } from './normalization';
import { hasMatch, pattern, removeMatches, type Phrase } from './text';
import {
  AFFIRMATION,
  CONTRAST,
  HYPOTHESIS,
  INTENTION,
  NEGATION,
  PAST_EVENT,
  REPORT_START,
} from './vocabulary';

export interface Conversation {
  /** Returns null when `message` does not answer a pending question of the parser. */
  interpretAnswer(message: Phrase): Turn | null;
  interpretMessage(message: Phrase): Turn;
}

type History = ChatRequest['history'];

/** Bounds the cost of a request, whose history may hold 20 messages of full length. */
const MAX_REPLAYED_LENGTH = 1000;

const NON_FACTUAL_SCOPE = pattern`${HYPOTHESIS}|${INTENTION}|${NEGATION}`;
/** Ends the scope of a negation or a plan in an earlier clause. */
const FACT = pattern`${CONTRAST}|${PAST_EVENT}`;
/** Makes an answer look like a question, as in `how about 9am?`. */
const SUGGESTION = pattern`^(?:how|what) about|(?<=^(?:how|what) about .{1,80})\?`;
const OWN_VERB = pattern`${REPORT_START}(?:ăn|uống|mua|đi)`;

function isLogEntry({ type }: Action): boolean {
  return type === 'add_transaction' || type === 'add_drink';
}

/** In `if I buy shoes for 500k and a hat for 100k`, the scope of `if` includes the second clause. */
function isInScope(clause: Phrase, nonFactualClause: Phrase): boolean {
  const endsNegation = hasMatch(nonFactualClause, NEGATION) && hasMatch(clause, OWN_VERB);
  return (
    !endsNegation && !hasMatch(clause, hasMatch(nonFactualClause, HYPOTHESIS) ? CONTRAST : FACT)
  );
}

function interpretClauses(message: Phrase, context: Omit<ClauseContext, 'earlierActions'>): Turn {
  const turn: Interpretation[] = [];
  let nonFactualClause: Phrase | null = null;

  for (const clause of splitClauses(message, context)) {
    const interpretations = interpretClause(clause, {
      ...context,
      earlierActions: listActions(turn),
    });
    const actions = listActions(interpretations);
    if (nonFactualClause && actions.some(isLogEntry) && isInScope(clause, nonFactualClause)) {
      turn.push(NOTHING_LOGGED);
    } else {
      turn.push(...interpretations);
      nonFactualClause =
        actions.length === 0 && hasMatch(clause, NON_FACTUAL_SCOPE) ? clause : null;
    }
  }
  return turn;
}

function continueTurn(message: Phrase, previousTurn: Turn): Turn | null {
  const [question, ...laterQuestions] = listQuestions(previousTurn);
  if (!question) return null;
  const isAffirmation = consistsOf(message, AFFIRMATION);
  const isConfirmation = isAffirmation && question.reply.messageKey === 'askAmountConfirmation';
  const statement = removeMatches(message, SUGGESTION);
  const canAnswer = isConfirmation || !(isQuestion(statement) || interpretSmallTalk(message));
  // A yes to `How much?` gets the question again.
  const answer =
    (canAnswer ? question.readAnswer(statement) : null) ?? (isAffirmation ? question : null);
  return answer && [answer, ...laterQuestions];
}

/**
 * The server keeps no conversation, so the previous turn is rebuilt by parsing its message again.
 * It counts only if the recorded reply shows that the parser, and not a model, answered that way.
 */
function replayLastTurn(history: History, context: ParserContext): Turn {
  const [request, reply] = history.slice(-2);
  if (request?.role !== 'user' || !reply?.template || request.text.length > MAX_REPLAYED_LENGTH) {
    return [];
  }

  const conversation = createConversation(history.slice(0, -2), context);
  const message = normalizeMessage(request.text, context.language);
  const turn = conversation.interpretAnswer(message) ?? conversation.interpretMessage(message);
  return selectReply(turn).messageKey === reply.template.messageKey ? turn : [];
}

export function createConversation(history: History, context: ParserContext): Conversation {
  const lastKey = history.at(-1)?.template?.messageKey;
  const hasPendingQuestion = QUESTION_KEYS.some(key => key === lastKey);
  // Most messages stand alone, so the history is parsed only when one refers to it.
  let previousTurn: Turn | undefined;
  const getPreviousTurn = (): Turn => (previousTurn ??= replayLastTurn(history, context));

  return {
    interpretAnswer: message =>
      hasPendingQuestion ? continueTurn(message, getPreviousTurn()) : null,
    interpretMessage(message) {
      const smallTalk = interpretSmallTalk(message);

      return smallTalk ? [smallTalk] : interpretClauses(message, { ...context, getPreviousTurn });
    },
  };
}
