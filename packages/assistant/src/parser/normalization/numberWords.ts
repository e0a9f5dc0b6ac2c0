import { foldText } from '@homnay/core';

import { anyOf, lookUpWord, mergeLexicon, pattern, type Groups, type Rule } from '../text';
import {
  CALENDAR_UNIT,
  CLOCK_UNIT,
  CONTAINER,
  ENGLISH_TEENS,
  ENGLISH_TENS,
  ENGLISH_UNITS,
  VIETNAMESE_DAY_PERIOD,
  VIETNAMESE_DIGITS,
  VIETNAMESE_FINAL_DIGITS,
  VOLUME_UNIT,
} from '../vocabulary';

// Only numbers below 1,000 become digits. Core reads the scale words, as in `55 thousand`.

const ENGLISH_NUMBERS = [...ENGLISH_UNITS, ...ENGLISH_TEENS, ...ENGLISH_TENS];
const UNIT = mergeLexicon(ENGLISH_UNITS);
const TWO_DIGITS = pattern`${mergeLexicon(ENGLISH_TENS)}(?:(?<!th)[ -]${UNIT})?|${mergeLexicon(ENGLISH_TEENS)}`;
const BELOW_HUNDRED = pattern`${TWO_DIGITS}|${UNIT}`;
const CARDINAL_END = pattern`(?<!st|nd|rd|th)`;
const MEASURE = anyOf`${VOLUME_UNIT}, ${CALENDAR_UNIT}, hours?, minutes?, thousand, grand, million,
  billion, dollars?, bucks?, euros?, quid`;

function sumEnglishWords(words = ''): number {
  return words
    .split(/[ -]/)
    .reduce((sum, word) => sum + (lookUpWord(ENGLISH_NUMBERS, word) ?? (Number(word) || 0)), 0);
}

/** `four fifty` is a price or a time, and `twenty twenty five` is a year. */
function joinEnglishPair({ first, second }: Groups): string {
  const [whole, fraction] = [sumEnglishWords(first), sumEnglishWords(second)];
  const isYear = whole === 20 && fraction >= 10 && fraction < 40;
  return `${whole}${isYear ? '' : '.'}${String(fraction).padStart(2, '0')}`;
}

const ENGLISH_RULES: readonly Rule<string>[] = [
  [
    pattern`(?:(?<count>${BELOW_HUNDRED}|\d{1,2}|a) )?hundred(?: (?:and )?(?<remainder>${BELOW_HUNDRED}))?`,
    ({ count, remainder }) =>
      String((sumEnglishWords(count) || 1) * 100 + sumEnglishWords(remainder)),
  ],
  [
    pattern`(?<first>${BELOW_HUNDRED})${CARDINAL_END}[ -](?<second>${TWO_DIGITS}|oh? ${UNIT})${CARDINAL_END}`,
    joinEnglishPair,
  ],
  [
    BELOW_HUNDRED,
    (_, words) => `${sumEnglishWords(words)}${/(?:st|nd|rd|th)$/.exec(words)?.[0] ?? ''}`,
  ],
  [
    pattern`(?<=\d) (?:point|phẩy) \d(?: \d(?! ?\d))?\d?`,
    (_, words) => `.${words.replace(/\D/g, '')}`,
  ],
  [pattern`(?:an? )?couple(?: of)?(?= ${MEASURE})`, () => '2'],
  [
    pattern`(?<!and )(?:an? )?(?<!and a )half(?: of)?(?: an?)?(?=[ -](?:${MEASURE}|${CONTAINER})(?!\w))`,
    () => '0.5',
  ],
  [pattern`(?:an? )?quarter(?: of)?(?: an?)?(?= ${MEASURE}(?!\w))`, () => '0.25'],
  [pattern`(?<!(?:once|twice|times|\d\w{0,2}) )an?(?= ${MEASURE}(?!\w))`, () => '1'],
  [
    pattern`(?<count>\d+)(?<measure> ${MEASURE})? and a half`,
    ({ count = '', measure = '' }) => `${count}.5${measure}`,
  ],
];

const VIETNAMESE_NUMBERS = [...VIETNAMESE_DIGITS, ...VIETNAMESE_FINAL_DIGITS];
// `năm` is both five and year.
const YEAR = pattern`(?<=(?:(?<!t)hàng|(?<!t)hằng|mỗi|cuối|đầu|\d) )năm(?! (?:mươi|chục|trăm|nghìn|ngàn|triệu|giờ|phút))
  |(?<!(?:thứ|tháng) )năm (?:nay|ngoái|sau|tới|trước|nữa|mới|nào|rồi|\d{4}|hai (?:nghìn|ngàn))(?!\w)`;
