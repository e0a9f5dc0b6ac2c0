import { text } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { buildTestTransaction, buildTestWallet } from '../support/records';
import { expect, getButton, openTab, test } from './support';

const records = {
  wallet: [buildTestWallet()],
  transaction: [buildTestTransaction({ note: 'Phở bò' })],
};

async function confirmDialog(page: Page, name: string) {
  await getButton(page.getByRole('dialog'), name).click();
}

test('acceptance 10: after 61 s in the background the prompt appears before any data', async ({
  signIn,
}) => {
  const phone = await signIn({ settings: { biometrics: 'prompt' } });
  const { page, biometricPrompt } = phone;
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await phone.answerBiometricPrompt('success');
  await getButton(page, 'Back').click();
  await openTab(page, 'Water');
  await getButton(page, 'Custom amount').click();
  const amountField = page.getByRole('textbox', { name: 'Amount' });
  await amountField.fill('33');

  await phone.setLifecycle('inactive');
  await expect(page.getByRole('dialog').getByText('Homnay is locked')).toBeVisible();
  await phone.setLifecycle('background');
  await phone.advanceClock(61_000);
  await phone.setLifecycle('active');

  await expect(biometricPrompt).toBeVisible();
  await phone.answerBiometricPrompt('cancelled');
  await expect(amountField).toBeHidden();
  await expect(page.getByText('Today’s drinks')).toBeHidden();
  await page.keyboard.press('Escape');
  await confirmDialog(page, 'Unlock');
  await phone.answerBiometricPrompt('success');
  await expect(amountField).toHaveValue('33');

  await page.reload();
  await expect(biometricPrompt).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(0);
});

test('neither a notification press nor a clock that is set back skips the lock', async ({
  signIn,
}) => {
  const phone = await signIn({ settings: { biometrics: 'success' } });
  const { page } = phone;
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await phone.updateSettings({ biometrics: 'cancelled' });
  await phone.setLifecycle('background');
  await phone.advanceClock(-3_600_000);

  await phone.pressNotification('unknown');
  await phone.setLifecycle('active');

  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
  await phone.updateSettings({ biometrics: 'success' });
  await getButton(page, 'Unlock').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a double tap on Save creates one record', async ({ signIn, backend }) => {
  const { page, email } = await signIn();
  await openTab(page, 'Calendar');
  await getButton(page, 'Add event').first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');

  await getButton(page, 'Save').evaluate(button => [button.click(), button.click()]);

  await expect(getButton(page, /Dentist/)).toHaveCount(1);
  await expect.poll(() => backend.pullRecords(email, 'event')).toHaveLength(1);
});

test('acceptance 12: switching to Vietnamese changes the labels without a restart', async ({
  signIn,
}) => {
  const { page } = await signIn({
    records,
    now: '2027-03-10T09:00',
    settings: { biometrics: 'notEnrolled' },
  });
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  await expect(page.getByText('Set up face or fingerprint recognition')).toBeVisible();

  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await expect(page.getByRole('heading', { name: 'Cài đặt' })).toBeVisible();
  await getButton(page, 'Quay lại').click();
  await expect(page.getByRole('tab')).toHaveText([
    'Trang chủ',
    'Thu chi',
    'Trợ lý',
    'Nước',
    'Lịch',
  ]);
  await expect(page.getByText('Thứ Tư, 10 tháng 3')).toBeVisible();
  await openTab(page, 'Thu chi');
  await expect(getButton(page, /Phở bò/)).toContainText(/Ăn uống.*50\.000/);
});

test('both exports work offline', async ({ signIn }) => {
  const { page, updateSettings } = await signIn({ records });
  await updateSettings({ isOnline: false });
  await getButton(page, 'Settings').click();

  for (const name of [/^Export transactions/, /^Export everything/]) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, name).click(),
    ]);
    expect(await text(await download.createReadStream())).toContain('"Phở bò"');
  }
});

test('sign-out warns about unsynced changes and revokes the token', async ({ signIn }) => {
  const { page, updateSettings } = await signIn();
  await updateSettings({ isOnline: false });
  await getButton(page, 'Settings').click();
  await getButton(page, /^Assistant personality/).click();
  await page.getByRole('radio', { name: 'Playful' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not been synced');
  await updateSettings({ isOnline: true });
  await expect(page.getByRole('dialog')).toContainText('comes back when you sign in again');

  const revocation = page.waitForResponse('**/auth/sign-out');
  await confirmDialog(page, 'Sign out');

  expect((await revocation).status()).toBe(204);
  await expect(page.getByText('Welcome to Homnay')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Welcome to Homnay')).toBeVisible();
});

test('deleting the account keeps everything until the server has deleted it', async ({
  signIn,
  backend,
}) => {
  const { page, email, updateSettings } = await signIn({ records });
  await updateSettings({ isOnline: false });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete everything');
  await expect(page.getByText('Homnay could not be reached')).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();

  await updateSettings({ isOnline: true });
  await getButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete everything');

  await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible();
  expect(await backend.pullRecords(email, 'transaction')).toEqual([]);
});

test('a crash shows a notice, is reported with consent and can be recovered from', async ({
  signIn,
  consoleErrors,
}) => {
  const { page } = await signIn({ hasDiagnosticsConsent: true });
  const numberFormat = await page.evaluateHandle(() => Intl.NumberFormat);
  await page.evaluate(() => Object.assign(Intl, { NumberFormat: undefined }));
  const report = page.waitForResponse('**/diagnostics/crashes');

  await getButton(page, 'Settings').click();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  expect((await report).status()).toBe(204);
  await numberFormat.evaluate(NumberFormat => void Object.assign(Intl, { NumberFormat }));
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Scan receipt')).toBeVisible();
  consoleErrors.length = 0;
});

test('an uncaught error outside rendering is reported without its message', async ({
  signIn,
  consoleErrors,
}) => {
  const { page } = await signIn({ hasDiagnosticsConsent: true });
  const report = page.waitForRequest('**/diagnostics/crashes');

  await page.evaluate(() =>
    setTimeout(() => {
      throw new RangeError('Phở bò');
    })
  );

  const body = (await report).postData();
  expect(body).toContain('RangeError');
  expect(body).not.toContain('Phở bò');
  consoleErrors.length = 0;
});
