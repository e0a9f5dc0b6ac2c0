import { sumAmounts } from '@homnay/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { splitTotal } from './split';

function buildItem(amountMinor: number, categoryId: string | null = null, isExcluded = false) {
  return { name: 'Item', quantity: null, amountMinor, categoryId, isExcluded };
}

describe('splitTotal', () => {
  it('shares tax in proportion and drops the share of excluded items', () => {
    const items = [
      buildItem(300),
      buildItem(200, 'health'),
      buildItem(400, null, true),
      buildItem(100, 'food'),
    ];
    expect(splitTotal(1100, items, 'food')).toMatchObject([
      {
        categoryId: 'food',
        amountMinor: 440,
        lineItems: [{ amountMinor: 300 }, { amountMinor: 100 }],
      },
      { categoryId: 'health', amountMinor: 220 },
    ]);
  });

  it('returns positive parts that sum to the total exactly', () => {
    const item = fc
      .tuple(fc.integer({ min: 1, max: 1e9 }), fc.constantFrom('a', 'b', 'c', null))
      .map(values => buildItem(...values));
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 999_999_999_999 }),
        fc.array(item),
        (totalMinor, items) => {
          const parts = splitTotal(totalMinor, items, 'a');
          expect(sumAmounts(parts)).toBe(totalMinor);
          expect(parts.every(part => part.amountMinor > 0)).toBe(true);
        }
      )
    );
  });

  it('gives the whole total to an unsplit receipt whatever its items sum to', () => {
    expect(splitTotal(500, [buildItem(-200)], 'food')).toMatchObject([{ amountMinor: 500 }]);
  });

  it.each([
    ['every item is excluded', [buildItem(100, null, true)]],
    ['a part is negative', [buildItem(700), buildItem(-200, 'health')]],
    ['every item is free', [buildItem(0), buildItem(0, 'health')]],
  ])('returns no part when %s', (_title, items) => {
    expect(splitTotal(500, items, 'food')).toEqual([]);
  });
});
