import { LIMITS, scanDraftSchema } from '@homnay/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { layOutRows } from '../../../test/support/ocrLayout';
import { extractDraft } from './extractDraft';

const VIETNAM = { baseCurrency: 'VND', region: 'VN', today: '2027-03-10' };
const UNITED_STATES = { ...VIETNAM, baseCurrency: 'USD', region: 'US' };

const DINER_ROWS = [
  '^Juniper Street Diner',
  '210 Juniper Street, Portland, OR 97205',
  '2 Buttermilk pancakes  12.00',
  '1 Fresh orange juice  3.50',
  '1 Bottomless coffee  2.50',
  'SUBTOTAL  18.00',
  'TAX  1.44',
  'TOTAL  19.44',
  'Thank you, and please come again soon',
];

/** In `text`, ` / ` separates printed rows. */
function scanText(text, context = VIETNAM) {
  return scanDraftSchema.parse(extractDraft(layOutRows(text.split(' / ')), context));
}

function listValues(candidates) {
  return candidates.map(({ value }) => value);
}

describe('total', () => {
  it.each([
    ['SUBTOTAL 18.00 / TAX 1.44 / TOTAL 19.44', 1944, 'USD'],
    ['Tổng cộng 87.000 / Tiền khách đưa 100.000 / Tiền thừa 13.000', 87_000, 'VND'],
    ['Total 40.00 / Tip 6.00 / Total 46.00', 4600, 'USD'],
    ['Total 40.00 / Suggested tip / 15% 6.00 / 18% 7.20 / 20% 8.00', 4000, 'USD'],
    ['Total 40.00 / Tip 15% 6.00 Total 46.00 / Tip 20% 8.00 Total 48.00', 4000, 'USD'],
    ['R$ 2.350,00', 235_000, 'BRL'],
    ['JPY 1,280', 1280, 'JPY'],
    ['KWD 12.345', 12_345, 'KWD'],
    ['45.000đ', 45_000, 'VND'],
    ['Chuyển tiền thành công 250.000 VND / Số dư 3.100.000', 250_000, 'VND'],
  ])('of %j is %i %s for a user in any region', (text, expectedMinor, expectedCurrency) => {
    for (const context of [VIETNAM, UNITED_STATES]) {
      expect(scanText(text, context)).toMatchObject({
        total: { value: expectedMinor },
        currency: { value: expectedCurrency },
      });
    }
  });

  it('is empty on a receipt that is cropped above it', () => {
    expect(scanText('Milk 3.00 / Bread 2.50')).toMatchObject({
      kind: 'receipt',
      defects: ['cropped'],
      total: { value: null, isConfident: false, alternatives: [] },
      lineItems: [{ amountMinor: 300 }, { amountMinor: 250 }],
    });
  });

  it('keeps the printed value, without confidence, when the items sum to another', () => {
    const draft = scanText('Pasta 12.00 / Salad 9.00 / TOTAL 19.44');

    expect(draft.total).toMatchObject({ value: 1944, isConfident: false });
    expect(draft.lineItems).toMatchObject([{ amountMinor: 1200 }, { amountMinor: 900 }]);
  });

  it('prefers the card line to a total with a misread digit', () => {
    const { total } = scanText('SUBTOTAL 18.00 / TAX 1.44 / TOTAL 19.94 / VISA 19.44');

    expect(total.value).toBe(1944);
    expect(total.alternatives[0].value).toBe(1994);
  });

  it('is not confident when it is unchecked and has a low OCR confidence', () => {
    const scanAtConfidence = confidence =>
      extractDraft(layOutRows(['TOTAL $19.44'], { confidence }), VIETNAM);

    expect(scanAtConfidence(0.98).total.isConfident).toBe(true);
    expect(scanAtConfidence(0.6).total.isConfident).toBe(false);
  });

  it.each([
    'T0TAL 1O.5O',
    'Totsl 10. 50',
    'TOTAL10.50',
    'TOTAL.....10.50',
    'TOTAL S10.50',
    'TOTAL $10 50',
    'T O T A L 10.50A',
  ])('survives the OCR errors in %j', text => {
    expect(scanText(`Tea 4.00 / Cake 7.00 / ${text}`).total.value).toBe(1050);
  });
});

