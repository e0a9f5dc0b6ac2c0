import { describe, expect, it } from 'vitest';

import { suggestCategoryKey } from './categories';

describe('suggestCategoryKey', () => {
  it.each([
    ['Đổ xăng 50k', 'expense', 'transport'],
    ['Đổ xăng'.normalize('NFD'), 'expense', 'transport'],
    ['do xang 50k', 'expense', 'transport'],
    ['phở 45', 'expense', 'food'],
    ['trà sữa', 'expense', 'food'],
    ['sữa tươi', 'expense', 'groceries'],
    ['dạo phố', 'expense', null],
    ['an oddity', 'expense', null],
    ['gas', 'expense', 'transport'],
    ['gas bill', 'expense', 'bills'],
    ['two burgers', 'expense', 'food'],
    ['amazon.com', 'expense', 'shopping'],
    ['Stadt-Apotheke', 'expense', 'health'],
    ['lương tháng 2', 'income', 'salary'],
    ['salary', 'expense', null],
  ])('maps %j as %s to %s', (text, transactionType, expectedKey) => {
    expect(suggestCategoryKey(text, transactionType)).toBe(expectedKey);
  });
});
