import type { Page } from '@playwright/test';

import { renderReceipt } from '../../dev/samples';
import { buildTestTransaction, buildTestWallet } from '../support/records';
import { expect, test } from './support';

const now = '2027-03-10T14:30';
const FOOD_BUDGET = {
  id: 'expense:food:2027-01',
  categoryId: 'expense:food',
  month: '2027-01',
  limitMinor: 100_000,
  currency: 'VND',
};

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const findText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
const findTotal = (page: Page, name: string) =>
  page.getByRole('group', { name: 'Summary' }).getByText(name, { exact: true }).locator('..');
const openMoney = (page: Page) => page.getByRole('tab', { name: 'Money' }).click();

async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await pressButton(page, new RegExp(`^${fieldLabel},`));
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('button', { name: `${fieldLabel}, ${optionName}` })).toBeVisible();
}

async function addFoodExpense(page: Page, amount: string) {
  await pressButton(page, 'Add transaction');
  await fillField(page, 'Amount', amount);
  await selectOption(page, 'Category', 'Food');
  await pressButton(page, 'Save');
}

test('acceptance 2: a Food expense shows in the totals and as the only pie slice', async ({
  signIn,
}) => {
  const { page } = await signIn();
  await openMoney(page);
  await pressButton(page, 'Add wallet');
  await fillField(page, 'Name', 'Cash');
  await expect(page.getByRole('button', { name: 'Currency, VND' })).toBeVisible();
  await pressButton(page, 'Save');
  await addFoodExpense(page, '50,000');

  await expect(findTotal(page, 'Expenses')).toHaveText('Expenses50,000 ₫');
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

  await openMoney(page);
  await pressButton(page, /^Budgets/);
  await pressButton(page, 'Add budget');
  await selectOption(page, 'Category', 'Food');
  await fillField(page, 'Monthly limit', '100k');
  await pressButton(page, 'Save');
  await expect(findText(page, '70,000 ₫ of 100,000 ₫')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(barFill).toHaveCSS('background-color', 'rgb(4, 120, 87)');

  await addFoodExpense(page, '15,000');
  await expect.poll(listAlertTitles).toEqual(['Food budget: 80% reached']);
  await expect(barFill).toHaveCSS('background-color', 'rgb(245, 158, 11)');

  await addFoodExpense(page, '20,000');
  await expect
    .poll(listAlertTitles)
    .toEqual(['Food budget: 80% reached', 'Food budget: over 100%']);
  await expect(barFill).toHaveCSS('background-color', 'rgb(185, 28, 28)');
  await expect(findText(page, '5,000 ₫ over')).toBeVisible();
});

test('an expense after local midnight alerts in the app for the new month when notifications are denied', async ({
  signIn,
}) => {
  const phone = await signIn({
    now: '2027-01-31T17:30Z',
    settings: { notifications: 'denied' },
    records: { budget: [FOOD_BUDGET] },
  });
  await openMoney(phone.page);
  await addFoodExpense(phone.page, '90k');

  await expect(
    findText(phone.page, 'You have spent 90,000 ₫ of 100,000 ₫ in February 2027.')
  ).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Food Cash −90,000 ₫' })).toBeVisible();
  expect((await phone.listNotifications()).delivered).toEqual([]);
});

test('the dashboard rolls over to the new month after a save', async ({ signIn }) => {
  const phone = await signIn({ now: '2027-01-31T23:00' });
  await openMoney(phone.page);
  await addFoodExpense(phone.page, '50k');
  await expect(findTotal(phone.page, 'Expenses')).toHaveText('Expenses50,000 ₫');

  await phone.setLifecycle('background');
  await phone.advanceClock(61 * 60_000);
  await phone.setLifecycle('active');

  await expect(findText(phone.page, 'February 2027')).toBeVisible();
});

test('a foreign expense keeps its form after an error, takes the charged amount and opens its month', async ({
  signIn,
}) => {
  const phone = await signIn({ now });
  const { page } = phone;
  await openMoney(page);
  await pressButton(page, 'Add transaction');
  await fillField(page, 'Amount', '0');
  await fillField(page, 'Note', 'Airport coffee');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an amount above zero',
    'This is required',
  ]);

  await selectOption(page, 'Category', 'Food');
  await selectOption(page, 'Currency', 'USD');
  await fillField(page, 'Amount', '3,75');
  await expect(findText(page, 'Read as $3.75')).toBeVisible();
  await pressButton(page, /^Date,/);
  await phone.pickDateTime('2027-01-20');
  await pressButton(page, /^Exchange rate \(estimated\), 1 USD/);
  await page.getByRole('tab', { name: 'Amount charged' }).click();
  await fillField(page, 'Amount on your bank statement', '97.000');
  await pressButton(page, 'Use this rate');
  await phone.queuePhotos(await renderReceipt(['CAFE', ['Total', '87.000']]));
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Choose from library');
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(findText(page, 'January 2027')).toBeVisible();
  await expect(findTotal(page, 'Expenses')).toHaveText('Expenses97,000 ₫');
  await pressButton(page, /^Airport coffee.*\$3\.75/);
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(findText(page, 'No transactions in this month')).toBeVisible();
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
    await openMoney(page);
    await pressButton(page, 'Search transactions');
    await fillField(page, 'Search transactions', 'chuoi nuong');
    await pressButton(page, /^Mộc Lam Coffee Food · Unassigned “2 Bánh chuối nướng/);

    await expect(findText(page, '64,000 ₫')).toBeVisible();
    await expect(findText(page, '92 Bạch Đằng')).toHaveCSS('user-select', 'text');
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
  await openMoney(page);
  await pressButton(page, 'Manage');
  await pressButton(page, 'Wallets');
  await pressButton(page, /^Cash/);
  for (const [name, message] of Object.entries({
    ' ': 'This is required',
    ['x'.repeat(41)]: 'Use at most 40 characters',
    bank: 'That name is already in use',
  })) {
    await fillField(page, 'Name', name);
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(message);
  }

  await pressButton(page, 'Delete');
  await pressButton(page, 'Move and delete');
  await pressButton(page, 'Bank VND');
  await expect(page.getByRole('button', { name: 'Opened with' })).toHaveText([/^Bank.*950,000/]);
});

test('a renamed category keeps its transactions, and an archived one leaves the picker', async ({
  signIn,
}) => {
  const { page } = await signIn({
    now,
    records: { wallet: [buildTestWallet()], transaction: [buildTestTransaction()] },
  });
  await openMoney(page);
  await pressButton(page, 'Manage');
  await pressButton(page, 'Categories');
  await pressButton(page, 'Food');
  await fillField(page, 'Name', 'Eating out');
  await page.getByRole('switch', { name: 'Archived' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Eating out Cash' })).toBeVisible();
  await pressButton(page, 'Add transaction');
  await pressButton(page, /^Category,/);
  await expect(page.getByRole('radio').first()).toHaveText('Groceries');
});

test('the Transfer category can be archived and not deleted', async ({ signIn }) => {
  const { page } = await signIn();
  await openMoney(page);
  await pressButton(page, 'Manage');
  await pressButton(page, 'Categories');
  await pressButton(page, /^Transfer/);

  await expect(page.getByRole('switch', { name: 'Archived' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
});