describe('date', () => {
  it.each([
    ['Ngày 03/04/2026 / Tổng cộng 65.000đ', UNITED_STATES, '2026-04-03'],
    ['Portland, OR 97205 / 03/04/2026 / Total $6.50', VIETNAM, '2026-03-04'],
  ])('of %j follows the origin of the receipt', (text, context, expectedDate) => {
    expect(scanText(text, context).date).toMatchObject({ value: expectedDate, isConfident: true });
  });

  it.each([
    [VIETNAM, '2026-04-03', '2026-03-04'],
    [UNITED_STATES, '2026-03-04', '2026-04-03'],
  ])('follows the region of %j, flagged, without evidence', (context, expectedDate, otherDate) => {
    expect(scanText('03/04/2026 / Total 6.50', context).date).toMatchObject({
      value: expectedDate,
      isConfident: false,
      alternatives: [{ value: otherDate }],
    });
  });

  it.each([
    '23/O2/2O26',
    '23/02/202614:22',
    '14:2223/02/2026',
    '23,02.2026',
    '23702/2026',
    '23 022026',
    '23/(02/2026',
    '2026€ 2 23()',
    'Feb23′26',
    'Feb2326 10:23',
    '23:02:26 14:38',
  ])('survives the OCR errors in %j', text => {
    expect(scanText(`${text} / Total 6.50`).date.value).toBe('2026-02-23');
  });

  it('does not join its year to the time after it', () => {
    expect(scanText('6 févr. 2026 08h12 / Total 6,50 €').date.value).toBe('2026-02-06');
  });

  it('is month-first, flagged, on a Canadian receipt', () => {
    expect(scanText('Toronto, ON M5H 1K4 / 03/04/2026 / Total $6.50').date).toMatchObject({
      value: '2026-03-04',
      isConfident: false,
    });
  });

  it('is today, flagged, when none is printed', () => {
    expect(scanText('Phở Hòa / Tổng 65.000')).toMatchObject({
      merchant: { value: 'Phở Hòa' },
      total: { value: 65_000 },
      date: { value: VIETNAM.today, isConfident: false, boxes: [] },
    });
  });
});

describe('currency', () => {
  it('is flagged, as is the total, when the prices are invalid in the base currency', () => {
    expect(scanText('Total 30.000 / Cash 50.000 / Change 20.000', UNITED_STATES)).toMatchObject({
      total: { value: 30_000, isConfident: false },
      currency: { isConfident: false },
    });
  });

  it('follows the address and the decimal point of a receipt without a sign', () => {
    const germany = { ...VIETNAM, baseCurrency: 'EUR', region: 'DE' };

    expect(scanText('Portland, OR 97205 / Total 6.50', germany).currency.value).toBe('USD');
  });

  it('ignores a lone sign with a low OCR confidence', () => {
    const ocr = layOutRows(['$', '18.00', '9.00', '27.00'], { confidence: 0.7 });
    const thailand = { ...VIETNAM, baseCurrency: 'THB', region: 'TH' };

    expect(extractDraft(ocr, thailand).currency.value).toBe('THB');
  });

  it('ignores places in the names of merchants and dishes', () => {
    const draft = scanText(
      'Bangkok Kitchen / Singapore noodles 12.00 / Total 12.00',
      UNITED_STATES
    );

    expect(draft.currency.value).toBe('USD');
  });
});

describe('transaction type', () => {
  it.each([
    'City Buses / Adult Return  £4.50 / Thank you',
    'Ferry Return £12.50 / Total £12.50',
    'Factura simplificada / Total 10,00 / Entregado 20,00 / Devolución 10,00',
    '10:05 / Chuyển tiền thành công / 250.000 VND / Người nhận  DO HUY HOANG',
  ])('of %j is expense', text => {
    expect(scanText(text).transactionType.value).toBe('expense');
  });
});

