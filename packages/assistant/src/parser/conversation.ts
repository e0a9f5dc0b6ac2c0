import type { Action, ChatRequest } from '@homnay/contracts';

import { splitClauses } from './clauses';
import { consistsOf, interpretSmallTalk } from './intents';
import type { Interpretation, ParserContext, Question } from './interpretation';
import { NOTHING_LOGGED, interpretClause, isQuestion } from './interpretClause';
import { normalizeMessage } from './normalization';
import { hasMatch, pattern, type Phrase } from './text';
import {
  AFFIRMATION,
  CONTRAST,
  HYPOTHESIS,
  INTENTION,
  NEGATION,
  PAST_EVENT,
  REPORT_START,
} from './vocabulary';

/** What one message of the user means. */
export type Turn = readonly Interpretation[];

/** Bounds the cost of a request, whose history may hold 20 messages of full length. */
const MAX_REPLAYED_LENGTH = 1000;

const UNREAL_SCOPE = pattern`${HYPOTHESIS}|${INTENTION}|${NEGATION}`;
/** Ends the reach of a negation or a plan in an earlier clause. */
const FACT = pattern`${CONTRAST}|${PAST_EVENT}`;
const OWN_VERB = pattern`${REPORT_START}(?:ăn|uống|mua|đi)`;

export function listActions(turn: Turn): Action[] {
  return turn.flatMap(interpretation =>
    interpretation.kind === 'actions' ? interpretation.actions : []
  );
}

export function listQuestions(turn: Turn): Question[] {
  return turn.filter(interpretation => interpretation.kind === 'question');
}

function isLogEntry({ type }: Action): boolean {
  return type === 'add_transaction' || type === 'add_drink';
}

/** In `if I buy shoes for 500k and a hat for 100k`, the hat is as unreal as the shoes. */
function isInScope(clause: Phrase, unrealClause: Phrase): boolean {
  const endsNegation = hasMatch(unrealClause, NEGATION) && hasMatch(clause, OWN_VERB);
  return !endsNegation && !hasMatch(clause, hasMatch(unrealClause, HYPOTHESIS) ? CONTRAST : FACT);
}

function interpretClauses(message: Phrase, previousTurn: Turn, context: ParserContext): Turn {
  const previousActions = listActions(previousTurn);
  const turn: Interpretation[] = [];
  let unrealClause: Phrase | null = null;

  for (const clause of splitClauses(message, context)) {
    const interpretations = interpretClause(clause, {
      ...context,
      previousActions,
      earlierActions: listActions(turn),
    });
    const actions = listActions(interpretations);
    if (unrealClause && actions.some(isLogEntry) && isInScope(clause, unrealClause)) {
      turn.push(NOTHING_LOGGED);
    } else {
      turn.push(...interpretations);
      unrealClause = actions.length === 0 && hasMatch(clause, UNREAL_SCOPE) ? clause : null;
    }
  }
  return turn;
}

export function interpretTurn(message: Phrase, previousTurn: Turn, context: ParserContext): Turn {
  const smallTalk = interpretSmallTalk(message);
  return smallTalk ? [smallTalk] : interpretClauses(message, previousTurn, context);
}

/** Returns null when `message` does not answer the question that `previousTurn` ended with. */
export function interpretAnswer(message: Phrase, previousTurn: Turn): Turn | null {
  const [question, ...laterQuestions] = listQuestions(previousTurn);
  if (!question) return null;
  const isAffirmation = consistsOf(message, AFFIRMATION);
  const isConfirmation = isAffirmation && question.reply.messageKey === 'askAmountConfirmation';
  const canAnswer = isConfirmation || !(isQuestion(message) || interpretSmallTalk(message));
  const answer =
    (canAnswer ? question.readAnswer(message) : null) ?? (isAffirmation ? question : null);
  return answer && [answer, ...laterQuestions];
}

/**
 * The server keeps no conversation, so the pending question is rebuilt by reading `history` again.
 * A turn counts only if the recorded reply shows that the parser answered it in the same way.
 */
export function replayHistory(history: ChatRequest['history'], context: ParserContext): Turn {
  let turn: Turn = [];
  for (const [index, { role, text }] of history.entries()) {
    if (role !== 'user') continue;
    const recordedKey = history[index + 1]?.template?.messageKey;
    if (!recordedKey || text.length > MAX_REPLAYED_LENGTH) {
      turn = [];
      continue;
    }
    const message = normalizeMessage(text);
    turn = interpretAnswer(message, turn) ?? interpretTurn(message, turn, context);
    if ((listQuestions(turn)[0]?.reply.messageKey ?? 'actionsDone') !== recordedKey) turn = [];
  }
  return turn;
}
