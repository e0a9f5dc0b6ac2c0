import type { DraftField, TimeOfDay } from '@homnay/contracts';

import {
  findLabelledNames,
  hasTag,
  isStatusBar,
  measureTermCoverage,
  readName,
  toNameCandidate,
  type Document,
  type Row,
} from '../document';
import { getBoxes, getTextSize } from '../layout';
import { buildField, isDecisive, rankCandidates, scoreFeatures } from '../ranking';
import { hasTimeLabel } from './timeLabels';

const TIME_WEIGHTS = {
  hasStartLabel: 3,
  hasOtherLabel: -3,
  isOpeningHours: -5,
  nearnessToDate: 3,
  isBesideOtherDate: -4,
};
const TITLE_WEIGHTS = {
  isLabelled: 3,
  topness: 2,
  relativeSize: 2,
  termCoverage: -2.5,
  isDetail: -4,
};
const TOPNESS_DECAY = 0.7;
const MAX_RELATIVE_SIZE = 3;
const MIN_TIME_SCORE = -2;
const CONFIDENCE = { minScore: 1.5, minMargin: 1 };

/** Finds when an event starts, as opposed to when the doors open or the ticket was printed. */
export function extractStartTime(
  rows: readonly Row[],
  dateRow: Row | undefined
): DraftField<TimeOfDay | null> {
  const candidates = rows
    .filter(row => !isStatusBar(row))
    .flatMap(row =>
      row.times.map(match => ({
        value: match.time,
        boxes: getBoxes(row, match),
        score: scoreFeatures(TIME_WEIGHTS, {
          hasStartLabel: hasTimeLabel(rows, row, match, ['start']),
          hasOtherLabel: hasTimeLabel(rows, row, match, ['otherDate']),
          isOpeningHours: row !== dateRow && hasTag(row, ['greeting', 'contact']),
          nearnessToDate: 1 / (1 + Math.abs(row.index - (dateRow?.index ?? Infinity))),
          isBesideOtherDate: row !== dateRow && row.dates.length > 0,
        }),
      }))
    );
  const ranked = rankCandidates(candidates).filter(({ score }) => score >= MIN_TIME_SCORE);
  return buildField(ranked, isDecisive(ranked, CONFIDENCE), null);
}

export function extractEventTitle({ rows, textSize }: Document): DraftField<string | null> {
  const labelledNames = findLabelledNames(rows, ['eventTitle']).filter(({ row }) =>
    row.text.includes(':')
  );
  const candidates = [...labelledNames, ...rows.flatMap(row => readName(row))].map(name => {
    const { row, span, text } = name;
    const score = scoreFeatures(TITLE_WEIGHTS, {
      isLabelled: labelledNames.includes(name),
      topness: TOPNESS_DECAY ** row.index,
      relativeSize: Math.min(MAX_RELATIVE_SIZE, getTextSize(row, span) / textSize),
      termCoverage: measureTermCoverage(row, span),
      isDetail: row.dates.length > 0 || row.times.length > 0 || text.includes(':'),
    });
    return { ...toNameCandidate(name), score };
  });
  const ranked = rankCandidates(candidates).filter(({ score }) => score > 0);
  return buildField(ranked, isDecisive(ranked, CONFIDENCE), null);
}
