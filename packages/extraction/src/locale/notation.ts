import { hasTag, type Document, type Row } from '../document';
import { sortByScore } from '../ranking';

const NOTATIONS = ['cents', 'thousands', 'plain'] as const;

/** How a document prints its prices: `12.50`, `45.000` or `450`. */
export type Notation = (typeof NOTATIONS)[number];

export function getNotation(literal: string): Notation {
  if (/[.,]\d\d$/.test(literal)) return 'cents';
  return /\D\d{3}$/.test(literal) ? 'thousands' : 'plain';
}

/** Any number can be plain, and litres have three decimals, so rows that name a sum count most. */
function countVotes(row: Row, notation: Notation): number {
  const number = row.numbers.at(-1);
  if (!number || getNotation(number.literal) !== notation) return 0;
  const isSum =
    hasTag(row, ['amountDue', 'total', 'subtotal', 'cash']) && !hasTag(row, ['quantity']);
  if (notation === 'plain') return isSum && number.literal.length > 1 ? 2 : 0;
  return isSum ? 3 : 1;
}

export function detectNotation({ rows }: Document): Notation {
  const candidates = NOTATIONS.map(notation => ({
    notation,
    score: rows.reduce((sum, row) => sum + countVotes(row, notation), 0),
  }));
  return sortByScore(candidates).find(({ score }) => score > 0)?.notation ?? 'plain';
}
