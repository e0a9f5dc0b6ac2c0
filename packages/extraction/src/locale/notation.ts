import type { Document } from '../document';

/** How a document prints its prices: `12.50`, `45.000` or `450`. */
export type Notation = 'cents' | 'thousands' | 'plain';

export function getNotation(literal: string): Notation {
  if (/[.,]\d\d$/.test(literal)) return 'cents';
  return /\D\d{3}$/.test(literal) ? 'thousands' : 'plain';
}

export function detectNotation({ rows }: Document): Notation {
  const notations = rows.map(({ numbers }) => getNotation(numbers.at(-1)?.literal ?? ''));
  const centsCount = notations.filter(notation => notation === 'cents').length;
  const thousandsCount = notations.filter(notation => notation === 'thousands').length;
  if (centsCount + thousandsCount === 0) return 'plain';
  return centsCount >= thousandsCount ? 'cents' : 'thousands';
}
