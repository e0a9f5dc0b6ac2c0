import type { PhraseList } from '../phrases';

export const THOUSAND_WORDS: PhraseList = 'k, nghìn, nghin, ngàn, ngan, thousand, grand, ribu, rb';

/** Words after a number, by the power of ten that they multiply it with. */
export const MULTIPLIERS: readonly (readonly [number, PhraseList])[] = [
  [3, THOUSAND_WORDS],
  [5, 'lakh, lakhs'],
  [7, 'crore, crores'],
  [6, 'tr, triệu, trieu, củ, cu, m, million, millions, millón, millones, juta, jt'],
  [9, 'tỷ, tỉ, ty, billion, bn'],
];

/** `2 triệu rưỡi` is 2.5 million. */
export const HALF_WORDS: PhraseList = 'rưỡi, ruoi';

/** `1 triệu 2` is 1.2 million, unless one of these follows, as in `1 triệu 2 người`. */
export const COUNTED_NOUNS: PhraseList = `người, nguoi, đứa, cái, cai, chiếc, chiec, đôi, bộ, ly,
  cốc, chai, hộp, vé, ve, lần, lan, đêm, dem, ngày, ngay, tuần, tuan, tháng, thang, năm, giờ, gio,
  days, weeks, months, years, people, times, am, pm`;
