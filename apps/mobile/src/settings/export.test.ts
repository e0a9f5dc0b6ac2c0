import { ENTITIES, type Transaction } from '@homnay/contracts';
import { expect, it } from 'vitest';

import { createTestSession } from '../../../../test/support/phone';
import { buildTestTransaction, buildTestWallet } from '../../../../test/support/records';
import { buildUpsert } from '../database';
import { createI18n } from '../i18n';
import { buildCsvExport } from './exportCsv';
import { buildJsonExport } from './exportJson';

async function createSessionWith(fields: Partial<Transaction>) {
  const session = await createTestSession();
  await session.store.writeRecords([
    buildUpsert('wallet', buildTestWallet()),
    buildUpsert('transaction', buildTestTransaction(fields)),
  ]);
  return session;
}

async function exportCsv(fields: Partial<Transaction>, locale = 'en-US') {
  const [language, region] = locale.split('-');
  const session = await createSessionWith(fields);
  const getDeviceLocale = () => ({
    ...session.getDeviceLocale(),
    languageCodes: [language],
    region,
  });
  return (await buildCsvExport({ ...session, getDeviceLocale }, createI18n('en').t)).content;
}

it('writes CSV with a byte order mark, names and plain signed numbers', async () => {
  expect(
    await exportCsv({ amountMinor: 123_456, currency: 'USD', rateToBase: '25000', note: 'Phở bò' })
  ).toBe(
    '\uFEFF"Date","Type","Amount","Currency","Category","Wallet","Merchant","Note","Exchange rate","Amount in base currency","Base currency"\r\n' +
      '2027-03-10,"Expense",-1234.56,"USD","Food","Cash","","Phở bò",25000,-30864000,"VND"\r\n'
  );
});

it.each([
  ['vi-VN', ';-12,345;"KWD";"Food";"Cash";"";"No. 5";81000,5;'],
  ['fr-FR', ';-12,345;"KWD";"Food";"Cash";"";"No. 5";81000,5;'],
  ['es-MX', ',-12.345,"KWD","Food","Cash","","No. 5",81000.5,'],
])('writes CSV with the separators of %s', async (locale, expectedCells) => {
  const fields = { amountMinor: 12_345, currency: 'KWD', rateToBase: '81000.5', note: 'No. 5' };
  expect(await exportCsv(fields, locale)).toContain(expectedCells);
});

it.each(['7-Eleven', 'Market 24', 'Lunch on March 3'])(
  'writes the note %s unchanged',
  async note => {
    expect(await exportCsv({ note })).toContain(`,"${note}",`);
  }
);

it.each([
  '=1+1',
  '+84 90',
  '-2+3',
  '@SUM(A1)',
  '0901234567',
  '1/2',
  '1e5',
  '50%',
  '5 €',
  'true',
  'March 3',
  '7:30 pm',
])('keeps the note %s as text in CSV', async note => {
  expect(await exportCsv({ note: `\t${note}` })).toContain(`,"'${note}",`);
});

it('quotes commas, quotes and line breaks in CSV', async () => {
  expect(await exportCsv({ note: '2 "large",\n=cups' })).toContain(',"2 ""large"",\n=cups",');
});

it('writes every entity as JSON, without the columns that exist only on the phone', async () => {
  const { content } = await buildJsonExport(await createSessionWith({}));
  const { formatVersion, records } = JSON.parse(content);
  expect(formatVersion).toBe(1);
  expect(Object.keys(records)).toEqual(ENTITIES);
  expect(records.transaction).toEqual([buildTestTransaction()]);
});
