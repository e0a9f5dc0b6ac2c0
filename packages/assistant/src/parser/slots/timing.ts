import type { RepeatRule, TimeOfDay } from '@homnay/contracts';
import { getMatchSpan } from '@homnay/core';

import type { ParserContext } from '../interpretation';
import {
  extractValue,
  extractWord,
  findMatches,
  findValue,
  hasMatch,
  lookUpWord,
  pattern,
  removeMatches,
  removeSpans,
  type Extraction,
  type Groups,
  type Pattern,
  type Phrase,
} from '../text';
import {
  ALL_DAY,
  CLOCK_UNIT,
  CLOCK_UNITS,
  DAY_PERIODS,
  RANGE_WORD,
  REPEAT_WORDS,
  STATED_DAY_PERIOD,
  VIETNAMESE_DAY_PERIOD,
  WEEKDAY,
  WEEKDAYS,
  WEEKEND,
  WORKDAYS,
} from '../vocabulary';
import { extractClockTimes, type ClockTimes } from './clockTimes';
import { extractDate, resolveWeekday, type DateResolver } from './dates';

/** What a clause says about when something happens. Null is "not stated". */
export interface Timing {
  /** `in 20 minutes` */
  delayMin: number | null;
  /** `10 minutes before` */
  leadMin: number | null;
  /** `for 2 hours` */
  durationMin: number | null;
  times: ClockTimes | null;
  /** The usual time of the part of the day, which `tonight` states and `dinner` only implies. */
  dayPeriod: TimeOfDay | null;
  isDayPeriodStated: boolean;
  repeat: RepeatRule | null;
  /** Several for `Monday and Thursday`. */
  days: DateResolver[] | null;
  lastDay: DateResolver | null;
}

const DURATION = pattern`(?<![\d.,:]|(?:giờ|h) )(?<count>\d{1,3}(?:[.,]\d\d?)?)[ -]?(?<unit>${CLOCK_UNIT})
  (?: ?(?:and )?(?<minutes>\d\d?)(?: ?(?:minutes?|mins?|phút|p)|(?<=h\d\d)))?`;

const DELAYS = [
  pattern`(?:sau |trong )?${DURATION} (?:from now|later|nữa|(?<=(?:phút|p|tiếng) )(?:sau|tới))`,
  pattern`(?:in|after|(?<!(?:tuần|tháng|năm|hôm) )sau) (?:about |khoảng )?${DURATION}(?! ${VIETNAMESE_DAY_PERIOD})`,
];
const LEAD_TIMES = [
  pattern`${DURATION} (?:before|ago|earlier|ahead|in advance|(?<=(?:phút|p|tiếng) )trước)`,
  pattern`trước ${DURATION}(?<=phút|p|tiếng)`,
];
const DURATIONS = [pattern`(?:for|lasting|trong|kéo dài) ${DURATION}`];

const LISTED_DAY = pattern`${WORKDAYS}|${WEEKEND}|${WEEKDAY}|(?<=thứ \d(?:(?:[ ,-]{1,2}| và )\d){0,4}(?:[ ,-]{1,2}| và ))[2-7]`;
const DAY_GROUPS = [
  [[1, 2, 3, 4, 5], WORKDAYS],
  [[6, 7], WEEKEND],
] as const;
const DATE_PAIR = pattern`§ (?:and|và) (?:on )?(?:the )?§`;
const DATE_RANGE = pattern`§ ?${RANGE_WORD} ?(?:the )?§`;

function readMinutes({ count = '', unit, minutes = '0' }: Groups): number {
  const unitMinutes = lookUpWord(CLOCK_UNITS, unit) ?? 1;
  return Math.round(Number(count.replace(',', '.')) * unitMinutes) + Number(minutes);
}

function extractMinutes(phrase: Phrase, patterns: readonly Pattern[]): Extraction<number> {
  return extractValue(
    phrase,
    patterns.map(duration => [duration, readMinutes])
  );
}

function extractWeekdayList(phrase: Phrase): Extraction<DateResolver[]> {
  const matches = findMatches(phrase, LISTED_DAY);
  const weekdays = matches.flatMap(
    ([word]) =>
      lookUpWord<readonly number[]>(DAY_GROUPS, word) ??
      lookUpWord(WEEKDAYS, word) ??
      Number(word) - 1
  );
  if (weekdays.length < 2) return { value: null, rest: phrase };
  return {
    value: [...new Set(weekdays)].map(weekday => resolveWeekday(weekday)),
    rest: removeSpans(phrase, matches.map(getMatchSpan)),
  };
}

export function extractTiming(
  phrase: Phrase,
  context: ParserContext
): { timing: Timing; rest: Phrase } {
  const lead = extractMinutes(phrase, LEAD_TIMES);
  const delay = extractMinutes(lead.rest, DELAYS);
  const duration = extractMinutes(delay.rest, DURATIONS);
  const times = extractClockTimes(duration.rest);
  const repeat = extractWord(times.rest, REPEAT_WORDS);
  const weekdays =
    repeat.value === 'weekly' ? extractWeekdayList(repeat.rest) : { ...repeat, value: null };
  const day = extractDate(weekdays.rest, context);
  const lastDay = day.value ? extractDate(day.rest, context) : day;
  const isRange = hasMatch(lastDay.rest, DATE_RANGE);
  const otherDays = lastDay.value && hasMatch(lastDay.rest, DATE_PAIR) ? [lastDay.value] : [];

  return {
    timing: {
      delayMin: delay.value,
      leadMin: lead.value,
      durationMin: duration.value,
      times: times.value,
      dayPeriod: findValue(phrase, DAY_PERIODS),
      isDayPeriodStated: hasMatch(phrase, STATED_DAY_PERIOD),
      repeat: repeat.value,
      days: weekdays.value ?? (day.value && [day.value, ...otherDays]),
      lastDay: isRange ? lastDay.value : null,
    },
    rest: removeMatches(isRange || otherDays.length > 0 ? lastDay.rest : day.rest, ALL_DAY),
  };
}

export function hasDayOrTime({ delayMin, times, days }: Timing): boolean {
  return delayMin !== null || times !== null || days !== null;
}
