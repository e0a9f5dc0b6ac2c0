import { LIMITS } from '@homnay/contracts';
import { getMatchSpan, type TextSpan } from '@homnay/core';

import { hasDrinkingVerb, outlinePurchase, type Purchase } from './intents';
import type { ParserContext } from './interpretation';
import { splitList } from './lists';
import { extractTiming, extractVolumeMl, hasDayOrTime } from './slots';
import { findMatches, hasMatch, pattern, splitPhrase, type Phrase } from './text';
import {
  ARITHMETIC_WORD,
  CLAUSE_SEPARATOR,
  CONTAINER,
  DRINK,
  EVENT_NOUN,
  EVENT_REQUEST,
  MEMORY_REQUEST,
  MIXER,
  NEGATION,
  PAST_EVENT,
  QUESTION,
  REMINDER_REQUEST,
} from './vocabulary';

/** What a span of text contains, which decides whether it can be a clause of its own. */
interface Outline extends Purchase {
  hasRequest: boolean;
  hasQuestion: boolean;
  hasNegation: boolean;
  hasDrink: boolean;
  hasDrinkName: boolean;
  hasServing: boolean;
  hasVolume: boolean;
  hasEventNoun: boolean;
  isPast: boolean;
  hasTime: boolean;
  hasDayOrTime: boolean;
}

const MAX_PART_COUNT = 2 * LIMITS.messageActionCount;

const NUMBER = pattern`\d\w*(?:[.,]\d+){0,3}`;
const REQUEST = pattern`${REMINDER_REQUEST}|${EVENT_REQUEST}|${MEMORY_REQUEST}`;
const SERVING = pattern`(?:an?|\d|${CONTAINER}) (?:\w+ ){0,2}${DRINK}|^(?!${MIXER})${DRINK}$`;

function outlinePhrase(phrase: Phrase, context: ParserContext): Outline {
  const { timing, rest } = extractTiming(phrase, context);
  const hasVolume = extractVolumeMl(phrase).value !== null;
  const purchase = outlinePurchase(rest, context);
  return {
    ...purchase,
    hasRequest: hasMatch(phrase, REQUEST),
    hasQuestion: hasMatch(phrase, QUESTION),
    hasNegation: hasMatch(phrase, NEGATION),
    hasDrink: hasDrinkingVerb(phrase) || (hasVolume && !purchase.hasVerb),
    hasDrinkName: hasMatch(phrase, DRINK),
    hasServing: hasMatch(phrase, SERVING),
    hasVolume,
    hasEventNoun: hasMatch(phrase, EVENT_NOUN),
    isPast: hasMatch(phrase, PAST_EVENT),
    hasTime: (timing.times ?? timing.delayMin) !== null,
    hasDayOrTime: hasDayOrTime(timing),
  };
}

function mergeOutlines(first: Outline, second: Outline): Outline {
  return { ...first, ...Object.fromEntries(Object.entries(second).filter(([, isSet]) => isSet)) };
}

function isBareWords(outline: Outline): boolean {
  const { hasNote, hasPrice, hasDrink, hasTime, hasRequest, hasQuestion, hasNegation } = outline;
  return hasNote && !(hasPrice || hasDrink || hasTime || hasRequest || hasQuestion || hasNegation);
}

/** Decides whether the text after a separator starts a new clause, or continues `current`. */
function startsClause(current: Outline, next: Outline, isAfterPunctuation: boolean): boolean {
  const isReport = (next.hasPrice && next.hasNote) || next.hasDrink;
  if (current.hasRequest) {
    if (next.hasRequest) return current.hasDayOrTime && next.hasDayOrTime;
    // `and bread for $5` continues `remind me to buy milk`.
    const isSeparate = isAfterPunctuation ? current.hasDayOrTime || next.isPast : next.isPast;
    return (
      (isReport && isSeparate) ||
      (current.hasTime && next.hasTime && next.hasNote) ||
      (next.hasQuestion && isAfterPunctuation)
    );
  }
  const startsTopic =
    next.hasRequest || next.hasQuestion || (next.hasDayOrTime && next.hasEventNoun && !next.isPast);
  if (current.hasPrice || current.hasQuestion || current.hasNegation) {
    return isReport || startsTopic;
  }
  if (current.hasDrink) {
    // `had a coffee and a bagel for $8` is one purchase, and `drank tea, 200ml` one drink.
    if (next.hasPrice && !next.hasRequest) {
      return next.hasNote && (current.hasVolume || next.isPast || isAfterPunctuation);
    }
    return (
      startsTopic || next.hasServing || (next.hasDrink && (current.hasVolume || next.hasDrinkName))
    );
  }
  const isEvent = current.hasDayOrTime && current.hasEventNoun && !current.isPast;
  return isEvent && ((current.hasTime && isReport) || (startsTopic && next.hasDayOrTime));
}

/** Splits at the separators between clauses, and not at those inside one. */
function splitAtSeparators(message: Phrase, context: ParserContext): Phrase[] {
  const separators = findMatches(message, CLAUSE_SEPARATOR);
  if (separators.length === 0) return [message];

  const spans = separators.map(getMatchSpan);
  const boundaries: TextSpan[] = [];
  let current: Outline | undefined;
  // In `taxi 50k, coffee and cake 80k`, the second clause is only recognized after its start.
  let openPunctuation: TextSpan | undefined;

  for (const [index, fragment] of splitPhrase(message, spans).entries()) {
    const next = outlinePhrase(fragment, context);
    const separator = spans[index - 1];
    const isPunctuation = /^[^ ]/.test(separators[index - 1]?.[0] ?? '');
    const boundary = isPunctuation ? separator : (openPunctuation ?? separator);
    if (
      current &&
      boundary &&
      startsClause(current, next, isPunctuation || openPunctuation !== undefined)
    ) {
      boundaries.push(boundary);
      current = next;
      openPunctuation = undefined;
    } else {
      current = current ? mergeOutlines(current, next) : next;
      openPunctuation =
        isBareWords(next) && (isPunctuation || openPunctuation) ? boundary : undefined;
    }
  }
  return splitPhrase(message, boundaries);
}

/** True for a message with more parts than the most actions of one reply could need. */
export function isTooComplex(message: Phrase): boolean {
  return [CLAUSE_SEPARATOR, NUMBER].some(
    part => findMatches(message, part).length > MAX_PART_COUNT
  );
}

export function splitClauses(message: Phrase, context: ParserContext): Phrase[] {
  // Amounts that depend on each other stay together, and so end in a question.
  if (hasMatch(message, ARITHMETIC_WORD)) return [message];
  return splitAtSeparators(message, context).flatMap(clause =>
    hasMatch(clause, REQUEST) || hasMatch(clause, QUESTION) ? clause : splitList(clause, context)
  );
}
