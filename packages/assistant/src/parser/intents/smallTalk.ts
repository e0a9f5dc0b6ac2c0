import { listActions, type ClauseContext, type Interpretation } from '../interpretation';
import { hasContent } from '../slots';
import { hasMatch, pattern, removeMatches, type Pattern, type Phrase } from '../text';
import { AFFIRMATION, CONTAINER, REPETITION, SMALL_TALK } from '../vocabulary';

const REPEATED_SERVING = pattern`${REPETITION}|${CONTAINER}`;

/** True when `phrase` says `words` and nothing else but fillers. */
export function consistsOf(phrase: Phrase, words: Pattern): boolean {
  return hasMatch(phrase, words) && !hasContent(removeMatches(phrase, words));
}

export function interpretSmallTalk(message: Phrase): Interpretation | null {
  const [messageKey] = SMALL_TALK.find(([, words]) => consistsOf(message, words)) ?? [];
  // A bare yes or no may answer something that the model said.
  if (messageKey) return { kind: 'reply', messageKey, isCertain: messageKey !== 'nothingLogged' };
  if (!consistsOf(message, AFFIRMATION)) return null;
  return { kind: 'reply', messageKey: 'capabilities', isCertain: false };
}

export function interpretRepetition(
  clause: Phrase,
  { getPreviousTurn, today }: ClauseContext
): Interpretation | null {
  if (!hasMatch(clause, REPETITION) || !consistsOf(clause, REPEATED_SERVING)) return null;
  const [action, otherAction] = listActions(getPreviousTurn());
  if (!action || otherAction) return null;
  if (action.type === 'add_drink') {
    return { kind: 'actions', actions: [{ ...action, loggedAt: null }] };
  }
  return action.type === 'add_transaction'
    ? { kind: 'actions', actions: [{ ...action, date: today }] }
    : null;
}
