import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { LIMITS } from '@homnay/contracts';
import { foldText } from '@homnay/core';
import { createTextRecognizer } from '@homnay/ocr';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { renderSample } from '../../dev/samples';
import { createBlankImage, listTexts, RECEIPT_ROWS, RECEIPT_TEXTS, renderPage } from './receipt';

const SHADOW = `<filter id="blur"><feGaussianBlur stdDeviation="25"/></filter>
  <path d="M-99-99H500L200 600H-99Z" opacity="0.7" filter="url(#blur)"/>`;

const recognizer = createTextRecognizer({ workerCount: 1, threadCount: 1 });
afterAll(() => recognizer.close());

const readHeicReceipt = () => readFile(new URL('fixtures/receipt.heic', import.meta.url));
const recognizeImage = async image => recognizer.recognizeText(await (await image).toBuffer());
const findLine = (result, text) => result.lines.find(line => line.text === text);

/** Shifts each column down by a parabola, as on paper that is bent around a vertical axis. */
async function curlPage(page) {
  const { data, info } = await page.grayscale().raw().toBuffer({ resolveWithObject: true });
  const curled = data.map((_, index) => {
    const shift = Math.round(120 * ((index % info.width) / info.width - 0.5) ** 2);
    return data[index - shift * info.width] ?? 255;
  });
  return sharp(curled, { raw: info }).png();
}

describe('images as people take them', () => {
  /** Degradation can change a stacked tone mark in small print, so those lines are folded. */
  function expectReceiptText(result) {
    expect(listTexts(result)).toContain('QUÁN PHỞ HÒA');
    expect(listTexts(result).map(foldText).sort()).toEqual(RECEIPT_TEXTS.map(foldText).sort());
  }

  it.each([
    ['JPEG', page => page.jpeg()],
    ['CMYK JPEG', page => page.toColorspace('cmyk').jpeg()],
    ['16-bit PNG', page => page.toColorspace('rgb16').png()],
    ['WebP', page => page.webp()],
    ['tilted by 8 degrees', page => page.rotate(8, { background: 'gray' })],
    ['tilted by 40 degrees', page => page.rotate(-40, { background: 'gray' })],
    ['curled', curlPage],
    ['shadowed', () => renderPage(RECEIPT_ROWS, { overlay: SHADOW })],
    ['faded', page => page.linear(0.15, 205)],
    ['dark mode', page => page.negate({ alpha: false })],
    ['transparent with dark text', () => renderPage(RECEIPT_ROWS, { paper: 'none' })],
    [
      'transparent with light text',
      async () => (await renderPage(RECEIPT_ROWS, { paper: 'none' })).linear(0, 255),
    ],
    [
      'small in a large frame',
      page =>
        page.extend({ left: 1500, right: 800, top: 2200, bottom: 1400, background: 'tan' }).jpeg(),
    ],
    ['48 megapixels', page => page.resize(8000, 6000, { fit: 'contain' }).jpeg()],
  ])('reads every line: %s', async (_name, transformPage) => {
    const result = await recognizeImage(transformPage(await renderPage()));

    expectReceiptText(result);
    expect(result.image.rotation).toBe(0);
    expect(result.defects).toEqual([]);
  });

  it('reads HEIC', async () => {
    const result = await recognizer.recognizeText(await readHeicReceipt());

    expectReceiptText(result);
  });

  it.each([0, 1300])('reads a 10:1 receipt in order with side margins of %i', async margin => {
    const amounts = Array.from({ length: 172 }, (_, index) => (1.11 * (index + 1)).toFixed(2));
    const page = await renderPage(amounts.map(amount => ['Tea', amount]));

    const result = await recognizeImage(
      page.resize(400, 4000, { fit: 'fill' }).extend({ left: margin, right: margin }).jpeg()
    );

    expect(listTexts(result).filter(text => /\d/.test(text))).toEqual(amounts);
  });
});

describe('orientation and boxes', () => {
  /** The total is right-aligned at x = 676 on the baseline y = 294. */
  function expectUprightReceipt(result, rotation) {
    expect(result.image).toEqual({ width: 720, height: 393, rotation });
    expect(result.lines[0].text).toBe(RECEIPT_TEXTS[0]);
    const [topLeft, , bottomRight] = findLine(result, '87.000').box;
    expect(Math.hypot(topLeft[0] - 583, topLeft[1] - 268)).toBeLessThan(12);
    expect(Math.hypot(bottomRight[0] - 682, bottomRight[1] - 300)).toBeLessThan(12);
  }

  it.each([
    [1, 0],
    [3, 180],
    [6, 270],
    [8, 90],
  ])('applies EXIF orientation %i', async (orientation, storedDegrees) => {
    const photo = (await renderPage()).rotate(storedDegrees).withMetadata({ orientation }).jpeg();

    expectUprightReceipt(await recognizeImage(photo), 0);
  });

  it.each([90, 180, 270])('reports a rotation of %i degrees without EXIF', async rotation => {
    expectUprightReceipt(await recognizeImage((await renderPage()).rotate(-rotation)), rotation);
  });

  it('splits a line into words with boxes from left to right', async () => {
    const { words } = findLine(await recognizeImage(renderPage()), 'Cảm ơn quý khách');

    expect(words.map(word => word.text)).toEqual(['Cảm', 'ơn', 'quý', 'khách']);
    const edges = words.flatMap(({ box: [[left], [right]] }) => [left, right]);
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
  });
});

