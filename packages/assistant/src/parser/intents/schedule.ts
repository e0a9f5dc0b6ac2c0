import { LIMITS, type Action } from '@homnay/contracts';
import { addLocalMinutes, getDatePart } from '@homnay/core';

import { omitNulls } from '../../output';
import { createQuestion, type ClauseContext, type Interpretation } from '../interpretation';
import {
  countWords,
  describePhrase,
  extractTiming,
  formatDescription,
  hasDayOrTime,
  hasMarkedPrice,
  resolveOccurrences,
  type Occurrence,
  type Timing,
} from '../slots';
import { findMatches, hasMatch, pattern, removeMatches, slicePhrase, type Phrase } from '../text';
import {
  ADDITION_REQUEST,
  ALARM,
  CALENDAR_WORD,
  DEFAULT_TITLES,
  EVENT_NOUN,
  NEGATOR,
  OBJECT_COMMAND,
  PAST_EVENT,
  REMINDER_REQUEST,
  REMINDER_WORD,
  SCHEDULING_PREFIX,
  UNSUPPORTED_REPEAT,
} from '../vocabulary';

type EntryKind = keyof typeof DEFAULT_TITLES;

interface ScheduleSlots {
  kind: EntryKind;
  title: string;
  timing: Timing;
}

/** Tells that `wake me at 6` is in the morning. */
const USUAL_ALARM_TIME = '09:00';
/** Without a request to schedule it, a longer sentence is not taken for an event. */
const MAX_IMPLIED_TITLE_WORD_COUNT = 10;
/** Words beside the time that an answer may have, as in `5pm works`. */
const MAX_ANSWER_EXTRA_WORD_COUNT = 2;

const NOT_A_PLAN = pattern`${PAST_EVENT}|${NEGATOR}|${OBJECT_COMMAND}`;

/** In `at 3pm remind me of the call at 5pm`, the time before the request is the due time. */
function extractEntryTiming(
  clause: Phrase,
  context: ClauseContext
): { timing: Timing; rest: Phrase } {
  const whole = extractTiming(clause, context);
  const requestIndex = findMatches(clause, REMINDER_WORD)[0]?.index;
  if (!requestIndex) return whole;

  const subject = slicePhrase(clause, requestIndex);
  const { times, days } = extractTiming(slicePhrase(clause, 0, requestIndex), context).timing;
  const { timing: subjectTiming } = extractTiming(subject, context);
  const isStatedTwice = ((times && subjectTiming.times) ?? (days && subjectTiming.days)) !== null;
  return isStatedTwice
    ? { timing: { ...whole.timing, ...omitNulls({ times, days }) }, rest: subject }
    : whole;
}

function extractSlots(clause: Phrase, kind: EntryKind, context: ClauseContext): ScheduleSlots {
  const { timing, rest } = extractEntryTiming(clause, context);
  const requestWords = [
    SCHEDULING_PREFIX,
    ...(kind === 'event' ? [] : [REMINDER_WORD]),
    CALENDAR_WORD,
  ];
  return { kind, title: describePhrase(requestWords.reduce(removeMatches, rest)), timing };
}

/** Fills in what the clause leaves out, from its kind and from the entry before it. */
function applyDefaults({ kind, timing }: ScheduleSlots, { earlierActions }: ClauseContext): Timing {
  const { times, dayPeriod, days, repeat } = timing;
  const earlierStart = earlierActions.findLast(action => 'start' in action)?.start;
  // A reminder for `tonight` needs a due time, while an event can last all day.
  const ringsInPeriod = kind !== 'event' && dayPeriod !== null && (days ?? repeat) !== null;
  return {
    ...timing,
    times:
      times ?? (ringsInPeriod && timing.isDayPeriodStated ? { start: [dayPeriod], end: [] } : null),
    dayPeriod: dayPeriod ?? (kind === 'alarm' ? USUAL_ALARM_TIME : null),
    days: days ?? (times && earlierStart && !repeat ? [() => getDatePart(earlierStart)] : null),
  };
}

