import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as createFont, type Font } from 'fontkit';

const PAGE_WIDTH = 720;
const PAGE_MARGIN = 44;
const DEFAULT_FONT_SIZE = 26;
const LINE_HEIGHT = 1.6;
const COLUMN_WIDTH = 150;

/** A dashed line across the page. */
export const SEPARATOR = '---';

/** A string is centred. In an array, the first cell is left-aligned and the others right-aligned. */
type RowContent = string | string[];

interface StyledRow {
  content: RowContent;
  fontSize?: number;
  isBold?: boolean;
  color?: string;
}

export type PrintedRow = RowContent | StyledRow;

/** SVG elements, and the size of the area that they cover. */
export interface Page {
  markup: string;
  width: number;
  height: number;
}

function loadFont(style: string): Font {
  const { resolve } = createRequire(import.meta.url);
  const path = resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`);
  return createFont(readFileSync(path)) as Font;
}

const REGULAR_FONT = loadFont('400Regular');
const BOLD_FONT = loadFont('700Bold');

/** Draws glyph outlines, which need no system font. `anchor` is the fraction of the text left of `x`. */
function drawText(text: string, font: Font, fontSize: number, x: number, anchor: number): string {
  const scale = fontSize / font.unitsPerEm;
  const glyphs = font.glyphsForString(text);
  const textWidth = glyphs.reduce((sum, glyph) => sum + glyph.advanceWidth * scale, 0);
  let glyphX = x - textWidth * anchor;
  let pathData = '';
  for (const { path, advanceWidth } of glyphs) {
    pathData += path.transform(scale, 0, 0, -scale, glyphX, 0).toSVG();
    glyphX += advanceWidth * scale;
  }
  return `<path d="${pathData}"/>`;
}

function drawRow(content: RowContent, font: Font, fontSize: number): string {
  const rightEdge = PAGE_WIDTH - PAGE_MARGIN;
  if (content === SEPARATOR) {
    return `<path d="M${PAGE_MARGIN} -9H${rightEdge}" stroke="#8a8a8a" stroke-width="2" stroke-dasharray="8 6"/>`;
  }
  if (typeof content === 'string') return drawText(content, font, fontSize, PAGE_WIDTH / 2, 0.5);
  const [label = '', ...values] = content;
  const valuePaths = values
    .reverse()
    .map((value, index) => drawText(value, font, fontSize, rightEdge - index * COLUMN_WIDTH, 1));
  return drawText(label, font, fontSize, PAGE_MARGIN, 0) + valuePaths.join('');
}

export function layOutPage(rows: PrintedRow[]): Page {
  let markup = '';
  let baseline = PAGE_MARGIN / 2;
  for (const row of rows) {
    const styledRow: StyledRow =
      typeof row === 'string' || Array.isArray(row) ? { content: row } : row;
    const { content, fontSize = DEFAULT_FONT_SIZE, isBold = false, color = '#26262b' } = styledRow;
    baseline += fontSize * LINE_HEIGHT;
    const paths = drawRow(content, isBold ? BOLD_FONT : REGULAR_FONT, fontSize);
    markup += `<g transform="translate(0 ${baseline})" fill="${color}">${paths}</g>`;
  }
  return { markup, width: PAGE_WIDTH, height: Math.ceil(baseline + PAGE_MARGIN * 1.3) };
}
