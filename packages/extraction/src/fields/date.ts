import type { CalendarDate, Candidate, DraftField } from '@homnay/contracts';
import { addCalendarDays, addCalendarMonths, countDaysBetween, type DateMatch } from '@homnay/core';

import { findTerm, hasTag, type Row } from '../document';
import { getBoxes, getConfidence, getText } from '../layout';
import type { Locale } from '../locale';
import {
  buildField,
  isDecisive,
  rankCandidates,
  scoreFeatures,
  type ScoredCandidate,
} from '../ranking';
import type { Tag } from '../vocabulary';

export interface DateQuery {
  locale: Locale;
  today: CalendarDate;
  /** A purchase lies in the past, and an event usually in the future. */
  tense: 'past' | 'future';
}

export interface DateCandidate extends ScoredCandidate<CalendarDate> {
  row: Row;
  match: DateMatch;
  isInTense: boolean;
}

const WEIGHTS = {
  hasYear: 3,
  hasDateLabel: 2,
  hasOtherLabel: -4,
  hasTime: 1.5,
  isRepeated: 1,
  isInLocalOrder: 2,
  isUnusualYearFirst: -1.5,
  isInTense: 4,
  isImplausiblyFar: -4,
  ocrDoubt: -2,
};
const MAX_PLAUSIBLE_DAY_COUNT = 20 * 365;
const CONFIDENCE = { minScore: 8, minMargin: 1 };
const MIN_OCR_CONFIDENCE = 0.7;

/** Reads the label before a value in its row, or else the row above if that holds no value. */
export function hasLabel(
  rows: readonly Row[],
  row: Row,
  start: number,
  tags: readonly Tag[]
): boolean {
  const previousValue = [...row.dates, ...row.times].findLast(
    ({ end }) => end <= start && row.terms.some(term => term.start >= end && term.end <= start)
  );
  if (hasTag(row, tags, { start: previousValue?.end ?? 0, end: start + 1 })) return true;
  const rowAbove = rows[row.index - 1];
  return (
    row.terms.length === 0 &&
    rowAbove !== undefined &&
    !/\d/.test(rowAbove.text) &&
    hasTag(rowAbove, tags)
  );
}

/** Without a year, `1/2` and `3 MAR` are dates only beside a label or a time. */
function isDate(rows: readonly Row[], row: Row, match: DateMatch): boolean {
  const hasFullMonthName = /\p{L}{4}/u.test(getText(row, match));
  const isAlone = /\p{L}/u.test(row.text) && getText(row, match) === row.text;
  return (
    match.hasYear ||
    hasFullMonthName ||
    isAlone ||
    row.times.length > 0 ||
    hasLabel(rows, row, match.start, ['date', 'start'])
  );
}

/** A day's tolerance allows for a receipt from another time zone. */
function isInTense(date: CalendarDate, { today, tense }: DateQuery): boolean {
  return tense === 'past' ? date <= addCalendarDays(today, 1) : date >= today;
}

function scoreReadings(
  rows: readonly Row[],
  row: Row,
  match: DateMatch,
  query: DateQuery,
  counts: ReadonlyMap<CalendarDate, number>
): DateCandidate[] {
  const { locale, today, tense } = query;
  const localReading =
    match.readings.find(({ order }) => order === locale.dateOrder) ?? match.readings[0];
  return match.readings.map(reading => {
    const isYearKnown = match.hasYear || isInTense(reading.date, query);
    const date = isYearKnown
      ? reading.date
      : addCalendarMonths(reading.date, tense === 'past' ? -12 : 12);
    const features = {
      hasYear: match.hasYear,
      hasDateLabel: hasLabel(
        rows,
        row,
        match.start,
        tense === 'past' ? ['date'] : ['date', 'start']
      ),
      hasOtherLabel: hasLabel(rows, row, match.start, ['otherDate']),
      hasTime: row.times.length > 0,
      isRepeated: (counts.get(reading.date) ?? 0) > 1,
      isInLocalOrder: reading === localReading,
      isUnusualYearFirst: reading !== localReading && reading.order === 'ymd',
      isInTense: isInTense(date, query),
      isImplausiblyFar: Math.abs(countDaysBetween(date, today)) > MAX_PLAUSIBLE_DAY_COUNT,
      ocrDoubt: 1 - getConfidence(row, match),
    };
    const score = scoreFeatures(WEIGHTS, features);
    return {
      value: date,
      boxes: getBoxes(row, match),
      score,
      row,
      match,
      isInTense: features.isInTense,
    };
  });
}

/** Scores every reading of every date in `rows`. The result is in reading order. */
export function scoreDates(rows: readonly Row[], query: DateQuery): DateCandidate[] {
  const counts = new Map<CalendarDate, number>();
  for (const { date } of rows.flatMap(row => row.dates).flatMap(match => match.readings)) {
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return rows.flatMap(row =>
    row.dates
      .filter(match => isDate(rows, row, match))
      .flatMap(match => scoreReadings(rows, row, match, query, counts))
  );
}

/** Returns the best reading of each printed date. */
export function listDates(candidates: readonly DateCandidate[]): Candidate<CalendarDate>[] {
  const bestByMatch = new Map<DateMatch, DateCandidate>();
  for (const candidate of candidates) {
    const bestScore = bestByMatch.get(candidate.match)?.score ?? -Infinity;
    if (candidate.score > bestScore) bestByMatch.set(candidate.match, candidate);
  }
  return Array.from(bestByMatch.values(), ({ value, boxes }) => ({ value, boxes }));
}

/** Apps show `Yesterday` instead of a date. The day of the screenshot itself is unknown. */
function findRelativeDates(rows: readonly Row[], today: CalendarDate): Candidate<CalendarDate>[] {
  const row = rows.find(candidate => hasTag(candidate, ['yesterday']));
  return row
    ? [{ value: addCalendarDays(today, -1), boxes: getBoxes(row, findTerm(row, ['yesterday'])) }]
    : [];
}

export function selectDate(
  rows: readonly Row[],
  candidates: readonly DateCandidate[],
  { locale, today }: DateQuery
): DraftField<CalendarDate> {
  const ranked = rankCandidates(candidates);
  const [best] = ranked;
  if (!best) return buildField(findRelativeDates(rows, today), false, today);

  const swappedDate = best.match.readings.find(
    ({ date, order }) => date !== best.value && order !== 'ymd'
  )?.date;
  const isOrderOpen =
    !locale.isDateOrderCertain &&
    ranked.some(other => other.value === swappedDate && other.isInTense);
  const isLegible = getConfidence(best.row, best.match) >= MIN_OCR_CONFIDENCE;
  return buildField(
    ranked,
    best.isInTense && isLegible && !isOrderOpen && isDecisive(ranked, CONFIDENCE),
    today
  );
}
