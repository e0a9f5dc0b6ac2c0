import { expect, it } from 'vitest';

import { getBudgetThreshold, getUsedPercent } from './budgets';

it.each([
  [79_999, 79, 0],
  [80_000, 80, 80],
  [100_000, 100, 80],
  [100_001, 100, 100],
])('rates %i of 100,000 as %i percent and threshold %i', (spentMinor, percent, threshold) => {
  const usage = { spentMinor, limitMinor: 100_000 };
  expect([getUsedPercent(usage), getBudgetThreshold(usage)]).toEqual([percent, threshold]);
});
