import type { RepeatRule, TimeOfDay } from '@homnay/contracts';

import { anyOf, mergeLexicon, pattern, type Lexicon } from '../text';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

export const CALENDAR_UNITS: Lexicon<CalendarUnit> = [
  ['day', anyOf`days?, nights, ngày, hôm, bữa`],
  ['week', anyOf`weeks?, tuần`],
  ['month', anyOf`months?, tháng`],
  ['year', anyOf`years?, năm`],
];
export const CALENDAR_UNIT = mergeLexicon(CALENDAR_UNITS);

/** Minutes per unit. */
export const CLOCK_UNITS: Lexicon<number> = [
  [1, anyOf`minutes?, mins?, phút, ph, p, m`],
  [60, anyOf`hours?, hrs?, tiếng đồng hồ, tiếng, giờ, h`],
];
export const CLOCK_UNIT = mergeLexicon(CLOCK_UNITS);

/** ISO weekdays. */
export const WEEKDAYS: Lexicon<number> = [
  [1, anyOf`mondays?, thứ ?2, t2`],
  [2, anyOf`tuesdays?, thứ ?3, t3`],
  [3, anyOf`wednesdays?, thứ ?4, t4`],
  [4, anyOf`thursdays?, thứ ?5, t5`],
  [5, anyOf`fridays?, thứ ?6, t6`],
  [6, anyOf`saturdays?, thứ ?7, t7`],
  [7, anyOf`sundays?, chủ nhật, chúa nhật`],
];
export const WEEKDAY = mergeLexicon(WEEKDAYS);

/** Abbreviations that are also words, and so count only beside a time or a preposition. */
export const WEEKDAY_ABBREVIATIONS: Lexicon<string> = [
  ['monday', anyOf`mon`],
  ['tuesday', anyOf`tue`],
  ['thursday', anyOf`thu`],
  ['saturday', anyOf`sat`],
  ['sunday', anyOf`sun`],
];

export const WEEKEND = anyOf`weekends?, cuối tuần`;
export const WORKDAYS = anyOf`week ?days?, work ?days?, monday (?:to|through|thru|-) friday,
  ngày trong tuần, ngày thường, ngày làm việc, thứ 2 (?:đến|tới|-) thứ 6`;

/** Offsets from the current week, month or year, before the unit in English. */
export const ENGLISH_SHIFTS: Lexicon<number> = [
  [-1, anyOf`last, previous, this past, past`],
  [1, anyOf`next, following`],
  [0, anyOf`this coming, this upcoming, this, coming, upcoming, current`],
];

/** The same offsets, after the unit in Vietnamese. */
export const VIETNAMESE_SHIFTS: Lexicon<number> = [
  [-1, anyOf`trước, vừa rồi, vừa qua, rồi, qua, ngoái`],
  [1, anyOf`sau, sắp tới, tới, kế tiếp, tiếp theo`],
  [0, anyOf`này, nay`],
];

export const VIETNAMESE_DAY_PERIOD = anyOf`sáng, trưa, chiều, tối, đêm, khuya`;
export const ENGLISH_DAY_PERIOD = anyOf`mornings?, afternoons?, evenings?, nights?`;

export const STATED_DAY_PERIOD = anyOf`tonight, (?<!(?:movie|date|game|quiz) )${ENGLISH_DAY_PERIOD},
  (?<!(?:ăn|bữa|cơm|ca|tiệc) )(?:buổi )?${VIETNAMESE_DAY_PERIOD}`;

// `Mai` is also a given name.
const NAME_PREFIX = anyOf`của, với, cho, chị, cô, dì, bé, bạn, gặp, đón, gọi, nhật, cưới, hoa, ô,
  phô, khuyến, thương, with, call, meet, to, for, chiang`;

/** Days from today. Longer expressions come before those that they contain. */
export const RELATIVE_DAYS: Lexicon<number> = [
  [2, anyOf`day after tomorrow, ngày mốt, ngày kia`],
  [-2, anyOf`day before yesterday, night before last, hôm kia, bữa kia`],
  [1, anyOf`tomorrows?, ngày mai`],
  [-1, anyOf`yesterdays?, last nights?, last evening, hôm qua, bữa qua`],
  [
    0,
    anyOf`todays?, tonights?, this ${ENGLISH_DAY_PERIOD}, just now, hôm nay, bữa nay, ngày nay,
      (?:hồi|lúc|ban|vừa|khi) nãy, sáng giờ`,
  ],
];

