import type { TimeOfDay } from '@homnay/contracts';

import { normalizeCharacters } from './fold';
import { buildAlternation, buildWordPattern, indexPhrases, splitPhrases } from './phrases';
import { getMatchSpan, removeOverlaps, type TextSpan } from './spans';
import { DAY_PERIODS, HOUR_WORDS, MINUTE_WORDS, type DayPeriod } from './vocabulary/calendar';
import { HALF_WORDS } from './vocabulary/multipliers';

export interface TimeMatch extends TextSpan {
  time: TimeOfDay;
  /** True for `7pm` or `7h sáng`. Otherwise `time` is the hour as written. */
  hasDayPeriod: boolean;
}

const PERIODS = indexPhrases(DAY_PERIODS);

const HOUR = String.raw`(?<!\d[.,:]?)([01]?\d|2[0-3])`;
const MINUTE = String.raw`([0-5]\d)(?!\d)`;
const HOUR_WORD = buildWordPattern(splitPhrases(HOUR_WORDS));
const MINUTE_WORD = buildWordPattern(splitPhrases(MINUTE_WORDS));
const HALF_WORD = buildAlternation(splitPhrases(HALF_WORDS));
const PERIOD = `(?: ?(${buildWordPattern(PERIODS.keys())}))`;

// Each pattern captures the hour, the minute and the day period.
const PATTERNS = [
  String.raw`${HOUR}:${MINUTE}(?::[0-5]\d)?(?: ?${HOUR_WORD})?${PERIOD}?`,
  String.raw`${HOUR}[hg]${MINUTE}(?: ?${MINUTE_WORD})?${PERIOD}?`,
  String.raw`${HOUR} ?${HOUR_WORD} ?(${HALF_WORD}|[0-5]\d|\d(?= ?${MINUTE_WORD}))(?: ?${MINUTE_WORD}|(?![\d\p{L}]|[.,/]\d))${PERIOD}?`,
  String.raw`${HOUR}(?:\.${MINUTE})? ?${HOUR_WORD}${PERIOD}?`,
  String.raw`${HOUR}(?:\.${MINUTE})? ?([ap]m|[ap]\.m\.?)(?!\p{L})`,
].map(source => new RegExp(source, 'gu'));

function convertTo24Hours(hour: number, period: DayPeriod | undefined): number {
  if (period === undefined || hour > 12) return hour;
  const clockHour = hour % 12;
  const isAfterNoon = {
    morning: false,
    noon: clockHour < 4,
    afternoon: true,
    night: clockHour >= 5,
  }[period];
  return isAfterNoon ? clockHour + 12 : clockHour;
}

function parseMatch(match: RegExpExecArray): TimeMatch {
  const [, hourDigits, minuteText = '0', periodText = ''] = match;
  const period = PERIODS.get(periodText)?.[0];
  const hour = convertTo24Hours(Number(hourDigits), period);
  const minute = /\d/.test(minuteText) ? minuteText : '30';
  return {
    ...getMatchSpan(match),
    time: `${String(hour).padStart(2, '0')}:${minute.padStart(2, '0')}`,
    hasDayPeriod: period !== undefined,
  };
}

/** Finds clock times such as `14:30`, `2:30 PM`, `19h30` and `7 giờ rưỡi tối` in NFC `text`. */
export function findTimes(text: string): TimeMatch[] {
  const input = normalizeCharacters(text);
  return removeOverlaps(PATTERNS.flatMap(pattern => [...input.matchAll(pattern)].map(parseMatch)));
}
