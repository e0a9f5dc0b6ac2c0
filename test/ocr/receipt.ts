import sharp from 'sharp';

import { layOutPage } from '../../dev/samples/page';

export const RECEIPT_ROWS = [
  { content: 'QUÁN PHỞ HÒA', fontSize: 40, isBold: true },
  '12 Nguyễn Huệ, Đà Nẵng',
  'Ngày 03/04/2026',
  ['Phở bò tái', '65.000'],
  ['Cà phê sữa đá', '22.000'],
  ['Tổng cộng', '87.000'],
  'Cảm ơn quý khách',
];

export const RECEIPT_TEXTS = RECEIPT_ROWS.flatMap(row => row.content ?? row);

/** Returns a sharp pipeline of `rows` on a flat page. `overlay` is SVG drawn on top of it. */
export async function renderPage(rows = RECEIPT_ROWS, { paper = 'white', overlay = '' } = {}) {
  const { width, height, markup } = layOutPage(rows);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${paper}"/>${markup}${overlay}</svg>`;
  return sharp(await sharp(Buffer.from(svg)).png().toBuffer());
}

export function createBlankImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function listTexts(result) {
  return result.lines.map(line => line.text);
}
