import { describe, expect, it } from 'vitest';

import { calculateDrinkContent, calculateWaterGoal } from '.';

describe('calculateWaterGoal', () => {
  it.each([
    [70, 'low', 2300],
    [70, 'medium', 2550],
    [70, 'high', 2800],
    [52.5, 'low', 1750],
    [75, 'low', 2500],
    [null, 'high', 2000],
  ] as const)('returns for weightKg %s and activity %s: %i', (weightKg, activity, expectedMl) => {
    expect(calculateWaterGoal({ weightKg, activity })).toBe(expectedMl);
  });
});

describe('calculateDrinkContent', () => {
  it.each([
    ['water', 250, 1, 0, 0],
    ['tea', 240, 0.9, 47, 0],
    ['coffee', 480, 0.8, 190, 0],
    ['juice', 250, 0.9, 0, 0],
    ['milk', 250, 0.9, 0, 0],
    ['soda', 330, 0.9, 47, 0],
    ['sports_drink', 500, 1, 0, 0],
    ['beer', 330, 0.6, 0, 1.65],
    ['wine', 150, 0.3, 0, 1.8],
    ['other', 250, 1, 0, 0],
  ] as const)(
    'calculates %s of %i ml',
    (drinkType, volumeMl, hydrationFactor, caffeineMg, alcoholUnits) => {
      expect(calculateDrinkContent(drinkType, volumeMl)).toEqual({
        hydrationFactor,
        caffeineMg,
        alcoholUnits,
      });
    }
  );
});
