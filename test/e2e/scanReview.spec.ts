import { CHAT_TIMEOUTS_MS } from '@homnay/contracts';
import sharp from 'sharp';

import { renderReceipt, renderSample } from '../../dev/samples';
import {
  expect,
  getButton,
  getDrafts,
  getSavedEntries,
  openTab,
  scanPhotos,
  test,
} from './support';

/** The mean difference between two screenshots, in grey levels. */
async function measureDifference(...screenshots: [Buffer, Buffer]) {
  const readPixels = (screenshot: Buffer) =>
    sharp(screenshot).resize(32, 32, { fit: 'fill' }).greyscale().raw().toBuffer();
  const [left, right] = [await readPixels(screenshots[0]), await readPixels(screenshots[1])];
  return (
    left.reduce((sum, level, index) => sum + Math.abs(level - right.readUInt8(index)), 0) /
    left.length
  );
}

test.describe('review', { tag: '@scan' }, () => {
  test('fixes fields by tapping the photo, and shows the items and the text', async ({
    signIn,
  }) => {
    const phone = await signIn({ profile: { baseCurrency: 'USD' } });
    const { page } = phone;
    await scanPhotos(phone, await renderSample('dinerEn'));
    await getButton(page, 'Review').click();
    for (const field of ['total', 'merchant', 'date']) {
      await expect(page.getByTestId(`source-${field}`)).toBeAttached();
    }

    const subtotalTarget = getButton(page, 'Use $38.00');
    const initialWidth = (await subtotalTarget.boundingBox())?.width ?? NaN;
    await getButton(page, 'Zoom in').click();
    expect((await subtotalTarget.boundingBox())?.width).toBeCloseTo(2 * initialWidth, 0);
    await getButton(page, 'Zoom out').click();
    await subtotalTarget.click();
    await expect(getButton(page, /^Total/)).toContainText('$38.00');

    await getButton(page, 'Edit: Date').click();
    await phone.pickDateTime('2026-02-01');
    await getButton(page, /^Date.*Feb 1, 2026/).click();
    await getButton(page, 'Use Today').click();
    await expect(getButton(page, /^Date/)).toContainText('Today');
    await getButton(page, /^Merchant/).click();
    await getButton(page, /^Use 418 ?Juniper/).click();

    await openTab(page, 'Text');
    await expect(page.getByText('come again')).toBeVisible();
    await openTab(page, 'Items (4)');
    await expect(page.getByText('The items come to $48.14').last()).toBeVisible();
    await getButton(page, /Caesar Salad.*\$11/).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('0.86');
    await getButton(page, 'Done').click();
    await expect(page.getByText('The items add up').last()).toBeVisible();

    await getButton(page, 'Confirm').click();
    await expect(getSavedEntries(page)).toContainText(/\$38\.00.*418 ?Juniper/);
  });

  test('zooms a long receipt, takes the amount nearest to a tap, and keeps one item', async ({
    signIn,
  }) => {
    const phone = await signIn({ profile: { baseCurrency: 'USD' } });
    const { page } = phone;
    const receipt = await renderReceipt(
      [
        'Corner Shop',
        ...Array(120).fill(['Apple', '1.00']),
        ['Bread', '5.00'],
        ['Milk', '3.00'],
        ['TOTAL', '128.00'],
      ],
      { rotationDegrees: 0 }
    );
    await scanPhotos(phone, receipt);
    await getButton(page, 'Review').click({ timeout: CHAT_TIMEOUTS_MS.client });
    await expect(getButton(page, 'Zoom in')).toBeEnabled();

    const {
      x = NaN,
      y = NaN,
      height = NaN,
    } = (await getButton(page, 'Use $5.00').boundingBox()) ?? {};
    await page.mouse.click(x - 15, y + height / 2);
    await expect(getButton(page, /^Total/)).toContainText('$5.00');
    await getButton(page, 'Use $128.00').click();

    // A drag that starts on an amount only pans.
    await page.mouse.move(x + 5, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 5, y + 60, { steps: 5 });
    await page.mouse.up();
    await expect(getButton(page, /^Total/)).toContainText('$128.00');

    await getButton(page, 'Split').click();
    for (const name of ['Select all', 'Milk']) await page.getByRole('checkbox', { name }).click();
    await getButton(page, 'Not mine').dblclick({ delay: 60 });
    await getButton(page, 'Confirm').click();
    await expect(getSavedEntries(page)).toContainText('Expense $3.00');
  });

  test('splits a receipt exactly, and reverts every part with one Undo', async ({
    signIn,
    backend,
  }) => {
    const phone = await signIn({ profile: { baseCurrency: 'USD' } });
    const { page } = phone;
    async function selectItems(...names: string[]) {
      for (const name of names) await page.getByRole('checkbox', { name }).click();
    }
    async function pullParts() {
      const transactions = await backend.pullRecords(phone.email, 'transaction');
      return transactions.map(part => [part.categoryId, part.amountMinor]).sort();
    }

    await scanPhotos(phone, await renderSample('supermarketEn'));
    await getButton(page, 'Review').click();
    await getButton(page, 'Split').click();
    await selectItems('Ibuprofen', 'Vitamin');
    await getButton(page, 'Set category').click();
    await page.getByRole('radio', { name: 'Health' }).click();
    await selectItems('Laundry');
    await getButton(page, 'Not mine').click();
    // The three shares sum to the total of $53.89.
    const expectedShares = /Groceries\$25\.94Health\$16\.10Not mine\$11\.85/;
    await expect(page.getByRole('group', { name: 'Parts' })).toHaveText(expectedShares);

    await getButton(page, 'Confirm').click();
    await getButton(page, 'Undo').click();
    await expect(getDrafts(page)).toContainText(expectedShares);
    await getButton(page, 'Confirm').click();
    await expect.poll(pullParts).toEqual([
      ['expense:groceries', 2594],
      ['expense:health', 1610],
    ]);
  });

  test('shows the same upright photo and highlights in every orientation', async ({ signIn }) => {
    const phone = await signIn({ profile: { baseCurrency: 'USD' } });
    const { page } = phone;
    const receipt = await renderSample('dinerEn');
    async function captureReview(storedDegrees: number, orientation: number) {
      await scanPhotos(
        phone,
        await sharp(receipt).rotate(storedDegrees).withMetadata({ orientation }).toBuffer()
      );
      await expect(getDrafts(page)).toContainText('$48.14');
      await getButton(page, 'Review').click();
      await page.getByRole('img', { name: 'Photo' }).waitFor();
      const screenshot = await page.screenshot({
        clip: { x: 60, y: 120, width: 260, height: 250 },
      });
      const totalBox = await page.getByTestId('source-total').boundingBox();
      await getButton(page, 'Back').click();
      await getButton(page, 'Discard').click();
      return { screenshot, totalX: totalBox?.x ?? NaN, totalY: totalBox?.y ?? NaN };
    }

    const expected = await captureReview(0, 1);
    // The last photo lies sideways and has no EXIF orientation that says so.
    for (const [storedDegrees, orientation] of [
      [180, 3],
      [270, 6],
      [90, 8],
      [90, 1],
    ] as const) {
      const { screenshot, totalX, totalY } = await captureReview(storedDegrees, orientation);
      expect(Math.hypot(totalX - expected.totalX, totalY - expected.totalY)).toBeLessThan(5);
      expect(await measureDifference(screenshot, expected.screenshot)).toBeLessThan(6);
    }
  });
});
