import { LIMITS } from '@homnay/contracts';
import sharp from 'sharp';

import { renderReceipt, renderSample } from '../../dev/samples';
import { buildTestWallet } from '../support/records';
import {
  expect,
  getButton,
  getDrafts,
  openTab,
  pickPhotos,
  scanPhotos,
  submitPhotos,
  test,
} from './support';

test.describe('capture', { tag: '@scan' }, () => {
  test('acceptance 11: a denied camera is explained with a Settings link', async ({ signIn }) => {
    const phone = await signIn({ settings: { camera: 'denied' } });
    const { page } = phone;
    await openTab(page, 'Chat');
    await getButton(page, 'Scan a photo').click();
    await getButton(page, 'Take photo').click();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();

    await phone.queuePhotos(await renderSample('note'));
    await getButton(page, 'Choose from library').click();
    await expect(getButton(page, 'Scan for 2 credits')).toBeVisible();
  });

  test('previews a batch with its cost, obeys its caption and survives one failure', async ({
    signIn,
  }) => {
    const phone = await signIn({
      credits: 10,
      records: { wallet: [buildTestWallet(), buildTestWallet({ id: 'bank', name: 'Bank' })] },
    });
    const { page } = phone;
    const note = await renderSample('note');
    await pickPhotos(
      phone,
      await renderSample('cafeVi'),
      Buffer.from('not an image'),
      ...Array(7).fill(note)
    );
    await phone.queuePhotos(await renderSample('groceryVi'));
    await getButton(page, 'Add a photo').click();
    await getButton(page, 'Take photo').click();
    await expect(getButton(page, 'Scan for 20 credits')).toBeVisible();
    await expect(page.getByText('You have 10 credits')).toBeVisible();
    await expect(getButton(page, 'Add a photo')).toBeHidden();

    for (let noteCount = 7; noteCount > 0; noteCount -= 1) {
      await getButton(page, 'Remove photo').nth(2).click();
    }
    await page.getByLabel('Caption').fill('paid from Bank, hôm qua');
    await submitPhotos(page);

    await expect(getDrafts(page)).toContainText([
      /540,000.*Bank.*Yesterday/,
      /145,000.*Bank.*Yesterday/,
    ]);
    await expect(page.getByText('This file is not an image')).toBeAttached();
    await expect(getButton(page, '6 credits')).toBeVisible();
  });

  test('explains each bad image and charges nothing', async ({ signIn }) => {
    const phone = await signIn({ credits: 10 });
    const { page } = phone;
    const receipt = await renderSample('cafeVi');
    const oversizedImage = await sharp({
      create: { width: 9000, height: 8000, channels: 3, background: 'white' },
    })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
    await scanPhotos(
      phone,
      Buffer.from('%PDF-1.7'),
      receipt.subarray(0, receipt.length / 2),
      oversizedImage,
      Buffer.concat([receipt], LIMITS.imageBytes + 1),
      await renderReceipt([])
    );
    const expectedMessages = [
      'No text was found',
      'up to 20 MB',
      '64 megapixels',
      'damaged or incomplete',
      'not an image',
    ];
    await expect(page.getByRole('alert')).toContainText(expectedMessages);

    await page.reload();
    await openTab(page, 'Chat');
    await expect(page.getByRole('alert')).toContainText(expectedMessages);
    await expect(getButton(page, 'View photo')).toHaveCount(5);
    await expect(getButton(page, '10 credits')).toBeVisible();
  });

  test('charges once after Cancel, a timeout, a 5xx and a restart', async ({ signIn, backend }) => {
    const phone = await signIn({ credits: 10 });
    const { page, email } = phone;
    await backend.setAssistantMode({ email, mode: 'stall' });
    await scanPhotos(phone, await renderSample('cafeVi'));
    await expect(page.getByText('Reading your photo')).toBeVisible();
    await getButton(page, 'Cancel').dblclick({ delay: 60 });
    await expect(page.getByRole('alert')).toContainText('Scan cancelled');

    for (const [mode, expectedMessage] of [
      ['timeout', 'took too long'],
      ['server_error', 'went wrong on our side'],
    ] as const) {
      await backend.setAssistantMode({ email, mode });
      await getButton(page, 'Try again').click();
      await expect(page.getByRole('alert')).toContainText(expectedMessage);
    }

    await backend.setAssistantMode({ email, mode: 'off' });
    await page.reload();
    await openTab(page, 'Chat');
    await getButton(page, 'Try again').click();
    await expect(getDrafts(page)).toContainText('145,000');
    await expect(getButton(page, '8 credits')).toBeVisible();
  });

  test('keeps a photo through offline, a restart, missing consent and missing credits', async ({
    signIn,
  }) => {
    const phone = await signIn({ credits: 1, hasAiConsent: false });
    const { page } = phone;
    let chatRequestCount = 0;
    page.on('request', request => (chatRequestCount += Number(request.url().endsWith('/chat'))));
    await phone.updateSettings({ isOnline: false });
    await pickPhotos(phone, await renderSample('cafeVi'));
    await getButton(page, 'Scan for 2 credits').click();
    await expect(page.getByText('scanned when you are back online')).toBeVisible();

    await page.reload();
    await openTab(page, 'Chat');
    await phone.updateSettings({ isOnline: true });
    await expect(page.getByText('Turn on AI processing to scan it')).toBeVisible();
    await getButton(page, 'Turn on AI processing').click();
    await getButton(page, 'Get credits').click();
    expect(chatRequestCount).toBe(0);

    await getButton(page, /^Buy 100 credits/).click();
    await expect(getDrafts(page)).toContainText('145,000');
    expect(chatRequestCount).toBe(1);
  });

  test('keeps a photo when the credits were spent on another phone', async ({
    signIn,
    backend,
  }) => {
    const phone = await signIn({ credits: 10 });
    await pickPhotos(phone, await renderSample('cafeVi'));
    await backend.setCredits({ email: phone.email, credits: 1 });
    await submitPhotos(phone.page);
    await expect(getButton(phone.page, 'Get credits')).toBeVisible();
    await expect(getButton(phone.page, '1 credit')).toBeVisible();
  });

  test('names the defect of a photo, and replaces it on Retake', async ({ signIn }) => {
    const phone = await signIn();
    const { page } = phone;
    const receipt = await renderSample('cafeVi');
    async function retakePhoto(photo: Buffer) {
      await phone.queuePhotos(photo);
      await getButton(page, 'Retake').click();
      await getButton(page, 'Take photo').click();
      await submitPhotos(page);
    }

    await scanPhotos(phone, await sharp(receipt).blur(14).toBuffer());
    await expect(page.getByText('The photo is blurred')).toBeVisible();
    await retakePhoto(await sharp(receipt).linear(0.03).blur(4).toBuffer());
    await expect(page.getByText('The photo is too dark')).toBeVisible();
    await retakePhoto(receipt);
    await expect(getDrafts(page)).toContainText('145,000');
    await expect(getButton(page, 'View photo')).toHaveCount(1);
  });
});
