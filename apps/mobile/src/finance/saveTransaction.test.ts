import { LIMITS } from '@homnay/contracts';
import { quoteRate } from '@homnay/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createFinanceSession, TEST_RATE_TABLE } from '../../../../test/support/finance';
import { selectRecords } from '../database';
import { buildTransaction } from './buildTransaction';
import { readRateContext, saveRateTable } from './rateCache';
import { saveTransaction } from './saveTransaction';
import {
  buildEmptyValues,
  buildStoredValues,
  createTransactionFormSchema,
  type TransactionFormValues,
} from './transactionForm';
import { readDashboard } from './transactionList';

/** The first `submitForm` creates a transaction, and later calls edit it. */
async function createEditor() {
  const session = await createFinanceSession();
  const query = selectRecords(session.db, 'transaction');

  async function submitForm(values: Partial<TransactionFormValues>) {
    const stored = (await query.executeTakeFirst()) ?? null;
    const context = await readRateContext(session.db);
    const schema = createTransactionFormSchema(session.t, request =>
      quoteRate(request, context, true)
    );
    const initialValues = stored
      ? buildStoredValues(stored)
      : buildEmptyValues('2027-03-10', 'VND', null);
    await saveTransaction(
      session,
      stored,
      schema.parse({ ...initialValues, categoryId: 'expense:food', ...values })
    );
    return query.executeTakeFirstOrThrow();
  }

  return { ...session, submitForm };
}

describe('the transaction form', () => {
  it.each([
    ['3,75', 'USD', 375],
    ['45.000', 'VND', 45_000],
    ['45,000', 'VND', 45_000],
    ['45.000đ', 'VND', 45_000],
    ['30k', 'VND', 30_000],
    ['1tr2', 'VND', 1_200_000],
    ['1,5 triệu', 'VND', 1_500_000],
    ['R$ 2.350,00', 'BRL', 235_000],
    ['JPY 1,280', 'JPY', 1280],
    ['KWD 12.345', 'KWD', 12_345],
  ])('saves %j in %s as %i, unchanged after an edit', async (amount, currency, amountMinor) => {
    const { setBaseCurrency, submitForm } = await createEditor();
    await setBaseCurrency(currency);
    const saved = await submitForm({ amount, currency });
    expect(saved).toMatchObject({ amountMinor, currency, source: 'manual' });
    expect(await submitForm({})).toEqual(saved);
  });

  it.each([
    [{ amount: '' }, 'amount', 'Enter an amount'],
    [{ amount: '0' }, 'amount', 'above zero'],
    [{ amount: '-5' }, 'amount', 'above zero'],
    [{ amount: 'abc' }, 'amount', 'Enter a number'],
    [{ amount: '9'.repeat(15) }, 'amount', 'too large'],
    [{ amount: '9'.repeat(11), currency: 'USD' }, 'amount', 'converted amount is too large'],
    [{ amount: '10', currency: 'THB' }, 'rate', 'no exchange rate for THB'],
    [{ amount: '10', categoryId: null }, 'categoryId', 'required'],
  ])('refuses %j beside the field %s', async (values, fieldName, message) => {
    const { submitForm } = await createEditor();
    await expect(submitForm(values)).rejects.toMatchObject({
      issues: [{ path: [fieldName], message: expect.stringContaining(message) }],
    });
  });

  it('keeps the date across three saves in Los Angeles', async () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    onTestFinished(() => void vi.unstubAllEnvs());
    const { submitForm } = await createEditor();
    await submitForm({ amount: '30k', date: '2026-08-01' });
    await submitForm({});
    expect((await submitForm({})).date).toBe('2026-08-01');
  });

  it('keeps the captured rate when the note is edited', async () => {
    const { db, store, submitForm } = await createEditor();
    await submitForm({ amount: '10', currency: 'USD' });
    await saveRateTable(store, { ...TEST_RATE_TABLE, rates: { USD: '1', VND: '26000' } });
    await submitForm({ note: 'Taxi' });
    const { summary } = await readDashboard(db, { month: '2027-03', walletId: null });
    expect(summary.expense.amountMinor).toBe(250_000);
  });

  it("keeps a scan's text and printed figures when its currency is corrected", async () => {
    const { saveTransactions, submitForm } = await createEditor();
    await saveTransactions({
      source: 'ocr',
      amountMinor: 12,
      receiptText: 'Tea 12',
      lineItems: [{ name: 'Tea', quantity: 1, amountMinor: 12 }],
    });
    expect(await submitForm({ currency: 'USD' })).toMatchObject({
      source: 'ocr',
      amountMinor: 1200,
      rateToBase: '25000',
      receiptText: 'Tea 12',
      lineItems: [{ amountMinor: 1200 }],
    });
  });
});

describe('buildTransaction', () => {
  const input = {
    type: 'expense',
    amountMinor: 100,
    currency: 'VND',
    date: '2027-03-10',
    walletId: 'cash',
    categoryId: null,
    source: 'chat',
  } as const;

  it.each([
    ['missingRate', { currency: 'THB' }],
    ['tooLarge', { currency: 'USD', amountMinor: LIMITS.amountMinor }],
  ])('rejects with the reason %s', async (reason, fields) => {
    const session = await createFinanceSession();
    await expect(
      buildTransaction(session.db, session, { ...input, ...fields })
    ).rejects.toMatchObject({ name: 'ConversionError', reason });
  });

  it.each([null, 'deleted', 'income:salary'])(
    'replaces categoryId %j with "other"',
    async categoryId => {
      const session = await createFinanceSession();
      const transaction = await buildTransaction(session.db, session, { ...input, categoryId });
      expect(transaction.categoryId).toBe('expense:other');
    }
  );
});
