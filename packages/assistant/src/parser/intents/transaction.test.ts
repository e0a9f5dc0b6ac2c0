import { describe, expect, it } from 'vitest';

import { createContext, sendMessages } from '../../../test/conversation';

describe('transactions', () => {
  it('fills every field', async () => {
    expect(
      (await sendMessages('Paid 450k for the electricity bill by bank transfer yesterday')).actions
    ).toEqual([
      {
        type: 'add_transaction',
        transactionType: 'expense',
        amountMinor: 450_000,
        currency: 'VND',
        date: '2027-03-09',
        categoryId: 'expense:bills',
        walletId: 'bank',
        paymentMethod: 'transfer',
        note: 'Electricity bill',
      },
    ]);
  });

  it.each([
    ['tien nha 3tr5', 3_500_000, 'VND'],
    ['mua tủ lạnh 7 củ', 7_000_000, 'VND'],
    ['mua 2 củ khoai 10k', 10_000, 'VND'],
    ['nhậu hết 5 lít', 500_000, 'VND'],
    ['đổ xăng năm chục', 50_000, 'VND'],
    ['mua giày hai trăm rưỡi', 250_000, 'VND'],
    ['ăn trưa ba lăm nghìn'.normalize('NFD'), 35_000, 'VND'],
    ['mua máy giặt mười hai triệu năm trăm nghìn', 12_500_000, 'VND'],
    ['tiền điện tháng 2 450k', 450_000, 'VND'],
    ['cho ba 500k', 500_000, 'VND'],
    ['500k cai ao', 500_000, 'VND'],
    ['rua xe may 20 nghin', 20_000, 'VND'],
    ['2 ly trà sữa mỗi ly 30k', 60_000, 'VND'],
    ['bún bò 40k à nhầm 45k', 45_000, 'VND'],
    ['fifteen dollars and seventy five cents for parking', 1575, 'USD'],
    ['€12,50 pizza', 1250, 'EUR'],
    ['bought 2 pounds of beef for $12', 1200, 'USD'],
    ['bought a 4k tv for $500', 50_000, 'USD'],
  ])('reads the amount of %j', async (text, amountMinor, currency) => {
    expect((await sendMessages(text)).actions).toMatchObject([{ amountMinor, currency }]);
  });

  it("reads $ as the user's own dollar", async () => {
    expect((await sendMessages('lunch $12', { baseCurrency: 'AUD' })).actions).toMatchObject([
      { currency: 'AUD' },
    ]);
  });

  it.each([
    ['got a 250k refund', 'income'],
    ['John paid me back 200k', 'income'],
    ['got charged 99k for icloud', 'expense'],
    ['mẹ cho 2 triệu', 'income'],
    ['bạn trả nợ 200k', 'income'],
    ['trả nợ bạn 200k', 'expense'],
    ['trả lương giúp việc 4tr', 'expense'],
    ['an voi ban 200k', 'expense'],
    ['di cho het 2 tram', 'expense'],
    ['Got gas 40k.', 'expense'],
    ['nhan luong 12tr rồi nhe', 'income'],
    ['thu 5 trieu ban hang', 'income'],
  ])('reads %j as %s', async (text, transactionType) => {
    expect((await sendMessages(text)).actions).toMatchObject([{ transactionType }]);
  });

  it.each([
    ['coffee 30k this morning', '2027-03-10'],
    ['last friday movie tickets 280k', '2027-03-05'],
    ['on the 28th I bought shoes for 800k', '2027-02-28'],
    ['paid 30k for parking on 3/5', '2027-03-05'],
    ['ngày 5/3 đóng tiền mạng 220k', '2027-03-05'],
    ['thứ 7 tuần trước đi ăn lẩu 450k', '2027-03-06'],
    ["bought a 400k cake for tomorrow's party", '2027-03-10'],
  ])('dates %j', async (text, date) => {
    expect((await sendMessages(text)).actions).toMatchObject([{ date }]);
  });

  it.each([
    ['do an thu cung 200k bang vi tiet kiem', { categoryId: 'pets', walletId: 'savings' }],
    ['phở 50k tiền mặt', { walletId: 'cash', paymentMethod: 'cash' }],
    ['power bank 300k', { walletId: null, note: 'Power bank' }],
  ])("resolves the user's names in %j", async (text, expected) => {
    const { wallets, categories } = createContext();
    const { actions } = await sendMessages(text, {
      wallets: [...wallets, { id: 'savings', name: '🐷 Tiết kiệm' }, { id: 'symbols', name: '(*' }],
      categories: [
        ...categories,
        { id: 'pets', name: 'Thú cưng', kind: 'expense', defaultKey: null },
      ],
    });
    expect(actions).toMatchObject([expected]);
  });
});
