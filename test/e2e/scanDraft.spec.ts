import { renderReceipt, renderSample, renderScreenshot } from '../../dev/samples';
import { buildTestTransaction, buildTestWallet } from '../support/records';
import {
  expect,
  getButton,
  getDrafts,
  getSavedEntries,
  openTab,
  pickPhotos,
  scanPhotos,
  sendMessage,
  submitPhotos,
  test,
} from './support';

const TODAY = '2027-01-06';
const now = `${TODAY}T19:00`;
const wallet = [buildTestWallet(), buildTestWallet({ id: 'bank', name: 'Bank' })];

test.describe('draft card', { tag: '@scan' }, () => {
  test('saves once on a double tap, returns on Undo, and is found later by its text', async ({
    signIn,
    backend,
  }) => {
    const phone = await signIn({ now });
    const { page } = phone;
    await scanPhotos(phone, await renderSample('cafeVi', '2026-10-21'));
    await expect(getDrafts(page)).toContainText('it counts in October 2026');
    await getButton(page, 'Confirm').dblclick({ delay: 60 });
    await expect(getSavedEntries(page)).toContainText('Expense 145,000');
    await getButton(page, 'Undo').dblclick({ delay: 60 });
    await getButton(page, 'Discard').click();
    await getButton(page, 'Restore').dblclick({ delay: 60 });
    await expect(getDrafts(page)).toBeVisible();

    await page.reload();
    await openTab(page, 'Chat');
    await getButton(page, 'Confirm').dblclick();
    await expect
      .poll(() => backend.pullRecords(phone.email, 'transaction'))
      .toMatchObject([
        {
          amountMinor: 145_000,
          date: '2026-10-21',
          categoryId: 'expense:food',
          source: 'ocr',
          receiptUrl: expect.any(String),
        },
      ]);
    await getButton(page, /^Expense 145,000/).click();
    await expect(page.getByText('October 2026', { exact: true })).toBeVisible();

    await getButton(page, 'Search transactions').click();
    const searchResult = getButton(page, /145,000/);
    for (const [query, expectedCount] of [
      ['bánh mì', 1],
      ['bánh bao', 0],
      ['banh mi', 1],
    ] as const) {
      await page.getByRole('textbox').fill(query);
      await expect(searchResult).toHaveCount(expectedCount);
    }
    await searchResult.click();
    await expect(getButton(page, 'View photo')).toBeVisible();
    await expect(page.getByText('70,000')).toBeVisible();
    await expect(page.getByText('004817')).toBeVisible();
  });

  test('converts the user’s share of a foreign amount at an editable rate', async ({
    signIn,
    backend,
  }) => {
    const phone = await signIn();
    const { page } = phone;
    await scanPhotos(phone, await renderSample('dinerEn'));
    await expect(getDrafts(page)).toContainText(/\$48\.14.*Counts as/);
    await getButton(page, /Exchange rate/).click();
    await page.getByLabel('Rate for 1 USD').fill('25000');
    await getButton(page, 'Use this rate').click();
    await expect(getDrafts(page)).toContainText('Counts as 1,203,500');

    await getButton(page, 'Review').click();
    await getButton(page, 'Split').click();
    await page.getByRole('checkbox', { name: 'Caesar Salad' }).click();
    for (const name of ['Not mine', 'Back', 'Back']) await getButton(page, name).click();
    await expect(getDrafts(page)).toContainText(/\$34\.20.*Counts as 855,000/);
    await getButton(page, 'Confirm').click();
    await expect
      .poll(() => backend.pullRecords(phone.email, 'transaction'))
      .toMatchObject([{ amountMinor: 3420, currency: 'USD', rateToBase: '25000' }]);
  });

  test('changes the type and the currency from the amount', async ({ signIn }) => {
    const phone = await signIn({ profile: { baseCurrency: 'CAD' } });
    const { page } = phone;
    await scanPhotos(phone, await renderSample('cafeEur'));
    await getButton(page, 'Expense, €15.30').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('16');
    await openTab(page, 'Income');
    await getButton(page, 'CAD').click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Income, CA$16.00')).toBeVisible();
  });

  test('marks an ambiguous date, and saves the total when the items differ from it', async ({
    signIn,
    backend,
  }) => {
    const phone = await signIn({ now, profile: { baseCurrency: 'USD' } });
    const { page } = phone;
    await scanPhotos(
      phone,
      await renderReceipt([
        'Corner Shop',
        '03/04/2026',
        ['Milk', '12.00'],
        ['Bread', '9.00'],
        ['TOTAL', '19.44'],
      ])
    );
    await expect(getDrafts(page)).toContainText('The items come to $21.00');
    await expect(page.getByRole('group', { name: 'Date' })).toContainText(
      /The date is not clear.*Mar 4, 2026/
    );
    await getButton(page, 'Apr 3, 2026').click();
    await expect(page.getByText('The date is not clear')).toBeHidden();
    await getButton(page, 'Confirm').click();
    await expect
      .poll(() => backend.pullRecords(phone.email, 'transaction'))
      .toMatchObject([{ amountMinor: 1944, date: '2026-04-03' }]);
  });

  test('asks for a cropped total, and saves nothing without it', async ({ signIn }) => {
    const phone = await signIn({ profile: { baseCurrency: 'USD' } });
    const { page } = phone;
    await scanPhotos(
      phone,
      await renderReceipt([
        ['Milk', '3.00'],
        ['Bread', '2.50'],
      ])
    );
    await expect(getDrafts(page)).toContainText(/How much was it\?.*cut off.*Retake/);
    await expect(getButton(page, 'Confirm')).toBeDisabled();
    await sendMessage(page, 'yes, save it');
    await expect(page.getByText('An amount is needed')).toHaveCount(2);
    await expect(getSavedEntries(page)).toHaveCount(0);

    await getButton(page, 'Enter amount').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('5,94');
    await getButton(page, 'Done').click();
    await getButton(page, 'Confirm').click();
    await expect(getSavedEntries(page)).toContainText('$5.94');
  });

  test('keeps the amount of each currency through an edit and a save', async ({
    signIn,
    backend,
  }) => {
    const phone = await signIn({ profile: { baseCurrency: 'USD' } });
    const { page } = phone;
    for (const [printedTotal, amountMinor, currency] of [
      ['R$ 2.350,00', 235_000, 'BRL'],
      ['JPY 1,280', 1280, 'JPY'],
      ['KWD 12.345', 12_345, 'KWD'],
      ['45.000đ', 45_000, 'VND'],
    ] as const) {
      await scanPhotos(phone, await renderReceipt(['Corner Shop', ['TOTAL', printedTotal]]));
      await getButton(page, /^Expense, /).click();
      await getButton(page, 'Done').click();
      await getButton(page, 'Confirm').click();
      await expect
        .poll(() => backend.pullRecords(phone.email, 'transaction'))
        .toContainEqual(expect.objectContaining({ amountMinor, currency }));
    }
  });

  test('takes corrections by message, and remembers them for the merchant', async ({
    signIn,
    backend,
  }) => {
    const phone = await signIn({ now, records: { wallet } });
    const { page } = phone;
    await scanPhotos(phone, await renderSample('cafeVi', '2027-01-05'));
    await getDrafts(page).getByRole('button').first().click();
    await page.getByRole('textbox', { name: 'Merchant' }).fill('Sân Thượng Coffee');
    await getButton(page, 'Done').click();
    for (const [message, expectedText] of [
      ['it was 54k', '54,000'],
      ['ghi vào ví Bank', 'Bank'],
      ["that's groceries", 'Groceries'],
    ] as const) {
      await sendMessage(page, message);
      await expect(getDrafts(page)).toContainText(expectedText);
      await expect(getDrafts(page)).toBeInViewport({ ratio: 1 });
    }
    await sendMessage(page, 'yes, save it');
    await expect
      .poll(() => backend.pullRecords(phone.email, 'transaction'))
      .toMatchObject([
        { amountMinor: 54_000, walletId: 'bank', categoryId: 'expense:groceries', source: 'ocr' },
      ]);

    await openTab(page, 'Home');
    await scanPhotos(phone, await renderSample('cafeVi', TODAY));
    await expect(getDrafts(page)).toContainText(/Sân Thượng Coffee.*145,000.*Groceries.*Bank/);
  });

  test('attaches to a typed duplicate, and warns of the same photo', async ({
    signIn,
    backend,
  }) => {
    const typedTransaction = buildTestTransaction({
      amountMinor: 145_000,
      date: TODAY,
      note: 'Breakfast',
    });
    const phone = await signIn({ now, records: { wallet, transaction: [typedTransaction] } });
    const { page } = phone;
    const receipt = await renderSample('cafeVi', TODAY);
    await scanPhotos(phone, receipt);
    await expect(getDrafts(page)).toContainText('this amount on the same day: Breakfast');
    await getButton(page, 'Attach the receipt to it').click();
    await expect
      .poll(() => backend.pullRecords(phone.email, 'transaction'))
      .toMatchObject([
        { id: typedTransaction.id, note: 'Breakfast', receiptUrl: expect.any(String) },
      ]);

    await scanPhotos(phone, receipt);
    await expect(getDrafts(page)).toContainText('You already saved this photo');
    await getButton(page, 'View').click();
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Breakfast');
    await getButton(page, 'Back').click();
    await getButton(page, 'Save anyway').click();
    await expect.poll(() => backend.pullRecords(phone.email, 'transaction')).toHaveLength(2);
  });

  test('keeps a typed amount over the printed total, and offers to add a first wallet', async ({
    signIn,
  }) => {
    const phone = await signIn();
    await pickPhotos(phone, await renderReceipt(['Phở Hòa', ['Tổng cộng', '87.000']]));
    await phone.page.getByLabel('Caption').fill('50000');
    await submitPhotos(phone.page);
    await expect(getDrafts(phone.page)).toContainText(/50,000.*No date was found.*Today/);
    await getButton(phone.page, 'Wallet, Cash').click();
    await getButton(phone.page, 'Add wallet').click();
    await expect(phone.page.getByRole('heading', { name: 'New wallet' })).toBeVisible();
  });

  test('makes an expense, an income, an event and plain text of other images', async ({
    signIn,
    backend,
  }) => {
    const phone = await signIn({ now });
    const { page } = phone;
    const incomingPayment = await renderScreenshot([
      'Nhận tiền thành công',
      { content: '+750.000 VND', fontSize: 60, isBold: true },
      ['Người gửi', 'LE VAN NAM'],
    ]);
    for (const [photo, expectedText] of [
      [await renderSample('payment', TODAY), 'Expense 320,000'],
      [incomingPayment, 'Income 750,000'],
      [await renderSample('appointment', TODAY), 'Lakeside Dental Clinic'],
    ] as const) {
      await scanPhotos(phone, photo);
      await getButton(page, 'Confirm').click();
      await expect(getSavedEntries(page).first()).toContainText(expectedText);
    }
    await expect
      .poll(() => backend.pullRecords(phone.email, 'event'))
      .toMatchObject([{ start: '2027-01-13T14:30', allDay: false }]);

    await scanPhotos(phone, await renderSample('note'));
    await expect(page.getByRole('group', { name: 'Text in this photo' })).toContainText(
      'Call grandma'
    );
    await expect(getDrafts(page)).toHaveCount(0);
  });
});