describe('characters', () => {
  it.each([
    ['Vietnamese diacritics', RECEIPT_TEXTS],
    [
      'currency signs',
      ['Total €12.50', 'Total £8.99', 'Total ¥1,280', '45.000đ', '45.000₫', 'R$ 2.350,00'],
    ],
    [
      'European accents',
      ['Bäckerei Müller', 'Café crème', 'Pão de açúcar', 'Mañana', 'Děkujeme', '12,50 zł'],
    ],
    ['Vietnamese without diacritics', ['TONG CONG', 'Tien khach dua', 'Cam on quy khach']],
    [
      'a Vietnamese name on an English receipt',
      ['Phở Hòa', 'Thank you for dining with us', 'Please come again tomorrow'],
    ],
  ])('reads %s', async (_name, rows) => {
    expect(listTexts(await recognizeImage(renderPage(rows)))).toEqual(rows);
  });

  it('reads the tone marks above bold capitals', async () => {
    const result = await recognizer.recognizeText(await renderSample('cafeVi', '2026-04-03'));

    expect(listTexts(result)).toEqual(expect.arrayContaining(['CÀ PHÊ SÂN THƯỢNG', 'TỔNG CỘNG']));
  });
});

describe('defects', () => {
  it.each([
    ['blurred', page => page.blur(4)],
    ['blurred', page => page.blur(7)],
    ['blurred', page => page.blur(12)],
    ['dark', page => page.blur(3).linear(0.02, 0).jpeg({ quality: 40 })],
    ['cropped', page => page.extract({ left: 0, top: 0, width: 720, height: 262 })],
  ])('reports %s', async (defect, transformPage) => {
    expect((await recognizeImage(transformPage(await renderPage()))).defects).toContain(defect);
  });

  it.each([
    [800, 600],
    [1, 1],
    [1, 5000],
    [5000, 1],
  ])('returns no lines and no defects for a blank image of %i x %i', async (width, height) => {
    const result = await recognizeImage(createBlankImage(width, height).png());

    expect(result).toEqual({ image: { width, height, rotation: 0 }, lines: [], defects: [] });
  });
});

describe('bad input', () => {
  const truncateBytes = bytes => bytes.subarray(0, bytes.length / 2);
  const renderTruncated = async format =>
    truncateBytes(await (await renderPage()).toFormat(format).toBuffer());

  it.each([
    ['no bytes', 'image_unsupported', () => new Uint8Array()],
    ['a PDF', 'image_unsupported', () => Buffer.from('%PDF-1.7\n')],
    ['an SVG', 'image_unsupported', () => Buffer.from('<svg width="9" height="9"/>')],
    ['a truncated JPEG', 'image_corrupt', () => renderTruncated('jpeg')],
    ['a truncated PNG', 'image_corrupt', () => renderTruncated('png')],
    ['a truncated WebP', 'image_corrupt', () => renderTruncated('webp')],
    ['a truncated HEIC', 'image_corrupt', async () => truncateBytes(await readHeicReceipt())],
    ['too many bytes', 'image_too_large', () => new Uint8Array(LIMITS.imageBytes + 1)],
    ['too many pixels', 'image_too_large', () => createBlankImage(8001, 8000).jpeg().toBuffer()],
  ])('rejects %s with %s', async (_name, code, createBytes) => {
    const bytes = await createBytes();

    await expect(recognizer.recognizeText(bytes)).rejects.toMatchObject({ name: 'OcrError', code });
    await expect(recognizer.convertToJpeg(bytes)).rejects.toMatchObject({ name: 'OcrError', code });
  });
});

describe('convertToJpeg', () => {
  it('applies the orientation and removes the metadata', async () => {
    const photo = await createBlankImage(300, 200)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const metadata = await sharp(await recognizer.convertToJpeg(photo)).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 200, height: 300 });
    expect(metadata.exif).toBeUndefined();
  });

  it('converts HEIC', async () => {
    const jpeg = await recognizer.convertToJpeg(await readHeicReceipt());

    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 720 });
  });
});

it('scans again after scans were aborted during inference', async () => {
  const photo = await (await renderPage()).toBuffer();
  for (const delayMs of [0, 10, 30]) {
    const controller = new AbortController();
    const scan = recognizer.recognizeText(photo, { signal: controller.signal });
    await setTimeout(delayMs);
    controller.abort();
    await expect(scan).rejects.toMatchObject({ name: 'AbortError' });
  }

  expect(listTexts(await recognizer.recognizeText(photo))).toContain('87.000');
});
