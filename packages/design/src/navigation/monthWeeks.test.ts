import { describe, expect, it } from 'vitest';

import { buildMonthWeeks } from './monthWeeks';

describe('buildMonthWeeks', () => {
  it.each([
    { month: '2027-02', firstIndex: 0, dayCount: 28, weekCount: 4 },
    { month: '2028-02', firstIndex: 1, dayCount: 29, weekCount: 5 },
    { month: '2027-08', firstIndex: 6, dayCount: 31, weekCount: 6 },
  ])(
    'lays out $month in $weekCount weeks from Monday',
    ({ month, firstIndex, dayCount, weekCount }) => {
      const cells = buildMonthWeeks(month).flat();
      expect(cells).toHaveLength(weekCount * 7);
      expect(cells.filter(Boolean)).toHaveLength(dayCount);
      expect(cells[firstIndex]).toBe(`${month}-01`);
      expect(cells[firstIndex + dayCount - 1]).toBe(`${month}-${dayCount}`);
    }
  );
});
