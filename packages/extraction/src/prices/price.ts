import type { Candidate } from '@homnay/contracts';
import type { AmountMatch } from '@homnay/core';

import type { Row } from '../document';
import { getBoxes } from '../layout';
import type { Label } from './labels';

/** An amount of money in the image. */
export interface Price extends Label {
  row: Row;
  number: AmountMatch;
  /** Unsigned minor units. */
  value: number;
  isNegative: boolean;
  /** True for the rightmost price of a row. */
  isLastInRow: boolean;
  /** True for a whole number on a receipt whose other prices have decimals. */
  lacksDecimals: boolean;
}

export function toCandidate({ row, number, value }: Price): Candidate<number> {
  return { value, boxes: getBoxes(row, number) };
}
