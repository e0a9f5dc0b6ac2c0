import type { Page } from '@playwright/test';

import { renderReceipt } from '../../dev/samples';
import { buildTestTransaction, buildTestWallet } from '../support/records';
import { expect, getButton, openTab, test } from './support';

const now = '2027-03-10T14:30';
const FOOD_BUDGET = {
  id: 'expense:food:2027-01',
  categoryId: 'expense:food',
  month: '2027-01',
  limitMinor: 100_000,
  currency: 'VND',
};

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
const getTotal = (page: Page, name: string) =>
  page.getByRole('group', { name: 'Summary' }).getByText(name, { exact: true }).locator('..');

async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await getButton(page, new RegExp(`^${fieldLabel},`)).click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('button', { name: `${fieldLabel}, ${optionName}` })).toBeVisible();
}

async function addFoodExpense(page: Page, amount: string) {
  await getButton(page, 'Add transaction').click();
  await fillField(page, 'Amount', amount);
  await selectOption(page, 'Category', 'Food');
  await getButton(page, 'Save').click();
}

test('acceptance 2: a Food expense shows in the totals and as the only pie slice', async ({
  signIn,
}) => {
  const { page } = await signIn();
  await openTab(page, 'Money');
  await getButton(page, 'Add wallet').click();
  await fillField(page, 'Name', 'Cash');
  await expect(getButton(page, /Currency, VND/)).toBeVisible();
  await getButton(page, 'Save').click();
  await addFoodExpense(page, '50,000');

  await expect(getTotal(page, 'Expenses')).toHaveText('Expenses50,000 ₫');
  const pie = page.getByRole('img', { name: 'Spending by category' });
  await expect(pie.locator('svg > *')).toHaveCount(1);
  await expect(pie.locator('..')).toHaveText('Food100%');
});

test('acceptance 3: a budget alerts once at 80% and once above 100%, and turns red', async ({
  signIn,
}) => {
  const transaction = [buildTestTransaction({ amountMinor: 70_000 })];
  const phone = await signIn({ now, records: { wallet: [buildTestWallet()], transaction } });
  const { page } = phone;
  const barFill = page.getByRole('progressbar', { name: 'Food' }).locator('div');
  const listAlertTitles = async () =>
    (await phone.listNotifications()).delivered
      .filter(({ id }) => id.startsWith('budget:'))
      .map(({ title }) => title)
      .sort();

  await openTab(page, 'Money');
  await getButton(page, /^Budgets/).click();
  await getButton(page, 'Add budget').click();
  await selectOption(page, 'Category', 'Food');
  await fillField(page, 'Monthly limit', '100k');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '70,000 ₫ of 100,000 ₫')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(barFill).toHaveCSS('background-color', 'rgb(4, 120, 87)');

  await addFoodExpense(page, '15,000');
  await expect.poll(listAlertTitles).toEqual(['Food budget: 80% reached']);
  await expect(barFill).toHaveCSS('background-color', 'rgb(245, 158, 11)');

  await addFoodExpense(page, '20,000');
  await expect
    .poll(listAlertTitles)
    .toEqual(['Food budget: 80% reached', 'Food budget: over 100%']);
  await expect(barFill).toHaveCSS('background-color', 'rgb(185, 28, 28)');
  await expect(getVisibleText(page, '5,000 ₫ over')).toBeVisible();
});

test('an expense after local midnight alerts in the app for the new month when notifications are denied', async ({
  signIn,
}) => {
  const phone = await signIn({
    now: '2027-01-31T17:30Z',
    settings: { notifications: 'denied' },
    records: { budget: [FOOD_BUDGET] },
  });
  await openTab(phone.page, 'Money');
  await addFoodExpense(phone.page, '90k');

  await expect(
    getVisibleText(phone.page, 'You have spent 90,000 ₫ of 100,000 ₫ in February 2027.')
  ).toBeVisible();
  await expect(getButton(phone.page, 'Food Cash −90,000 ₫')).toBeVisible();
  expect((await phone.listNotifications()).delivered).toEqual([]);
});

test('the dashboard rolls over to the new month after a save', async ({ signIn }) => {
  const phone = await signIn({ now: '2027-01-31T23:00' });
  await openTab(phone.page, 'Money');
  await addFoodExpense(phone.page, '50k');
  await expect(getTotal(phone.page, 'Expenses')).toHaveText('Expenses50,000 ₫');

  await phone.setLifecycle('background');
  await phone.advanceClock(61 * 60_000);
  await phone.setLifecycle('active');

  await expect(getVisibleText(phone.page, 'February 2027')).toBeVisible();
});