const DIGIT = pattern`(?!${YEAR})${mergeLexicon(VIETNAMESE_DIGITS)}`;
const FINAL_DIGIT = mergeLexicon(VIETNAMESE_FINAL_DIGITS);
const LAST_DIGIT = pattern`(?:${DIGIT}|${FINAL_DIGIT})(?! (?:mươi|chục|trăm))`;
const TENS = pattern`(?:(?:${DIGIT}|\d) (?:mươi|chục)|mười)(?: ${LAST_DIGIT})?|${DIGIT} ${FINAL_DIGIT}
  |(?<!cho )${DIGIT} ${DIGIT}(?= (?:nghìn|ngàn|k)(?!\w))`;

function readDigit(word = ''): number {
  return lookUpWord(VIETNAMESE_NUMBERS, word) ?? (Number(word) || 0);
}

function readVietnameseTens(words: string): number {
  const [tens, units] = foldText(words)
    .replace(/^muoi/, '1')
    .replace(/ (?:muoi|chuc)/, '')
    .split(' ');
  return readDigit(tens) * 10 + readDigit(units);
}

/** A lone digit after `trăm` counts tens: `trăm hai` is 120. */
function readVietnameseHundreds({ count = '1', tens = '', units, half }: Groups): string {
  const remainder = half ? 50 : readVietnameseTens(tens) + readDigit(units);
  return String(readDigit(count) * 100 + remainder);
}

const VIETNAMESE_RULES: readonly Rule<string>[] = [
  // Without diacritics, `ngày mốt` (in two days) would become `ngày 1`.
  [
    pattern`(?<=(?:ngày|${VIETNAMESE_DAY_PERIOD}) )mốt(?! (?:tháng|trăm|triệu|nghìn|ngàn|giờ|${CONTAINER}))`,
    () => 'day after tomorrow',
  ],
  [
    pattern`(?<=thứ )(?:${DIGIT}|tư)(?! trăm| triệu)|(?<=tháng )tư|(?<=(?:triệu|củ|tỷ) )${FINAL_DIGIT}(?! (?:vấn|ví|bank))`,
    (_, word) => String(readDigit(word)),
  ],
  [pattern`(?<=tháng )giêng`, () => '1'],
  [
    pattern`(?:(?<count>${DIGIT}|\d|không) ?)?trăm(?! xăng| thu phí| sạc)
      (?: (?:(?<half>rưỡi)|(?:linh|lẻ) (?<units>${LAST_DIGIT})|(?<tens>${TENS}|${LAST_DIGIT}|\d)))?`,
    readVietnameseHundreds,
  ],
  [TENS, (_, words) => String(readVietnameseTens(words))],
  [
    pattern`(?<!(?:máy|sân|chuyến|tuần|hôm|năm) (?=bay|sau)|tháng (?=sau))${DIGIT}(?<!sau(?= \d| đó| khi))`,
    (_, word) => String(readDigit(word)),
  ],
  [pattern`(?<=năm )2 (?:nghìn|ngàn) (?<year>\d\d)`, ({ year = '' }) => `20${year}`],
  [pattern`nửa(?= (?:lít|tiếng|giờ|triệu|củ|tỷ|${CONTAINER})(?!\w))`, () => '0.5'],
  [
    pattern`(?:(?<count>\d+) ?)?(?<measure>lít|l|tiếng) rưỡi`,
    ({ count = '1', measure = '' }) => `${count}.5 ${measure}`,
  ],
  [pattern`(?<!\d ?)(?:triệu|củ)(?= rưỡi)`, () => '1 triệu'],
];

export const NUMBER_RULES: readonly Rule<string>[] = [
  ...ENGLISH_RULES,
  ...VIETNAMESE_RULES,
  [
    pattern`(?:(?<whole>\d) )?(?<numerator>[13])/(?<denominator>[24])(?: of)?(?: an?| 1)?
      (?= ?(?:${VOLUME_UNIT}|${CONTAINER}|${CLOCK_UNIT})(?!\w))`,
    ({ whole = 0, numerator, denominator }) =>
      String(Number(whole) + Number(numerator) / Number(denominator)),
  ],
];
