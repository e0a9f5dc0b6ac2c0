import sharp from 'sharp';

import { layOutPage, type PrintedRow } from './page';

const BACKGROUND_MARGIN = 90;
const SCREENSHOT_HEIGHT = 1400;

function encodeJpeg(width: number, height: number, markup: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}

/** Renders `rows` as a JPEG photo of paper on a table, under uneven light. */
export function renderReceipt(
  rows: PrintedRow[],
  { rotationDegrees = 0, paperColor = '#fbfaf6' } = {}
): Promise<Buffer> {
  const page = layOutPage(rows);
  const paperSize = `width="${page.width}" height="${page.height}"`;
  const rotation = `rotate(${rotationDegrees} ${page.width / 2} ${page.height / 2})`;
  return encodeJpeg(
    page.width + 2 * BACKGROUND_MARGIN,
    page.height + 2 * BACKGROUND_MARGIN,
    `<linearGradient id="shade" x2="1" y2="1">
       <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.2"/>
     </linearGradient>
     <rect width="100%" height="100%" fill="#8b6f55"/>
     <g transform="translate(${BACKGROUND_MARGIN} ${BACKGROUND_MARGIN}) ${rotation}">
       <rect x="5" y="8" rx="6" ${paperSize} opacity="0.25"/>
       <rect ${paperSize} fill="${paperColor}"/>
       ${page.markup}
     </g>
     <rect width="100%" height="100%" fill="url(#shade)"/>`
  );
}

/** Renders `rows` as a JPEG screenshot of a banking app, below a check mark. */
export function renderScreenshot(rows: PrintedRow[]): Promise<Buffer> {
  const page = layOutPage(rows);
  return encodeJpeg(
    page.width,
    SCREENSHOT_HEIGHT,
    `<rect width="100%" height="100%" fill="#0f766e"/>
     <rect y="200" width="100%" height="100%" rx="40" fill="#fff"/>
     <g transform="translate(${page.width / 2} 200)" stroke="#fff" stroke-width="12">
       <circle r="70" fill="#16a34a"/>
       <path d="M-30 2l20 20 40-42" fill="none" stroke-linecap="round" stroke-linejoin="round"/>
     </g>
     <g transform="translate(0 270)">${page.markup}</g>`
  );
}
