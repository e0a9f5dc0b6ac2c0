import { anyOf, type Lexicon } from '../text';

export const ENGLISH_UNITS: Lexicon<number> = [
  [1, anyOf`one, first`],
  [2, anyOf`two, second`],
  [3, anyOf`three, third`],
  [4, anyOf`four, fourth`],
  [5, anyOf`five, fifth`],
  [6, anyOf`six, sixth`],
  [7, anyOf`seven, seventh`],
  [8, anyOf`eight, eighth`],
  [9, anyOf`nine, ninth`],
];

export const ENGLISH_TEENS: Lexicon<number> = [
  [10, anyOf`ten, tenth`],
  [11, anyOf`eleven, eleventh`],
  [12, anyOf`twelve, twelfth`],
  [13, anyOf`thirteen, thirteenth`],
  [14, anyOf`fourteen, fourteenth`],
  [15, anyOf`fifteen, fifteenth`],
  [16, anyOf`sixteen, sixteenth`],
  [17, anyOf`seventeen, seventeenth`],
  [18, anyOf`eighteen, eighteenth`],
  [19, anyOf`nineteen, nineteenth`],
];

export const ENGLISH_TENS: Lexicon<number> = [
  [20, anyOf`twenty, twentieth`],
  [30, anyOf`thirty, thirtieth`],
  [40, anyOf`forty, fourty`],
  [50, anyOf`fifty`],
  [60, anyOf`sixty`],
  [70, anyOf`seventy`],
  [80, anyOf`eighty`],
  [90, anyOf`ninety`],
];

export const VIETNAMESE_DIGITS: Lexicon<number> = [
  [1, anyOf`một`],
  [2, anyOf`hai`],
  [3, anyOf`ba`],
  [4, anyOf`bốn`],
  [5, anyOf`năm`],
  [6, anyOf`sáu`],
  [7, anyOf`bảy, bẩy`],
  [8, anyOf`tám`],
  [9, anyOf`chín`],
];

/** Forms that digits take after the tens, as in `hai mươi mốt` and `bốn lăm`. */
export const VIETNAMESE_FINAL_DIGITS: Lexicon<number> = [
  [1, anyOf`mốt`],
  [4, anyOf`tư`],
  [5, anyOf`lăm, nhăm`],
];
