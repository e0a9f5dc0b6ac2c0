import { describe, expect, it } from 'vitest';

import { computeSliceSpans, selectLabelIndices } from './chartGeometry';

describe('computeSliceSpans', () => {
  it('gives the only positive value a full turn without a gap', () => {
    expect(computeSliceSpans([0, 45_000, -10]).map(span => span.length)).toEqual([0, 1, 0]);
  });

  it('sizes spans by share and separates them', () => {
    expect(computeSliceSpans([3, 1])).toEqual([
      { start: expect.closeTo(0.003, 5), length: expect.closeTo(0.744, 5) },
      { start: expect.closeTo(0.753, 5), length: expect.closeTo(0.244, 5) },
    ]);
  });

  it('keeps a positive length for a share smaller than the gap', () => {
    expect(computeSliceSpans([1000, 1])[1]?.length).toBeGreaterThan(0);
  });

  it('returns empty spans when the total is 0', () => {
    expect(computeSliceSpans([0])).toEqual([{ start: 0, length: 0 }]);
  });
});

describe('selectLabelIndices', () => {
  it('selects every bar of a week', () => {
    expect(selectLabelIndices(7)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it('selects one bar per week of a month, including the last', () => {
    expect(selectLabelIndices(30)).toEqual([1, 8, 15, 22, 29]);
  });
});
