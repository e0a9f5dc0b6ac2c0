import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createListSchema } from './nestedSchemas';

describe('createListSchema', () => {
  it('returns the parsed items and leaves the input unchanged', () => {
    const input = [' a ', 'b '];
    expect(createListSchema(z.string().trim(), 2).parse(input)).toEqual(['a', 'b']);
    expect(input).toEqual([' a ', 'b ']);
  });

  it.each([
    { items: [1, -1, -1], expectedPath: [1], expectedCallCount: 2 },
    { items: [1, 1, 1, 1], expectedPath: [], expectedCallCount: 0 },
    { items: 'abc', expectedPath: [], expectedCallCount: 0 },
  ])('stops at the first issue in $items', ({ items, expectedPath, expectedCallCount }) => {
    const isPositive = vi.fn((value: number) => value > 0);
    const { error } = createListSchema(z.number().refine(isPositive), 3).safeParse(items);
    expect(error?.issues).toMatchObject([{ path: expectedPath }]);
    expect(isPositive).toHaveBeenCalledTimes(expectedCallCount);
  });
});