test('a foreign expense keeps its form after an error, takes the charged amount and opens its month', async ({
  signIn,
}) => {
  const phone = await signIn({ now });
  const { page } = phone;
  await openTab(page, 'Money');
  await getButton(page, 'Add transaction').click();
  await fillField(page, 'Amount', '0');
  await fillField(page, 'Note', 'Airport coffee');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an amount above zero',
    'This is required',
  ]);

  await selectOption(page, 'Category', 'Food');
  await selectOption(page, 'Currency', 'USD');
  await fillField(page, 'Amount', '3,75');
  await expect(getVisibleText(page, 'Read as $3.75')).toBeVisible();
  await getButton(page, /^Date,/).click();
  await phone.pickDateTime('2027-01-20');
  await getButton(page, /^Exchange rate \(estimated\), 1 USD/).click();
  await openTab(page, 'Amount charged');
  await fillField(page, 'Amount on your bank statement', '97.000');
  await getButton(page, 'Use this rate').click();
  await phone.queuePhotos(await renderReceipt(['CAFE', ['Total', '87.000']]));
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Choose from library').click();
  await expect(getButton(page, 'View photo')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'January 2027')).toBeVisible();
  await expect(getTotal(page, 'Expenses')).toHaveText('Expenses97,000 ₫');
  await getButton(page, /^Airport coffee.*\$3\.75/).click();
  await expect(getButton(page, 'View photo')).toBeVisible();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getVisibleText(page, 'No transactions in this month')).toBeVisible();
});

test(
  'search finds a receipt of another month by one of its words',
  { tag: '@scan' },
  async ({ signIn }) => {
    const receipt = buildTestTransaction({
      source: 'ocr',
      date: '2026-11-09',
      merchant: 'Mộc Lam Coffee',
      receiptText: 'Mộc Lam Coffee\n92 Bạch Đằng\n2 Bánh chuối nướng 64.000',
      lineItems: [{ name: 'Bánh chuối nướng', quantity: 2, amountMinor: 64_000 }],
    });
    const { page } = await signIn({ now, records: { transaction: [receipt] } });
    await openTab(page, 'Money');
    await getButton(page, 'Search transactions').click();
    await fillField(page, 'Search transactions', 'chuoi nuong');
    await getButton(page, /^Mộc Lam Coffee Food · Unassigned “2 Bánh chuối nướng/).click();

    await expect(getVisibleText(page, '64,000 ₫')).toBeVisible();
    await expect(getVisibleText(page, '92 Bạch Đằng')).toHaveCSS('user-select', 'text');
  }
);

test('a wallet with transactions is deleted only after they are moved', async ({ signIn }) => {
  const wallet = [
    buildTestWallet(),
    buildTestWallet({ id: 'bank', name: 'Bank', openingBalanceMinor: 1_000_000 }),
  ];
  const { page } = await signIn({
    now,
    records: { wallet, transaction: [buildTestTransaction()] },
  });
  await openTab(page, 'Money');
  await getButton(page, 'Manage').click();
  await getButton(page, 'Wallets').click();
  await getButton(page, /^Cash/).click();
  for (const [name, message] of Object.entries({
    ' ': 'This is required',
    ['x'.repeat(41)]: 'Use at most 40 characters',
    bank: 'That name is already in use',
  })) {
    await fillField(page, 'Name', name);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(message);
  }

  await getButton(page, 'Delete').click();
  await getButton(page, 'Move and delete').click();
  await getButton(page, 'Bank VND').click();
  await expect(getButton(page, /Opened with/)).toHaveText([/^Bank.*950,000/]);
});

test('a renamed category keeps its transactions, and an archived one leaves the picker', async ({
  signIn,
}) => {
  const { page } = await signIn({
    now,
    records: { wallet: [buildTestWallet()], transaction: [buildTestTransaction()] },
  });
  await openTab(page, 'Money');
  await getButton(page, 'Manage').click();
  await getButton(page, 'Categories').click();
  await getButton(page, 'Food').click();
  await fillField(page, 'Name', 'Eating out');
  await page.getByRole('switch', { name: 'Archived' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Eating out Cash/)).toBeVisible();
  await getButton(page, 'Add transaction').click();
  await getButton(page, /^Category,/).click();
  await expect(page.getByRole('radio').first()).toHaveText('Groceries');
});

test('the Transfer category can be archived and not deleted', async ({ signIn }) => {
  const { page } = await signIn();
  await openTab(page, 'Money');
  await getButton(page, 'Manage').click();
  await getButton(page, 'Categories').click();
  await getButton(page, /^Transfer/).click();

  await expect(page.getByRole('switch', { name: 'Archived' })).toBeVisible();
  await expect(getButton(page, /Delete/)).toBeHidden();
});
