import { hasTag, readName, type Document, type Name, type Row } from '../document';
import { getConfidence, getTextSize } from '../layout';
import type { Price } from '../prices';
import { scoreFeatures } from '../ranking';
import { isAddress, isFragment } from './wordingScore';

const PROMINENCE_WEIGHTS = {
  topProximity: 3,
  relativeSize: 1.6,
  isAboveAddress: 1.5,
  isBeforeRegistrationNumber: 1.5,
  isStreet: -4,
};
const SECTION_WEIGHTS = { hasValue: -4, isBelowDetails: -1, isBelowHeader: -2.5 };

const TOP_PROXIMITY_DECAY = 0.75;
const MAX_RELATIVE_SIZE = 2;
const HEADER_ROW_COUNT = 20;

const STREET_ABOVE_POSTAL_CODE = /\p{L}[., ]+\d{1,3}[a-z]?\n(?:[A-Z]-)?\d{4,5} \p{L}+$/u;
const REGISTRATION_NUMBER = /^\W*[A-Z]{0,3}\d{5,12}(?: ?- ?[A-Z]|\))/;

function listRowsAbove(row: Row, rows: readonly Row[]): Row[] {
  return rows
    .slice(0, Math.min(row.index, HEADER_ROW_COUNT))
    .filter(above => !isFragment(above.text) && !hasTag(above, ['receiptTitle', 'greeting']));
}

/** Scores a name as the merchant by its size and its neighbours. */
export function scoreProminence({ row, span }: Name, { rows, textSize }: Document): number {
  const rowsBelow = rows.slice(row.index + 1, row.index + 3);
  const textBelow = rowsBelow[0]?.text ?? '';
  const relativeSize = Math.min(MAX_RELATIVE_SIZE, getTextSize(row, span) / textSize);
  return scoreFeatures(PROMINENCE_WEIGHTS, {
    topProximity: TOP_PROXIMITY_DECAY ** listRowsAbove(row, rows).length,
    // Handwriting and pictures are large too, and OCR is unsure of them.
    relativeSize: relativeSize * getConfidence(row, span),
    isAboveAddress: rowsBelow.flatMap(below => readName(below)).some(isAddress),
    isBeforeRegistrationNumber: REGISTRATION_NUMBER.test(row.text.slice(span.end) + textBelow),
    isStreet: STREET_ABOVE_POSTAL_CODE.test(`${row.text}\n${textBelow}`),
  });
}

/** Returns 0 for a row of the receipt's header, and less for one among the details or items. */
export function scoreSection(row: Row, rows: readonly Row[], prices: readonly Price[]): number {
  // The first price can be a misread number in the header.
  const firstItemIndex = (prices[1] ?? prices[0])?.row.index ?? Infinity;
  return scoreFeatures(SECTION_WEIGHTS, {
    hasValue: row.dates.length + row.times.length > 0 || prices.some(price => price.row === row),
    isBelowDetails: listRowsAbove(row, rows).some(
      above => above.dates.length > 0 || hasTag(above, ['dining'])
    ),
    isBelowHeader: row.index >= firstItemIndex,
  });
}
