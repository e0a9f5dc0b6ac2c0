import {
  hasDrinkingVerb,
  interpretDrink,
  interpretEvent,
  interpretImpliedEvent,
  interpretMemory,
  interpretQuery,
  interpretQueryFollowUp,
  interpretReminder,
  interpretRepetition,
  interpretTransaction,
  isTerseQuery,
  outlinePurchase,
} from './intents';
import type { ClauseContext, Interpretation } from './interpretation';
import { extractPrice, extractTiming, extractVolumeMl, hasMarkedPrice } from './slots';
import { findMatches, hasMatch, pattern, slicePhrase, type Pattern, type Phrase } from './text';
import {
  BOOKING_REQUEST,
  DRINK,
  DRINK_VERB,
  EDIT_REQUEST,
  EVENT_REQUEST,
  FOREIGN_COMMAND,
  FOREIGN_TOPIC,
  GENERAL_STATEMENT,
  HYPOTHESIS,
  INTENTION,
  MEMORY_REQUEST,
  MILESTONE,
  NEGATION,
  POLITE_REQUEST,
  QUESTION,
  REMINDER_REQUEST,
  THIRD_PARTY_ACTION,
} from './vocabulary';

export const NOTHING_LOGGED: Interpretation = {
  kind: 'reply',
  messageKey: 'nothingLogged',
  isCertain: false,
};
const NOT_UNDERSTOOD: Interpretation = {
  kind: 'reply',
  messageKey: 'capabilities',
  isCertain: false,
};

const NON_FACTUAL = pattern`${NEGATION}|${HYPOTHESIS}|${GENERAL_STATEMENT}|${THIRD_PARTY_ACTION}`;
const DECLINED = pattern`(?:dont|do not|never|no need (?:to|for)|stop|đừng|không cần|khỏi|không phải) (?:\w+ ){0,3}$`;
const DRINK_ENTRY = pattern`${DRINK_VERB}|${DRINK} \+`;
const CALENDAR_MENTION = pattern`calendar|schedule|lịch|sự kiện`;

export function isQuestion(clause: Phrase): boolean {
  return (
    (hasMatch(clause, QUESTION) || /\?\W{0,4}$/.test(clause.text)) &&
    !hasMatch(clause, POLITE_REQUEST)
  );
}

/** The subject of a request may hold any words, so only a negation before the request counts. */
function hasRequest(clause: Phrase, request: Pattern): boolean {
  const [match] = findMatches(clause, request);
  return match !== undefined && !hasMatch(slicePhrase(clause, 0, match.index), DECLINED);
}

/** Reads a clause with an explicit intent: a question, or a request that names a record type. */
function interpretRequest(clause: Phrase, context: ClauseContext): Interpretation | null {
  if (hasMatch(clause, EDIT_REQUEST)) {
    return { kind: 'reply', messageKey: 'cannotEdit', isCertain: true };
  }
  if (isQuestion(clause) || isTerseQuery(clause, context)) {
    return interpretQuery(clause, context) ?? NOT_UNDERSTOOD;
  }
  if (hasRequest(clause, REMINDER_REQUEST)) return interpretReminder(clause, context);

  // `add birthday gift $30` is an expense, and `add our wedding to memories` a memory.
  const isMemory = hasRequest(clause, MEMORY_REQUEST);
  const isEvent =
    hasRequest(clause, EVENT_REQUEST) &&
    (hasMatch(clause, CALENDAR_MENTION) || !(isMemory || hasMarkedPrice(clause)));
  if (isEvent) return interpretEvent(clause, context);
  return isMemory ? interpretMemory(clause, context) : interpretRepetition(clause, context);
}

/** A drink with a price is a purchase. It is also a drink with a volume and a verb of drinking. */
function interpretPricedReport(clause: Phrase, context: ClauseContext): (Interpretation | null)[] {
  const { value: price, rest } = extractPrice(clause, context.baseCurrency);
  const hasVolume = extractVolumeMl(clause).value !== null;
  const isBareVolume =
    !hasVolume && /^\d{3,4}$/.test(price?.match.literal ?? '') && !hasMarkedPrice(clause);
  if (isBareVolume && hasMatch(clause, DRINK_ENTRY)) return [interpretDrink(clause, context)];

  const drink = hasVolume && hasDrinkingVerb(clause) ? interpretDrink(rest, context) : null;
  const transaction = interpretTransaction(clause, context);
  return drink ? [drink, transaction] : [transaction];
}

/** Reads a clause that tells what happened or will happen. */
function interpretReport(clause: Phrase, context: ClauseContext): (Interpretation | null)[] {
  if (hasMatch(clause, NON_FACTUAL)) return [NOTHING_LOGGED];

  const { timing, rest } = extractTiming(clause, context);
  const { hasPrice, hasVerb } = outlinePurchase(rest, context);
  const isForeign =
    (hasMatch(clause, FOREIGN_COMMAND) && !hasMatch(clause, BOOKING_REQUEST)) ||
    (hasMatch(clause, FOREIGN_TOPIC) && !hasVerb);
  if (isForeign) return [null];

  // With a time of day, a bare number is a room or an address, and not a price.
  const hasDayAndTime = timing.times !== null && timing.days !== null;
  const canBeEvent = hasDayAndTime || !(hasPrice || hasVerb || hasDrinkingVerb(clause));
  const event = canBeEvent ? interpretImpliedEvent(clause, context) : null;
  if (event) return [event];
  if (hasMatch(clause, INTENTION)) return [NOTHING_LOGGED];
  if (hasPrice) return interpretPricedReport(clause, context);
  if (hasMatch(clause, MILESTONE) && timing.days) return [interpretMemory(clause, context)];

  const drink = hasVerb && !hasDrinkingVerb(clause) ? null : interpretDrink(clause, context);
  return [drink ?? interpretTransaction(clause, context)];
}

export function interpretClause(clause: Phrase, context: ClauseContext): Interpretation[] {
  const request = interpretQueryFollowUp(clause, context) ?? interpretRequest(clause, context);
  return request
    ? [request]
    : interpretReport(clause, context).map(report => report ?? NOT_UNDERSTOOD);
}
