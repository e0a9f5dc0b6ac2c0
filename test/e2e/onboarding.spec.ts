import type { Page } from '@playwright/test';

import { renderSample } from '../../dev/samples';
import { expect, getButton, openTab, test } from './support';

async function requestLink(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send link').click();
}

async function expectReceiptUnderMoney(page: Page) {
  await openTab(page, 'Money');
  await getButton(page, /Juniper Street Diner/i).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('48.14');
  const photo = getButton(page, 'View photo').locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
}

test(
  'a new user signs in by mail, scans a receipt and finds it on a second phone',
  { tag: '@scan' },
  async ({ launchApp, backend, signInOnSecondPhone }) => {
    const phone = await launchApp({ settings: { notifications: 'undetermined' } });
    const { page, email } = phone;
    await getButton(page, 'Continue').click();
    await requestLink(page, ` ${email.toUpperCase()} `);
    await expect(page.getByText('Check your mail')).toBeVisible();
    const [mail] = await backend.listMails(email);
    await (await page.context().newPage()).goto(mail.link);
    await page.bringToFront();

    await page.getByRole('textbox', { name: 'Weight' }).fill('7000');
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('alert')).toHaveText('Enter between 20 and 400 kg');
    await page.getByRole('textbox', { name: 'Weight' }).fill('70,5');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Skip').click();
    await page.getByRole('switch', { name: 'AI processing', checked: false }).click();
    await getButton(page, 'Get started').click();

    await openTab(page, 'Chat');
    await phone.queuePhotos(await renderSample('dinerEn'));
    await getButton(page, 'Scan a photo').click();
    await getButton(page, 'Take photo').click();
    await getButton(page.getByRole('dialog'), /^Scan/).click();
    await getButton(page, 'Confirm').click({ timeout: 60_000 });
    await expect(getButton(page, '28 credits')).toBeVisible();
    await expect
      .poll(() => backend.pullRecords(email, 'transaction'))
      .toMatchObject([{ amountMinor: 4814, currency: 'USD', source: 'ocr' }]);
    expect(await backend.pullRecords(email, 'profile')).toMatchObject([{ weightKg: 70.5 }]);

    await page.reload();
    await expectReceiptUnderMoney(page);
    await expectReceiptUnderMoney((await signInOnSecondPhone(phone)).page);
  }
);

test('sign-in recovers from a bad address, no connection, a restart and an expired link', async ({
  launchApp,
  backend,
}) => {
  const { page, email, updateSettings, openSignInLink } = await launchApp();
  await getButton(page, 'Continue').click();
  await requestLink(page, 'name@');
  await expect(page.getByRole('alert')).toHaveText('Enter an address like name@example.com');

  await updateSettings({ isOnline: false });
  await requestLink(page, email);
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await updateSettings({ isOnline: true });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Check your mail')).toBeVisible();

  await page.reload();
  await openSignInLink('expired-token');
  await expect(page.getByRole('alert')).toContainText('Link expired');
  await getButton(page, 'Resend link').click();
  await expect.poll(() => backend.listMails(email)).toHaveLength(2);
  const [mail] = await backend.listMails(email);
  await openSignInLink(mail.token);

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
});

test.describe('on a Vietnamese device', () => {
  test.use({ locale: 'vi-VN' });

  test('onboarding starts in Vietnamese and keeps another choice', async ({ launchApp }) => {
    const { page } = await launchApp();
    await expect(getButton(page, 'Tiếp tục')).toBeVisible();
    await page.getByRole('radio', { name: 'English' }).click();
    await page.reload();
    await expect(getButton(page, 'Continue')).toBeVisible();
  });
});
