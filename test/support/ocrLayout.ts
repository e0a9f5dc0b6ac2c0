const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 20;
const ROW_GAP = 8;
const MARGIN = 400;
const LARGE_SCALE = 1.8;
const COLUMN_COUNT = 46;

/**
 * Builds the OCR result for `rows` as if they were printed and photographed. Two spaces separate
 * cells, of which the last is right-aligned, and a leading `^` prints a row large. `curlPixels`
 * lifts the right edge at the top of the page and lowers it at the bottom.
 */
export function layOutRows(rows, { tiltDegrees = 0, curlPixels = 0, confidence = 0.98 } = {}) {
  const angle = (tiltDegrees * Math.PI) / 180;
  const pageWidth = COLUMN_COUNT * CHARACTER_WIDTH;
  const pageHeight = rows.length * (TEXT_HEIGHT + ROW_GAP);

  function projectPoint(x, flatY) {
    const y = flatY + curlPixels * (x / pageWidth) * ((2 * flatY) / pageHeight - 1);
    return [
      MARGIN + x * Math.cos(angle) - y * Math.sin(angle),
      MARGIN + x * Math.sin(angle) + y * Math.cos(angle),
    ];
  }

  function createWord(text, column, top, height) {
    const [left, right] = [column, column + text.length].map(value => value * CHARACTER_WIDTH);
    const corners = [
      [left, top],
      [right, top],
      [right, top + height],
      [left, top + height],
    ];
    return { text, confidence, box: corners.map(([x, y]) => projectPoint(x, y)) };
  }

  const lines = [];
  let top = 0;
  for (const row of rows) {
    const height = TEXT_HEIGHT * (row.startsWith('^') ? LARGE_SCALE : 1);
    const cells = [...row.replace(/^\^/, '').matchAll(/\S+(?: \S+)*/g)];
    for (const [cellIndex, { 0: text, index }] of cells.entries()) {
      const isRightAligned = cellIndex > 0 && cellIndex === cells.length - 1;
      const column = isRightAligned ? Math.max(index, COLUMN_COUNT - text.length) : index;
      const words = Array.from(text.matchAll(/\S+/g), word =>
        createWord(word[0], column + word.index, top, height)
      );
      lines.push({ ...createWord(text, column, top, height), words });
    }
    top += height + ROW_GAP;
  }
  const image = { width: pageWidth + 2 * MARGIN, height: Math.ceil(top) + 2 * MARGIN, rotation: 0 };
  return { image, lines, defects: [] };
}
