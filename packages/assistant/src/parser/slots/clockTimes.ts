import type { TimeOfDay } from '@homnay/contracts';
import { findTimes, type TimeMatch } from '@homnay/core';

import {
  hasMatch,
  pattern,
  removeSpans,
  rewritePhrase,
  slicePhrase,
  splitPhrase,
  type Extraction,
  type Groups,
  type Phrase,
  type Rule,
} from '../text';
import { ENGLISH_DAY_PERIOD, QUANTITY_SUFFIX, RANGE_WORD, WEEKDAY } from '../vocabulary';

/** The readings of each time, earliest first: `at 7` is 07:00 or 19:00. */
export interface ClockTimes {
  start: TimeOfDay[];
  end: TimeOfDay[];
  /** The other times of a list such as `8am and 8pm`. */
  otherStarts?: TimeOfDay[][];
}

const BARE_HOUR = pattern`(?<![\d.:/$])(?<hour>[01]?\d|2[0-3])(?:[. ]?(?<minute>[0-5]\d))?(?![.:/,]?\d)`;
const NO_NOUN_FOLLOWS = pattern`(?! ?(?:[ap]m|${QUANTITY_SUFFIX}|dollars|bucks|\w+ (?:st|street|road|avenue)|main)(?!\w))`;
const RANGE_JOINER = pattern` ?(?:${RANGE_WORD}|and) ?`;
const ONLY_RANGE_JOINER = pattern`^${RANGE_JOINER}$`;
const ONLY_LIST_JOINER = pattern`^(?:,|,? and|,? và) (?:at |lúc )?$`;
const RANGE_START = pattern`between $`;
const TIME_PREPOSITION = pattern`(?:at|lúc) $`;
const DAY_WORD = pattern`today|tonight|tomorrow|${WEEKDAY}|${ENGLISH_DAY_PERIOD}`;

function formatBareHour({ hour = '', minute = '00' }: Groups): string {
  return `${hour}:${minute}`;
}

/** Positions in which a bare number is an hour. */
const BARE_HOUR_RULES = [
  pattern`(?<=(?:from|between|từ) )${BARE_HOUR}(?=${RANGE_JOINER}\d\d?(?!/|\d| tháng))`,
  pattern`${BARE_HOUR}(?=${RANGE_JOINER}[\d:]{1,5} ?(?:[ap]m|h)(?![a-z]))`,
  pattern`(?<=(?:(?<!\w)(?:at|by|around|lúc) |@ ?|^(?=[\d.]+$)))${BARE_HOUR}${NO_NOUN_FOLLOWS}`,
  pattern`(?<=(?:alarm|reminder|${DAY_WORD}) (?:for )?)${BARE_HOUR}(?=$|,| (?:to|${DAY_WORD})(?!\w))`,
  pattern`(?<=^(?:schedule|set|book) .{1,80}(?<!table|dinner|lunch) for )${BARE_HOUR}(?= ${DAY_WORD})`,
  pattern`(?<!\w\w\w\w )${BARE_HOUR}(?= (?:tonight|at night|(?:in the|this|tomorrow) ${ENGLISH_DAY_PERIOD}))`,
  pattern`(?<=(?:from|between) \d[\d: apm]{1,7}${RANGE_JOINER})${BARE_HOUR}${NO_NOUN_FOLLOWS}`,
].map((position): Rule<string> => [position, formatBareHour]);

function listReadings({ text }: Phrase, { time, hasDayPeriod, start }: TimeMatch): TimeOfDay[] {
  const hour = Number(time.slice(0, 2));
  const isExact = hasDayPeriod || hour >= 12 || text[start] === '0';
  return isExact ? [time] : [time, `${hour + 12}${time.slice(2)}`];
}

export function extractClockTimes(clause: Phrase): Extraction<ClockTimes> {
  const phrase = rewritePhrase(clause, BARE_HOUR_RULES);
  const times = findTimes(phrase.text);
  const [first, second] = times;
  if (!first) return { value: null, rest: clause };

  const [before = phrase, ...joiners] = splitPhrase(phrase, times).slice(0, -1);
  if (
    second &&
    !hasMatch(before, RANGE_START) &&
    joiners.every(joiner => hasMatch(joiner, ONLY_LIST_JOINER))
  ) {
    const [start = [], ...otherStarts] = times.map(time => listReadings(phrase, time));
    return {
      value: { start, end: [], otherStarts },
      rest: removeSpans(phrase, [{ start: first.start, end: (times.at(-1) ?? second).end }]),
    };
  }
  if (second && hasMatch(slicePhrase(phrase, first.end, second.start), ONLY_RANGE_JOINER)) {
    return {
      value: { start: listReadings(phrase, first), end: listReadings(phrase, second) },
      rest: removeSpans(phrase, [{ start: first.start, end: second.end }]),
    };
  }
  // In `remind me of the 3pm call at 2pm`, the other time is part of the title.
  const time =
    times
      .slice(0, 2)
      .find(({ start }) => hasMatch(slicePhrase(phrase, 0, start), TIME_PREPOSITION)) ?? first;
  return {
    value: { start: listReadings(phrase, time), end: [] },
    rest: removeSpans(phrase, [time]),
  };
}