function buildAction(slots: ScheduleSlots, occurrence: Occurrence, context: ClauseContext): Action {
  const { kind, timing } = slots;
  const title =
    formatDescription(slots.title, LIMITS.titleLength) || DEFAULT_TITLES[kind][context.language];
  const repeat = timing.repeat ?? 'none';
  if (kind === 'event') return { type: 'add_event', title, ...occurrence, repeat };

  const { start, allDay } = occurrence;
  const leadMin = allDay ? 0 : (timing.leadMin ?? 0);
  return { type: 'set_reminder', title, start: addLocalMinutes(start, -leadMin), allDay, repeat };
}

function readAnswer(
  pending: ScheduleSlots,
  answer: Phrase,
  context: ClauseContext
): Interpretation | null {
  const { title, timing } = extractSlots(answer, pending.kind, context);
  const hasOwnSubject =
    countWords(title) > MAX_ANSWER_EXTRA_WORD_COUNT || hasMatch(answer, EVENT_NOUN);
  const isNewRequest =
    hasMarkedPrice(answer) ||
    (title !== '' && (hasMatch(answer, PAST_EVENT) || hasMatch(answer, REMINDER_REQUEST))) ||
    (hasOwnSubject && countWords(pending.title) > 1);
  // An untitled entry takes its title from an answer without a time, and asks again.
  const addsTitle = pending.title === '' && title !== '' && !/\d/.test(title);
  if (isNewRequest || !(hasDayOrTime(timing) || addsTitle)) return null;

  const mergedSlots = {
    kind: pending.kind,
    title: hasOwnSubject || pending.title === '' ? title : pending.title,
    timing: { ...pending.timing, ...omitNulls(timing) },
  };
  return completeEntry(mergedSlots, context);
}

function completeEntry(slots: ScheduleSlots, context: ClauseContext): Interpretation {
  const timing = applyDefaults(slots, context);
  const otherTimings = (timing.times?.otherStarts ?? []).map(start => ({
    ...timing,
    times: { start, end: [] },
  }));
  const occurrences = [timing, ...otherTimings].flatMap(each => resolveOccurrences(each, context));
  return occurrences.length > 0
    ? {
        kind: 'actions',
        actions: occurrences.map(occurrence => buildAction(slots, occurrence, context)),
      }
    : createQuestion('askDateTime', answer => readAnswer(slots, answer, context));
}

function interpretRequest(clause: Phrase, kind: EntryKind, context: ClauseContext): Interpretation {
  if (hasMatch(clause, UNSUPPORTED_REPEAT)) {
    return { kind: 'reply', messageKey: 'askRephrase', isCertain: false };
  }
  return completeEntry(extractSlots(clause, kind, context), context);
}

export function interpretReminder(clause: Phrase, context: ClauseContext): Interpretation {
  return interpretRequest(clause, hasMatch(clause, ALARM) ? 'alarm' : 'reminder', context);
}

export function interpretEvent(clause: Phrase, context: ClauseContext): Interpretation {
  return interpretRequest(clause, 'event', context);
}

/** Reads a clause such as `dentist tomorrow 3pm`, which names no calendar. */
export function interpretImpliedEvent(
  clause: Phrase,
  context: ClauseContext
): Interpretation | null {
  const isRequested = hasMatch(clause, ADDITION_REQUEST);
  if ((hasMatch(clause, NOT_A_PLAN) && !isRequested) || hasMarkedPrice(clause)) return null;

  const { title, timing } = extractSlots(clause, 'event', context);
  const [occurrence] = resolveOccurrences(timing, context);
  const wordCount = countWords(title);
  if (!occurrence || wordCount === 0 || wordCount > MAX_IMPLIED_TITLE_WORD_COUNT) return null;

  const isUpcoming = !occurrence.allDay || getDatePart(occurrence.start) > context.today;
  const hasDayAndTime = !occurrence.allDay && (timing.days ?? timing.repeat) !== null;
  const isEvent = isUpcoming && (isRequested || hasDayAndTime || hasMatch(clause, EVENT_NOUN));
  return isEvent ? interpretEvent(clause, context) : null;
}
