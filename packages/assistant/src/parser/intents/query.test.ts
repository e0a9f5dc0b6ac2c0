import { expect, it } from 'vitest';

import { sendMessages } from '../../../test/conversation';

it.each([
  [
    'how much did I spend on food last month?',
    { categoryId: 'expense:food', from: '2027-02-01', to: '2027-02-28' },
  ],
  [
    'tuần trước chi bao nhiêu tiền xăng',
    { categoryId: 'expense:transport', from: '2027-03-01', to: '2027-03-07' },
  ],
  [
    'show my expenses for the last 7 days',
    { categoryId: null, from: '2027-03-04', to: '2027-03-10' },
  ],
  [
    'how much did I earn in december',
    { transactionType: 'income', from: '2026-12-01', to: '2026-12-31' },
  ],
  ['chi tiêu tháng 2', { transactionType: 'expense', from: '2027-02-01', to: '2027-02-28' }],
  ['ngân sách ăn uống còn bao nhiêu', { type: 'budget_remaining', categoryId: 'expense:food' }],
  ["what's my bank balance", { type: 'wallet_balance', walletId: 'bank' }],
  ['did I hit my water goal yesterday', { type: 'water_intake', date: '2027-03-09' }],
  ['mai có lịch gì không', { type: 'schedule', from: '2027-03-11', to: '2027-03-11' }],
  ['am I free this weekend', { type: 'schedule', from: '2027-03-13', to: '2027-03-14' }],
  ['how long have we been together', { type: 'days_together' }],
])('turns %j into a query', async (text, query) => {
  expect(await sendMessages(text)).toMatchObject({
    reply: { messageKey: 'queryAnswered' },
    query,
    actions: [],
  });
});

it('repeats the previous query for another period', async () => {
  const { query } = await sendMessages(['how much did I spend on food today', 'and yesterday?']);
  expect(query).toMatchObject({ categoryId: 'expense:food', from: '2027-03-09', to: '2027-03-09' });
});