/** Short forms that yield to any other date in the same clause. */
export const INFORMAL_DAYS: Lexicon<number> = [
  [1, pattern`(?<!${NAME_PREFIX} )mai`],
  [2, anyOf`mốt`],
  [-1, pattern`^qua(?= (?:ăn|đi|mua|uống|đổ|tiêu))`],
  [0, anyOf`^nay, nãy, earlier`],
];

/** Months and days of holidays that people use as dates. */
export const HOLIDAYS: Lexicon<string> = [
  ['12-24', anyOf`christmas eve, đêm giáng sinh`],
  ['12-25', anyOf`christmas day, (?<=on |last )christmas, ngày giáng sinh, ngày noel`],
  ['12-31', anyOf`new years eve`],
  ['01-01', anyOf`new years day, tết dương lịch, tết tây`],
  ['02-14', anyOf`valentines day, ngày valentine, lễ tình nhân`],
];

/** The usual time of each part of the day. It also tells whether `at 7` is before noon. */
export const DAY_PERIODS: Lexicon<TimeOfDay> = [
  ['09:00', anyOf`mornings?, breakfast, sáng`],
  ['15:00', anyOf`afternoons?, chiều`],
  ['12:00', anyOf`lunch, lunchtime, brunch, trưa`],
  [
    '20:00',
    anyOf`evenings?, tonight, nights?, nightly, dinner, supper, drinks, party, đêm, khuya,
      (?<=(?:buổi|ăn|bữa|mỗi|hàng|mai) )tối, tối(?= (?:hôm|ngày|thứ|chủ nhật|t\d|nào))`,
  ],
];

const EVERY = anyOf`every, each, mỗi, mọi, hàng, hằng`;

export const REPEAT_WORDS: Lexicon<RepeatRule> = [
  [
    'yearly',
    anyOf`${EVERY} (?:year|năm), yearly, annually, once a year, năm nào cũng, thường niên`,
  ],
  [
    'monthly',
    anyOf`${EVERY} (?:month|tháng), monthly, once a month, tháng nào cũng,
      every(?= \d+(?:st|nd|rd|th))`,
  ],
  [
    'weekly',
    anyOf`${EVERY} (?:week|tuần), weekly, once a week, tuần nào cũng, (?<=${WEEKDAY} )nào cũng,
      (?:every|each|mỗi|mọi|các)(?= (?:(?:buổi )?${VIETNAMESE_DAY_PERIOD} |ngày )?(?:${WEEKDAY}|${WORKDAYS}|${WEEKEND})),
      on(?= \w+days| weekends)`,
  ],
  [
    'daily',
    anyOf`${EVERY} (?:single )?(?:day|ngày)(?! mai| mốt| \d+/), everyday, daily, nightly,
      once a day, (?:every|each) ${ENGLISH_DAY_PERIOD},
      ${EVERY} (?:buổi )?${VIETNAMESE_DAY_PERIOD}(?! hôm| ngày),
      (?:ngày|${VIETNAMESE_DAY_PERIOD}) nào cũng`,
  ],
];

/** Intervals that no `RepeatRule` expresses. */
export const UNSUPPORTED_REPEAT = anyOf`every other, bi-?weekly, fortnightly, quarterly, hourly,
  (?:every|mỗi|cứ) (?:\d+ ?)?${CLOCK_UNIT}(?! ${VIETNAMESE_DAY_PERIOD}),
  (?:every|mỗi|cứ) \d+ ${CALENDAR_UNIT}, every (?:\d\w\w|last) ${WEEKDAY}, cách (?:ngày|tuần)`;

export const RANGE_WORD = anyOf`-, to, until, till, til, through, đến, tới`;
export const ALL_DAY = anyOf`all[ -]day, whole day, cả ngày, nguyên ngày`;
