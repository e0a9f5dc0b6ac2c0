import { LIMITS } from '@homnay/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { allocateAmount } from './allocation';

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

it.each([
  [100, [1, 1, 1], [34, 33, 33]],
  [1944, [300, 250, 1250], [324, 270, 1350]],
  [10, [1, 0, 2], [3, 0, 7]],
  [-100, [1, 2], [-33, -67]],
  [110, [150, -50], [165, -55]],
])('allocates %i by %j as %j', (total, weights, expectedParts) => {
  expect(allocateAmount(total, weights)).toEqual(expectedParts);
});

it('returns parts that sum to total and are within one unit of their exact share', () => {
  const weightLists = fc.array(fc.integer({ min: 1, max: 1e12 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: LIMITS.amountMinor }), weightLists, (total, weights) => {
      const parts = allocateAmount(total, weights);
      expect(sumValues(parts)).toBe(total);
      for (const [index, weight] of weights.entries()) {
        expect(
          Math.abs(Number(parts[index]) - total * (weight / sumValues(weights)))
        ).toBeLessThanOrEqual(1);
      }
    })
  );
});

it('rejects weights without a positive sum', () => {
  expect(() => allocateAmount(100, [0, 0])).toThrow(RangeError);
});