describe('rows', () => {
  const expectedRows = DINER_ROWS.map(row => row.replace('^', '').replace('  ', ' '));

  it('joins a label and its amount on a tilted photo', () => {
    const draft = extractDraft(layOutRows(['TOTAL  19.44'], { tiltDegrees: 9 }), VIETNAM);

    expect(listValues(draft.rows)).toEqual(['TOTAL 19.44']);
    expect(draft.total.value).toBe(1944);
  });

  it('are in reading order for any tilt, curl and order of lines', () => {
    const poses = fc.record({
      tiltDegrees: fc.integer({ min: -30, max: 30 }),
      curlPixels: fc.integer({ min: -30, max: 30 }),
    });
    const photos = poses
      .map(pose => layOutRows(DINER_ROWS, pose))
      .chain(ocr =>
        fc
          .shuffledSubarray(ocr.lines, { minLength: ocr.lines.length })
          .map(lines => ({ ...ocr, lines }))
      );
    fc.assert(
      fc.property(photos, ocr => {
        expect(listValues(extractDraft(ocr, VIETNAM).rows)).toEqual(expectedRows);
      }),
      { seed: 20270107 }
    );
  });

  it.each([-20, 20])('keep their prices when a fold shifts the column by %i pixels', shift => {
    const ocr = layOutRows(DINER_ROWS.toSpliced(-1, 0, '').toSpliced(2, 0, ''));
    for (const line of ocr.lines.filter(({ text }) => /^[\d.]+$/.test(text))) {
      for (const part of [line, ...line.words]) part.box = part.box.map(([x, y]) => [x, y + shift]);
    }

    expect(listValues(extractDraft(ocr, VIETNAM).rows)).toEqual(expectedRows);
  });

  it.each([
    ['VISA 4111111111111111', 'VISA ************1111'],
    ['Card 4111 1111 1111 1112', 'Card **** **** **** 1112'],
    ['AMEX 3782-822463-10005', 'AMEX ****-******-*0005'],
    ['Rice 8934567000123', 'Rice 8934567000123'],
  ])('show %j as %j', (text, expectedText) => {
    expect(listValues(scanText(text).rows)).toEqual([expectedText]);
  });
});

describe('sources', () => {
  it('puts the box of the total around its word', () => {
    const ocr = layOutRows(['Amount due: 19.44 thanks']);

    expect(extractDraft(ocr, VIETNAM).total.boxes).toEqual([ocr.lines[0].words[2].box]);
  });

  it('lists every amount and date', () => {
    const draft = scanText('14/02/2027 / Trà 2 15.000 30.000 / Tổng 30.000 / HSD 20/06/2027');

    expect(listValues(draft.amounts)).toEqual([15_000, 30_000, 30_000]);
    expect(listValues(draft.dates)).toEqual(['2027-02-14', '2027-06-20']);
  });
});

describe('any input', () => {
  it('gives a text draft without rows for an image without text', () => {
    expect(extractDraft(layOutRows([]), VIETNAM)).toMatchObject({ kind: 'text', rows: [] });
  });

  it('keeps the total of a receipt with more items than a draft holds', () => {
    const rows = [...Array.from({ length: 400 }, () => 'Canned beans  1.25'), 'TOTAL  500.00'];
    const draft = scanText(rows.join(' / '));

    expect(draft.total).toMatchObject({ value: 50_000, isConfident: true });
    expect(draft.lineItems).toHaveLength(LIMITS.lineItemCount);
  });

  it('gives a draft that satisfies the schema', () => {
    const labels =
      'Total|Subtotal|Tax 8%|Tip|Discount|Cash|Change|Tổng cộng|Số dư|Refund|Ticket|Welcome to|Item:|Thành công|Ltd|&';
    const values =
      '0|0.00|-1.50|9.99|10.00|45.000|$|€|2 x|@|0 x|999,999,999,999.99|31/12/2099|29/2|01.02.03|9:41|\0|\ud800';
    const words = fc.oneof(
      { arbitrary: fc.constantFrom(...`${labels}|${values}`.split('|')), weight: 8 },
      fc.string({ unit: 'binary' }),
      fc.constantFrom('Long name '.repeat(30), '😀a'.repeat(100), ' ')
    );
    const rows = fc.array(
      fc.array(words, { maxLength: 4 }).map(row => row.join(' ')),
      { maxLength: 15, size: 'max' }
    );
    const points = fc.tuple(fc.integer({ min: -10, max: 500 }), fc.integer({ min: -10, max: 500 }));
    const boxes = fc.array(fc.tuple(points, points, points, points));

    fc.assert(
      fc.property(
        rows,
        boxes,
        fc.constantFrom(VIETNAM, UNITED_STATES),
        (texts, randomBoxes, context) => {
          const ocr = layOutRows(texts);
          const lines = ocr.lines.map((line, index) => ({
            ...line,
            box: randomBoxes[index] ?? line.box,
          }));
          expect(
            scanDraftSchema.safeParse(extractDraft({ ...ocr, lines }, context)).error
          ).toBeUndefined();
        }
      ),
      { seed: 20270107, numRuns: 300 }
    );
  });
});
