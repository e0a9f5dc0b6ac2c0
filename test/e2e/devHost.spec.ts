import { createHash, randomUUID } from 'node:crypto';

import type { FrameLocator, Page } from '@playwright/test';

import { renderSample } from '../../dev/samples';
import { expect, getButton, test } from './support';

async function requestSignInLink(app: Page | FrameLocator, email: string) {
  await getButton(app, 'Continue').click();
  await app.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(app, 'Send link').click();
  await expect(app.getByText('Check your mail')).toBeVisible();
}

function getServices(page: Page) {
  return page.waitForFunction(() => (window.frames[0] ?? window).device?.services);
}

test.describe('dev panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });
  test.beforeEach(({ page }) => page.goto('/'));

  test('signs in with the test login, and keeps the session and switches after a reload', async ({
    page,
  }) => {
    const tabBar = page.frameLocator('iframe').getByRole('tablist');
    await page.getByLabel('Test login address').fill(`${randomUUID()}@homnay.test`);
    await getButton(page, 'Test login').click();
    await expect(tabBar).toHaveCSS('width', '390px');
    await page.getByRole('switch', { name: 'Offline' }).check();

    await page.reload();

    await expect(tabBar).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Offline' })).toBeChecked();
    const services = await getServices(page);
    await expect(services.evaluate(({ fetch }) => fetch('/', {}))).rejects.toThrow(
      'Network request failed'
    );
  });

  test('follows the quick start from the test login to a confirmed sample', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await page.getByLabel('Test login address').fill(`${randomUUID()}@homnay.test`);
    await getButton(page, 'Test login').click();

    for (const name of [
      'Scan receipt',
      'Choose from library',
      /^Café, 145/,
      /^Scan for/,
      'Confirm',
    ]) {
      await getButton(app, name).click();
    }

    await expect(app.getByRole('group', { name: 'Saved entry' })).toContainText('145,000');
  });

  test('signs in the waiting app from the inbox', async ({ page }) => {
    const app = page.frameLocator('iframe');
    const email = `${randomUUID()}@homnay.test`;
    await requestSignInLink(app, email);

    await page.getByRole('listitem').filter({ hasText: email }).getByRole('button').click();

    await expect(app.getByRole('heading', { name: 'About you' })).toBeVisible();
  });

  test('returns the selected sample from the camera once', async ({ page }) => {
    const sampleButton = getButton(page, /Diner/);
    await sampleButton.click();

    const services = await getServices(page);
    const { sha256 } = await services.evaluate(async ({ imagePicker, openPhotoStore }) => {
      const [photo] = await imagePicker.capturePhoto();
      return openPhotoStore('user').importPhoto('media', photo);
    });

    expect(sha256).toBe(
      createHash('sha256')
        .update(await renderSample('dinerEn'))
        .digest('hex')
    );
    await expect(sampleButton).toHaveAttribute('aria-pressed', 'false');
  });
});

test.describe('dev host in a narrow window', () => {
  test('passes a mailed link from another tab to the waiting app', async ({
    launchApp,
    backend,
    context,
  }) => {
    const { page, email } = await launchApp();
    await requestSignInLink(page, email);
    const [mail] = await backend.listMails(email);

    await (await context.newPage()).goto(mail.link);

    await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  });

  test('launches the app from a mailed link', async ({ launchApp, backend }) => {
    const { page, email } = await launchApp();
    await requestSignInLink(page, email);
    const [mail] = await backend.listMails(email);

    await page.goto(mail.link);

    await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  });

  test('ignores a link that is opened while signed in', async ({ signIn }) => {
    const { page, openSignInLink } = await signIn();
    await openSignInLink('a'.repeat(43));

    await getButton(page, 'Settings').click();
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await getButton(page, 'Continue').click();

    await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
    await expect(page.getByText('Link expired')).toHaveCount(0);
  });

  test('returns a chosen file from the library', async ({ signIn }) => {
    const { page } = await signIn();
    const fileChooser = page.waitForEvent('filechooser');

    for (const name of ['Scan receipt', 'Choose from library', 'Choose a file']) {
      await getButton(page, name).click();
    }
    const buffer = await renderSample('dinerEn');
    await (await fileChooser).setFiles({ name: 'diner.jpg', mimeType: 'image/jpeg', buffer });

    await expect(getButton(page, 'Scan for 2 credits')).toBeVisible();
  });

  test('runs the app in one tab at a time', async ({ signIn, context }) => {
    const { page } = await signIn();
    const secondTab = await context.newPage();
    await secondTab.goto('/');
    await expect(secondTab.getByText('Homnay is open in another tab')).toBeVisible();

    await page.close();

    await expect(secondTab.getByRole('tablist')).toBeVisible();
  });

  test('keeps committed rows, and only those, across an immediate reload', async ({
    launchApp,
  }) => {
    const { page } = await launchApp();
    await (
      await getServices(page)
    ).evaluate(async ({ sqlite }) => {
      const { execute } = await sqlite.openDatabase('test');
      const script = `create table item (id); begin; insert into item values (1); commit;
        insert into item values (2); begin; insert into item values (3)`;
      for (const sql of script.split(';')) await execute(sql, []);
    });

    await page.reload();

    const rows = await (
      await getServices(page)
    ).evaluate(async ({ sqlite }) => {
      const { execute } = await sqlite.openDatabase('test');
      return execute('select id from item', []);
    });
    expect(rows).toEqual([{ id: 1 }, { id: 2 }]);
  });

  test('delivers a notification when the clock passes its time', async ({ launchApp }) => {
    const phone = await launchApp({ now: '2030-05-01T08:00' });
    await (
      await getServices(phone.page)
    ).evaluate(async ({ notifier }) => {
      await notifier.schedule('second', new Date('2030-05-01T10:00'), 'Title', 'Body');
      await notifier.schedule('first', new Date('2030-05-01T09:00'), 'Title', 'Body');
    });

    await phone.advanceClock(3_600_000);

    expect(await phone.listNotifications()).toMatchObject({
      pending: [{ id: 'second' }],
      delivered: [{ id: 'first' }],
    });
  });
});
