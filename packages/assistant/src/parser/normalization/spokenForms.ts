import { lookUpWord, mergeLexicon, pattern, type Groups, type Rule } from '../text';
import { VIETNAMESE_DAY_PERIOD, WEEKDAY_ABBREVIATIONS } from '../vocabulary';

const HOUR = pattern`(?<hour>[01]?\d|2[0-3])`;
const MINUTE_WORDS: Partial<Record<string, string>> = { half: '30', quarter: '15' };

function formatTimePast({ hour = '', minute = '0' }: Groups): string {
  return `${hour}:${(MINUTE_WORDS[minute] ?? minute).padStart(2, '0')}`;
}

function formatTimeBefore({ hour, minute = '' }: Groups): string {
  return `${Number(hour) - 1 || 12}:${60 - Number(MINUTE_WORDS[minute] ?? minute)}`;
}

/** Rewrites spoken days and clock times into their written forms. */
export const SPOKEN_TIME_RULES: readonly Rule<string>[] = [
  [
    pattern`(?<time>\d{1,4}) ?(?<half>[ap])(?:\. ?| )m\.?`,
    ({ time = '', half = '' }) => `${time} ${half}m`,
  ],
  [pattern`(?:12 )?(?:noon|midday)|giữa trưa`, () => '12 pm'],
  [pattern`(?:12 )?midnight|nửa đêm`, () => '12 am'],
  [pattern`${HOUR} ?o ?clock`, formatTimePast],
  [
    pattern`(?:a )?(?<minute>half|quarter|[12]?\d)(?: minutes?)? (?:past|after) ${HOUR}(?<period>[ap]m)?`,
    groups => formatTimePast(groups) + (groups.period ?? ''),
  ],
  [
    pattern`(?:a )?(?<minute>quarter|[12]?\d(?= min)|(?<=at )(?:5|10|20|25))(?: minutes?)? (?:to|till) ${HOUR}(?<period>[ap]m)?`,
    groups => formatTimeBefore(groups) + (groups.period ?? ''),
  ],
  [
    pattern`(?<![\d.:/])${HOUR}(?: and |(?<=(?:at|for) \d+) )?(?<minute>[0-5]\d) ?(?<period>[ap]m)`,
    groups => formatTimePast(groups) + (groups.period ?? ''),
  ],
  [pattern`${HOUR} ?(?:giờ|h|g)? kém (?<minute>[12]?\d)(?: ?(?:phút|p))?`, formatTimeBefore],
  [pattern`${HOUR} ?(?:giờ |h)(?<minute>\d)(?= ${VIETNAMESE_DAY_PERIOD})`, formatTimePast],
  [pattern`(?<!thứ )${HOUR} rưỡi`, ({ hour = '' }) => `${hour}:30`],
  [
    pattern`(?<=lúc )\d\d?g|\d\d?g(?= ${VIETNAMESE_DAY_PERIOD})`,
    (_, time) => time.replace('g', 'h'),
  ],
  [pattern`(?<=${VIETNAMESE_DAY_PERIOD} )mai`, () => 'ngày mai'],
  [
    pattern`(?<=${VIETNAMESE_DAY_PERIOD} )(?:nay|qua(?! (?:nhà|đón|chỗ|ví|thẻ|momo)(?!\w)))`,
    (_, day) => `hôm ${day}`,
  ],
  [
    pattern`(?<=(?:on|next|this|last|every) )${mergeLexicon(WEEKDAY_ABBREVIATIONS)}
      |${mergeLexicon(WEEKDAY_ABBREVIATIONS)}(?= (?:at \d|[\d:]+ ?[ap]m|\d+:\d))
      |(?<=\d ?[ap]m )${mergeLexicon(WEEKDAY_ABBREVIATIONS)}`,
    (_, word) => lookUpWord(WEEKDAY_ABBREVIATIONS, word) ?? null,
  ],
];

/** Rewrites spoken amounts into the forms that `findAmounts` reads. */
export const SPOKEN_AMOUNT_RULES: readonly Rule<string>[] = [
  [
    pattern`(?<!(?:million|triệu) )(?<thousands>\d{1,3}) (?:thousand(?: and)?|(?:nghìn|ngàn)(?= \d00)) (?<units>\d{1,3})`,
    ({ thousands = '', units = '' }) => thousands + units.padStart(3, '0'),
  ],
  [
    pattern`(?<whole>\d+) (?<currency>dollars?|bucks?|euros?|pounds?|quid)
      (?: and)? (?<cents>\d\d?)(?: (?:cents?|pence|p)|(?<=s \d\d)(?=$| (?:for|on|at) ))`,
    ({ whole = '', cents = '', currency = '' }) => `${whole}.${cents.padStart(2, '0')} ${currency}`,
  ],
  [
    pattern`(?<![.,])(?<cents>\d\d?) ?(?:cents?|pence|¢)`,
    ({ cents = '' }) => `0.${cents.padStart(2, '0')}`,
  ],
  [pattern`a fiver`, () => '5.00'],
  [pattern`a tenner`, () => '10.00'],
  [
    pattern`(?<count>\d\d?(?:[.,]\d)?) ?(?:xị|lốp|loét|(?<=(?:hết|mất|tốn) [\d.]+ ?)(?<!uống .{0,40})lít(?! (?:nước|xăng|sữa|bia|dầu)))(?<half> rưỡi)?`,
    ({ count = '', half }) =>
      `${Math.round(Number(count.replace(',', '.')) * 100) + (half ? 50 : 0)}k`,
  ],
  [pattern`(?<count>\d+)(?:n|ng| cành(?! hoa| đào| mai))`, ({ count = '' }) => `${count}k`],
  // These multipliers count tubers and pixels.
  [pattern`(?<=\d )củ(?= (?:cải(?! \w\w+ )|khoai|hành|tỏi|gừng|cà rốt|su hào) .*\d)`, () => 'x'],
  [pattern`[48]k(?= tv| monitor| video| camera)`, () => 'uhd'],
  [pattern`(?<=\d )đô(?: la)? mỹ`, () => 'usd'],
  // One space would group the digits of `tháng 3 450k` into 3,450k.
  [
    pattern`(?<=\d) (?=\d{3} ?(?:k|nghìn|ngàn|tr|triệu|ml)(?!\w))|(?<=(?:tháng |t)\d\d?) (?=\d)`,
    () => '  ',
  ],
];
