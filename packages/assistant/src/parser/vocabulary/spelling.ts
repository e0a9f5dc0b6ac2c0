import type { PhraseList } from '@homnay/core';

import { anyOf, pattern } from '../text';

/** Frequent English words that are not Vietnamese syllables. */
export const ENGLISH_WORD = anyOf`i, for, at, and, of, with, was, is, are, from, this, that, our,
  we, you, what, how, when, please, remind, add, set, had, have, got, paid, spent, bought, drank,
  today, tomorrow, yesterday, next, last, every, first, new,
  (?<!(?:nap|quet|bang|ca|co|qua|nhu|mua|tien|vao|tu) )the(?= \w)(?! thao| duc| nao| tin| cao),
  should, its, dont, don't, pay, rent, not, dollars, bucks, \w+day, \w\w\w+ing`;

/** Abbreviations and misspellings, by the words that the grammar uses. */
export const SPELLING_VARIANTS: Record<string, PhraseList> = {
  tomorrow: 'tmr, tmrw, tmw, tmrow, tomoro, tommorow, 2moro, 2morrow',
  today: 'tdy, 2day',
  tonight: 'tonite, 2nite',
  yesterday: 'yday, ystd, ytd, yest, ystrdy',
  tuesday: 'tues',
  wednesday: 'wed, weds, wensday',
  thursday: 'thur, thurs',
  friday: 'fri',
  next: 'nxt',
  week: 'wk',
  weeks: 'wks',
  appointment: 'appt',
  meeting: 'mtg',
  birthday: 'bday',
  calendar: 'calender, calandar',
  please: 'pls, plz',
  coffee: '☕',
  pizza: '🍕',
  burger: '🍔',
  noodles: '🍜',
  sushi: '🍣',
  beer: '🍺, 🍻',
  groceries: '🛒',
  taxi: '🚕',
  bus: '🚌',
  fuel: '⛽',
  medicine: '💊',
  paid: 'payed, pd',
  spent: 'spnt, spet, spended',
  drank: 'drnk, drinked',
  water: 'watr, wtr, h2o',
  received: 'rcvd',

  'hôm nay': 'hnay, homnay',
  'hôm qua': 'hqua, homqua',
  'chủ nhật': 'cn',
  'chuyển khoản': 'ck',
  'tài khoản': 'tk',
  'tiền mặt': 'tm',
  'cà phê': 'cf, cphe, caphe, cafê',
  'sinh nhật': 'sn',
  'điện thoại': 'đt',
  'bao nhiêu': 'bnhieu, bnhiêu, bnh, bn',
  'người yêu': 'ngyeu',
  nhiêu: 'nhiu',
  không: 'ko, hok, khg, hông',
  được: 'dc, đc',
  nước: 'nc',
  uống: 'uốg, uog, ún',
  với: 'vs',
  rồi: 'r, rùi',
  mình: 'mk, mik',
  gì: 'j',
  kỷ: 'kỉ',
  nghìn: 'ngìn',
};

/** Words that are also recognized with one letter swapped, doubled or, in long ones, left out. */
export const ENGLISH_KEYWORDS: PhraseList = `remind, reminder, alarm, schedule, calendar, event,
  meeting, appointment, birthday, anniversary, memory, milestone, tomorrow, yesterday, today,
  tonight, morning, afternoon, evening, monday, tuesday, wednesday, thursday, friday, saturday,
  sunday, january, february, minutes, just, drank, drink, water, coffee, juice, bottle, liters,
  milliliter, milliliters, millilitres, spent, paid, bought, received, salary, expense, dollar,
  dollars, budget, balance, lunch, dinner, breakfast, groceries, grocery, taxi, restaurant,
  electricity, parking, dentist, medicine, hundred, thousand, million`;

/** Real words that are one typing error away from a keyword. */
export const KEYWORD_NEIGHBORS: PhraseList = `diner, paring, litters, diver, expanse, dollar, liter,
  milliliter, remainder, budge, diners`;

/** Words that are also recognized as raw Telex keystrokes, as in `awn toois`. */
export const VIETNAMESE_KEYWORDS: PhraseList = `ăn, uống, nước, sáng, trưa, chiều, tối, hôm, ngày,
  giờ, tuần, tháng, thứ, tiền, nghìn, ngàn, triệu, hết, nhắc, tôi, mình, lịch, họp, cơm, phở, bún,
  bánh, xăng, đổ, điện, lương, nhận, vừa, gửi, chợ, thuốc, trà, sữa, phê, cà, nhà, trả, đóng, đi`;

/** Words that people leave unaccented in otherwise accented text, and that then mean nothing else. */
export const UNAMBIGUOUS_WORDS: PhraseList = `hôm, uống, nước, chiều, trưa, tiền, hết, nhắc, lịch,
  lúc, giờ, phút, mình, vừa, nhiêu, được, không`;

/** Without diacritics these would be misread: `di cho` is also `dì cho` (my aunt gave). */
export const PREFERRED_READINGS: PhraseList = `đi chợ, tên quán, tên cửa hàng, tên là, kỉ niệm,
  đêm nay, đêm mai, cái này`;

export const EMOJI = pattern`[\u2600-\u27bf\ufe0f\u200d]|[\ud83c-\ud83e][\udc00-\udfff]`;
