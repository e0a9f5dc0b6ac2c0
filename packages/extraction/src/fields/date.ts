import type { CalendarDate, Candidate, DraftField } from '@homnay/contracts';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  type DateMatch,
  type DateReading,
} from '@homnay/core';

import type { Analysis } from '../analysis';
import { findTerm, hasTag, type Row } from '../document';
import { getBoxes, getDigitConfidence, getText } from '../layout';
import {
  buildField,
  isDecisive,
  rankCandidates,
  scoreFeatures,
  sortByScore,
  type ScoredCandidate,
} from '../ranking';
import { hasTimeLabel } from './timeLabels';

/** A purchase lies in the past, and an event usually in the future. */
type Tense = 'past' | 'future';

interface PrintedDate extends DateMatch {
  row: Row;
  /** The reading in the document's date order, or else the first. */
  localReading: DateReading | undefined;
  /** True for an expiry, a due date or the like. */
  hasOtherLabel: boolean;
}

interface DateCandidate extends ScoredCandidate<CalendarDate> {
  source: PrintedDate;
}

interface DateSelection {
  date: DraftField<CalendarDate>;
  dateRow: Row | undefined;
  /** The best reading of each printed date. */
  dates: Candidate<CalendarDate>[];
}

const WEIGHTS = {
  hasYear: 3,
  hasDateLabel: 2,
  hasOtherLabel: -4,
  isEndOfEvent: -8,
  isInSentence: -1,
  isBesidePrice: -1,
  hasTime: 1.5,
  isRepeated: 1,
  isInLocalOrder: 2,
  isUnusualYearFirst: -2.5,
  isInTense: 4,
  isImplausiblyFar: -4,
  ocrDoubt: -2,
};
const MAX_DATE_COUNT = 200;
const MAX_PLAUSIBLE_DAY_COUNT = 20 * 365;
/** In Thailand the year `70` is 2570 of the Buddhist era, which is 2027 and not 1970. */
const SHORT_BUDDHIST_YEAR_OFFSET = 57;
const CONFIDENCE = { minScore: 7, minMargin: 1 };
const MIN_OCR_CONFIDENCE = 0.7;

/** Without a year, `1/2` and `3 MAR` are dates only beside a label or a time. */
function isDate(rows: readonly Row[], row: Row, match: DateMatch): boolean {
  const text = getText(row, match);
  if (match.hasYear || row.times.length > 0 || /\p{L}{4}/u.test(text)) return true;
  const isAboveTime = /\p{L}/u.test(text) && rows[row.index + 1]?.times[0] !== undefined;
  return isAboveTime || hasTimeLabel(rows, row, match, ['date', 'start', 'event']);
}

export function findPrintedDates({ document: { rows }, locale }: Analysis): PrintedDate[] {
  const matches = rows.flatMap(row =>
    row.dates.filter(match => isDate(rows, row, match)).map(match => ({ ...match, row }))
  );
  return matches.slice(0, MAX_DATE_COUNT).map(match => ({
    ...match,
    localReading:
      match.readings.find(({ order }) => order === locale.dateOrder) ?? match.readings[0],
    hasOtherLabel: hasTimeLabel(rows, match.row, match, ['otherDate']),
  }));
}

/** A day's tolerance allows for a receipt from another time zone. */
function isInTense(date: CalendarDate, today: CalendarDate, tense: Tense): boolean {
  return tense === 'past' ? date <= addCalendarDays(today, 1) : date >= today;
}

function resolveYear(
  date: CalendarDate,
  hasYear: boolean,
  { locale, today }: Analysis,
  tense: Tense
): CalendarDate {
  if (locale.currency.value === 'THB' && date.startsWith('19')) {
    return addCalendarMonths(date, 12 * SHORT_BUDDHIST_YEAR_OFFSET);
  }
  if (hasYear || isInTense(date, today, tense)) return date;
  return addCalendarMonths(date, tense === 'past' ? -12 : 12);
}

function rankReadings(
  source: PrintedDate,
  printedDates: readonly PrintedDate[],
  analysis: Analysis,
  tense: Tense
): DateCandidate[] {
  const { document, prices, today } = analysis;
  const { row, hasYear, hasOtherLabel, localReading } = source;
  const candidates = source.readings.map(reading => {
    const value = resolveYear(reading.date, hasYear, analysis, tense);
    const score = scoreFeatures(WEIGHTS, {
      hasYear,
      hasDateLabel: hasTimeLabel(
        document.rows,
        row,
        source,
        tense === 'past' ? ['date'] : ['date', 'start']
      ),
      hasOtherLabel,
      isEndOfEvent: tense === 'future' && hasTimeLabel(document.rows, row, source, ['end']),
      isInSentence: /(?:\p{L}+ ){4}$/u.test(row.text.slice(0, source.start)),
      isBesidePrice: prices.some(price => price.row === row),
      hasTime: row.times.length > 0,
      isRepeated: printedDates.some(
        other => other !== source && other.readings.some(({ date }) => date === reading.date)
      ),
      isInLocalOrder: reading === localReading,
      isUnusualYearFirst: reading !== localReading && reading.order === 'ymd',
      isInTense: isInTense(value, today, tense),
      isImplausiblyFar: Math.abs(countDaysBetween(value, today)) > MAX_PLAUSIBLE_DAY_COUNT,
      ocrDoubt: 1 - getDigitConfidence(row, source),
    });
    return { value, boxes: getBoxes(row, source), score, source };
  });
  return sortByScore(candidates);
}

function isConfident(
  ranked: readonly DateCandidate[],
  { locale, today }: Analysis,
  tense: Tense
): boolean {
  if (!ranked[0] || !isInTense(ranked[0].value, today, tense)) return false;
  const { source } = ranked[0];
  const possibleReadings = source.readings.filter(
    reading =>
      (reading.order !== 'ymd' || reading === source.localReading) &&
      isInTense(reading.date, today, tense)
  );
  const isYearSettled = source.hasYear || tense === 'future';
  const isOrderSettled = locale.isDateOrderCertain || possibleReadings.length <= 1;
  return (
    isYearSettled &&
    isOrderSettled &&
    getDigitConfidence(source.row, source) >= MIN_OCR_CONFIDENCE &&
    isDecisive(ranked, CONFIDENCE)
  );
}

/** Apps show `Yesterday` instead of a date. That is a guess, since the screenshot can be older. */
function findRelativeDates({ document, today }: Analysis): Candidate<CalendarDate>[] {
  const row = document.rows.find(candidate => hasTag(candidate, ['yesterday']));
  return row
    ? [{ value: addCalendarDays(today, -1), boxes: getBoxes(row, findTerm(row, ['yesterday'])) }]
    : [];
}

export function extractDates(analysis: Analysis, tense: Tense): DateSelection {
  const printedDates = findPrintedDates(analysis);
  const readings = printedDates.map(source => rankReadings(source, printedDates, analysis, tense));
  const ranked = rankCandidates(readings.flat());
  const candidates = ranked.length > 0 ? ranked : findRelativeDates(analysis);
  return {
    date: buildField(candidates, isConfident(ranked, analysis, tense), analysis.today),
    dateRow: ranked[0]?.source.row,
    dates: readings.flatMap(([best]) => (best ? [{ value: best.value, boxes: best.boxes }] : [])),
  };
}
