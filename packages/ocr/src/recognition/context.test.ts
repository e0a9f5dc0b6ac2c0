import { expect, it } from 'vitest';

import { applyContext } from './context';
import { joinGlyphs } from './ctc';

/** `[0O]` is a glyph that was read as 0 with O as its alternative, and `[ ]` a doubtful space. */
function resolveText(pattern) {
  const glyphs = Array.from(
    pattern.matchAll(/\[(.)(.?)\]|./g),
    ([match, first = match, second]) => ({
      character: first,
      position: 0,
      confidence: 0.8,
      alternatives: [
        { character: first, probability: 0.8 },
        ...(second === undefined ? [] : [{ character: second, probability: 0.2 }]),
      ],
    })
  );
  return joinGlyphs(applyContext([{ glyphs }])[0].glyphs);
}

it.each([
  ['T[0O]TAL', 'TOTAL'],
  ['[0O]ct 3, 2[0O]16', 'Oct 3, 2016'],
  ['Bi[1l][1l] tota[1l]', 'Bill total'],
  ['Kep[Oo]ng', 'Kepong'],
  ['5[O0][O0]ML', '500ML'],
  ['RM[O0].50', 'RM0.50'],
  ['85.0[C0]', '85.00'],
  ['52[ .]00', '52.00'],
  ['THANK [¥Y]OU', 'THANK YOU'],
  ['1[ ]10,000 VND', '110,000 VND'],
  ['Th[áa]nk you and please come again', 'Thank you and please come again'],
])('corrects %s to %s', (pattern, expectedText) => {
  expect(resolveText(pattern)).toBe(expectedText);
});

it.each([
  ['RM[0O].50', 'RM0.50'],
  ['Total[1l]2.50', 'Total12.50'],
  ['16[O0]Z', '16OZ'],
  ['12,50 [€E]', '12,50 €'],
  ['1 10,000', '1 10,000'],
  ['McDonald', 'McDonald'],
  ['T[ổo]ng c[ộo]ng', 'Tổng cộng'],
  ['Tong cong thanh toan 45.000[đd]', 'Tong cong thanh toan 45.000đ'],
])('keeps %s as %s', (pattern, expectedText) => {
  expect(resolveText(pattern)).toBe(expectedText);
});
