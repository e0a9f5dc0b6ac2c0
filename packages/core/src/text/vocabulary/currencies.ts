import type { CurrencyCode } from '@homnay/contracts';

import { splitPhrases, type PhraseList } from '../phrases';

// Where currencies share a sign or a word, the one that is listed first is the most likely.

/** Written before or after a number. */
export const CURRENCY_SIGNS: Record<CurrencyCode, PhraseList> = {
  USD: '$, us$, u$s, $us',
  EUR: '€',
  GBP: '£',
  VND: '₫, vnđ',
  JPY: '¥, jp¥',
  CNY: '¥, cn¥, rmb',
  KRW: '₩',
  THB: '฿',
  CAD: '$, c$, ca$, can$, cad$',
  AUD: '$, a$, au$, aud$',
  SGD: '$, s$, sg$',
  NZD: '$, nz$',
  HKD: '$, hk$',
  TWD: '$, nt$, ntd',
  MXN: '$, mx$, mex$',
  ARS: '$, ar$',
  CLP: '$, clp$',
  COP: '$, col$',
  UYU: '$, $u',
  DOP: 'rd$',
  BRL: 'r$',
  PEN: 's/, s/.',
  CRC: '₡',
  PYG: '₲',
  MYR: 'rm',
  IDR: 'rp, rp.',
  PHP: '₱',
  KHR: '៛',
  LAK: '₭',
  INR: '₹, rs, rs.',
  PKR: '₨, rs, rs.',
  LKR: '₨, rs, rs.',
  NPR: '₨, rs, rs.',
  BDT: '৳',
  CHF: 'fr., sfr, sfr.',
  SEK: 'kr, kr.',
  NOK: 'kr, kr.',
  DKK: 'kr, kr.',
  ISK: 'kr, kr.',
  PLN: 'zł',
  CZK: 'kč',
  TRY: '₺, tl',
  RUB: '₽',
  UAH: '₴',
  GEL: '₾',
  KZT: '₸',
  MNT: '₮',
  ILS: '₪, nis',
  AED: 'dhs',
  KWD: 'kd',
  EGP: '£, e£',
  NGN: '₦',
  GHS: '₵, gh₵',
  KES: 'ksh, kshs',
};

/** Written after a number. */
export const CURRENCY_WORDS: Record<CurrencyCode, PhraseList> = {
  USD: 'dollar, dollars, us dollars, buck, bucks, dólar, dólares, đô, đô la, đôla, do la, đô mỹ',
  EUR: 'euro, euros, eura, ơ rô',
  GBP: 'pound, pounds, quid, bảng anh',
  VND: 'đ, d, đồng, dong',
  JPY: 'yen, yên, 円',
  CNY: 'yuan, tệ, nhân dân tệ, 元',
  KRW: 'won, 원',
  THB: 'baht, bạt, บาท',
  CAD: 'dollar, dollars, canadian dollars, đô canada',
  AUD: 'dollar, dollars, australian dollars, đô úc',
  SGD: 'dollar, dollars, singapore dollars, đô sing',
  NZD: 'dollar, dollars',
  HKD: 'dollar, dollars, 元',
  TWD: 'đài tệ, 元',
  MXN: 'peso, pesos',
  PHP: 'peso, pesos, piso',
  ARS: 'peso, pesos',
  CLP: 'peso, pesos',
  COP: 'peso, pesos',
  BRL: 'reais',
  PEN: 'soles',
  MYR: 'ringgit',
  IDR: 'rupiah',
  INR: 'rupee, rupees',
  CHF: 'franc, francs, franken',
  SEK: 'kronor',
  NOK: 'kroner',
  DKK: 'kroner',
  PLN: 'zl, zloty, złotych',
  CZK: 'kc, korun',
  HUF: 'ft, forint',
  RON: 'lei',
  BGN: 'лв, leva',
  HRK: 'kn, kuna, hrk',
  RSD: 'дин, dinara',
  TRY: 'lira',
  RUB: 'руб, rubles',
  UAH: 'грн',
  AED: 'dirham, dirhams',
  MAD: 'dh, dirham, dirhams',
  ZAR: 'rand',
};

/** ISO codes that are also common words or names, and so count in capitals only. */
export const WORD_LIKE_CODES = new Set(
  splitPhrases('ALL, BAM, BOB, COP, CUP, GEL, KGS, MAD, MOP, PEN, RON, SOS, TOP, TRY, CHE, CUC')
);

/** Currencies that have decimals in ISO 4217, and prices in the thousands without them. */
export const WHOLE_UNIT_CURRENCIES = new Set(
  splitPhrases('AMD, COP, HUF, IDR, IQD, IRR, KHR, KZT, LAK, LBP, MGA, MMK, MNT, TWD, TZS, UZS')
);

/** Currencies whose users mostly write a decimal comma. */
export const DECIMAL_COMMA_CURRENCIES = new Set(
  splitPhrases(`ARS, AZN, BAM, BGN, BOB, BRL, BYN, CRC, CZK, DKK, DZD, EUR, GEL, HRK, MAD, MDL, MKD,
    NOK, PLN, RON, RSD, RUB, SEK, TND, TRY, UAH, UYU, VES`)
);
