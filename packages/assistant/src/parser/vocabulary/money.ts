import type { PaymentMethod } from '@homnay/contracts';

import { anyOf, pattern, type Lexicon } from '../text';
import { CALENDAR_UNIT, CLOCK_UNIT, WEEKDAY } from './calendar';
import { CONTAINER, VOLUME_UNIT } from './drinks';
import { LOG_VERB, REPORT_START, SPEAKER, VIETNAMESE_OBJECT } from './fillers';

/** Currencies in which people leave out the thousands of a price. */
export const IMPLIED_THOUSANDS_CURRENCIES = new Set(['VND', 'IDR']);

export const EXPENSE_WORD = anyOf`spent(?! (?:\S+ )?(?:${CLOCK_UNIT}|${CALENDAR_UNIT}|time|night|weekend)(?!\w)),
  paid, bought, purchased?, ordered, splurged, shelled out, forked (?:out|over),
  (?:dropped|blew|(?<!is )charged|gave|sent|picked up)(?=.*(?:§|money)), (?:cost|ran) (?:me|us), it cost, set me back, came to, tipped, donated, lent, loaned,
  transferred, rented, renewed, booked, subscribed, topped up, filled up, refueled,
  grabbed, treated, withdrew, repaid, fined, expenses?, spending, payment, transaction,
  ${REPORT_START}(?:spend|pay|buy)(?=.*§), mua, chi tiêu, khoản chi, chi phí, giao dịch,
  thanh toán, đổ xăng, đi chợ, đóng (?:tiền|phí|học phí), trả (?:tiền|nợ|góp|lương),
  bị (?:\w+ )?(?:\w+ )?(?:phạt|trừ), cho (?:\w+ )?(?:\w+ )?(?:vay|mượn), (?:hết|mất|tốn)(?= (?:\w+ )?§),
  ${REPORT_START}(?:chi|tiêu|xài|trả|đóng|nộp|nạp|sắm|thuê|tặng|biếu|mừng|ủng hộ|bao|khao|đãi|rút|góp)`;

const RELATIVE = anyOf`bố mẹ, 3 mẹ, ông bà, mẹ, má, bố, 3, cha, ông, bà, cô, chú, bác, dì, cậu, vợ,
  chồng, sếp, công ty, cty, khách(?: hàng)?, bạn, người yêu, ny,
  (?:anh|chị|em|thằng) (?!vừa|này|nay|trước|\d|mới|đã|có|phải)\w+(?= (?:trả|cho|gửi|chuyển))(?<!trả|gửi|chuyển|mua|tặng|đưa|chi),
  đồng nghiệp`;

export const INCOME_WORD = anyOf`received?(?! (?:your|the|an?) (?:message|email|call|letter)), earned, earnings, income(?! tax), salary, wages?, paycheck,
  paycheque, payday, pay ?check, bonus, commission, dividends?, pension, stipend, allowance,
  payout, refund(?:ed)?, reimburse(?:d|ment), cash ?back, rebate, sold, won(?=.*§), inherited, profit,
  revenue, royalt(?:y|ies), freelanc(?:e|ing), (?:got|been|was|get) paid, came in, deposited,
  credited, (?:gave|sent|paid|transferred|wired|venmoed|tipped|gifted|lent|repaid) (?:me|us),
  borrowed, (?:client|boss|company|customer|employer|tenant) (?:just )?(?:paid|sent|payment),
  payment (?:from|received),
  (?:made|found|collected|got(?! \w+ed ))(?= (?:\w+ )?§)(?! \w+ §$| (?:an?|the) §(?! (?:tip|gift from))),
  in tips, (?:^|bank |savings )interest, ^tips, (?:money|venmo|zelle|paypal) from(?! my),
  (?<!on |for |a |the )sale(?= §), dạy (?:thêm|kèm), interest (?:from|earned),
  gift(?: §)? from, money back, returned, lương(?! thực), thưởng(?! thức),
  (?<!thuế )thu nhập, khoản thu,
  doanh thu, hoàn (?:tiền|lại|thuế|§), trợ cấp, phụ cấp, hoa hồng(?= (?:bán|tháng|môi giới)),
  tiền hoa hồng, học bổng, cổ tức, tiền (?:lãi|lời|về(?! quê| xe| máy)),
  lãi (?:ngân hàng|tiết kiệm), kiếm được, nhặt được, trúng (?:số|thưởng|xổ số|vé số), được(?= §),
  được (?:\w+ )?(?:\w+ )?(?:cho|tặng|lì xì|mừng tuổi|trả|hoàn|biếu|bo|tip|chia),
  (?:trả|chuyển|gửi|đưa)(?: khoản| lại| nợ| tiền)?(?: cho)? ${SPEAKER},
  (?:cho|tặng|lì xì) ${SPEAKER}(?= §),
  ${REPORT_START}(?:${LOG_VERB} )?(?:nhận(?! hàng| đồ)|thu|bán|lãnh|lĩnh|thanh lý|vay của|mượn),
  ${REPORT_START}${RELATIVE} (?:\w+ )?(?:vừa |mới )?(?:cho|tặng|lì xì|mừng tuổi|gửi|chuyển|trả|đưa|thanh toán|bo)`;

/** Words that a note leaves out, since the transaction's type says the same. */
export const TRANSACTION_WORD = anyOf`${LOG_VERB}, spent, spend, paid, pay, bought, buy, purchased,
  dropped, received, earned, got, had, (?:new )?(?:expense|income(?! tax)|transaction), (?:want|need) to,
  chi tiêu, khoản (?:chi|thu), thu nhập, giao dịch, chi(?! phí), tiêu, xài, thu, nhận(?: được)?,
  hết, mất, tốn`;

/** Marks an amount as a price or a balance, and not as a payment. */
export const STATEMENT_WORD = anyOf`is, are, have, has, costs, sells?, worth, priced?, prices,
  budget, goal, limit, balance, owes?, left, only got, quoted?, offer(?:ed)?, on sale, expensive,
  cheap, too much, saw, seen, heard, says, declined, wants, charges?(?= §),
  (?:under|over|below|than|up to) §, ^tip (?:on|for an?),
  ^§ (?:in|to|into) (?:\w+ )?(?:pesos|rupees|won|dong|baht|yuan)$,
  thấy (?:cái|có|con|chiếc|đôi|bán), nghe nói, rao, tận, (?:lên|dưới|tăng|xuống) §,
  (?:i|we|he|she) (?:earns?|makes?), (?:per|an?) (?:hour|year), saved, (?:lost|gained) §$,
  giá(?! đỗ| vị| đình| sư| hạn| dụng),
  (?:${REPORT_START}|(?:ví|khoản|chỉ|đang) )(?:còn|có|nợ|dư)(?: \w+)?(?= §), ngân sách, hạn mức,
  mục tiêu, số dư, (?:đắt|mắc|rẻ) (?:quá|thế|vậy|ghê), tiết kiệm được`;

const AMOUNT = pattern`§|[$€£]?\d\S*`;

/** Relates two amounts in a way that takes arithmetic or a choice. */
export const ARITHMETIC_WORD = anyOf`split, my (?:share|half|part), discount(?:ed)?, coupon,
  \d\S* off, down from, instead of, (?:in|got|as) change, change back, chia(?: đôi| đều)?,
  giảm(?: giá| còn)?, thối(?: lại)? \d\S*, tiền thừa, phần (?:của )?${VIETNAMESE_OBJECT}, thay vì,
  (?:including|includes|of which|gồm(?: cả)?|trong đó) (?:an? )?${AMOUNT} (?:was |for |in )?(?:tip|tax|vat|fee|ship|thuế|phí|tiền),
  ${AMOUNT} (?:or|hay|hoặc) ${AMOUNT}, between (?:§|[$€£]\S+) and, (?:§|\d+k): .*\d\S*,
  § (?:and|và) ${WEEKDAY}`;

export const PRICE_PREFIX = anyOf`spent, spend, paid, pay, for, was, were, costs?, me, total, of,
  came to, earned, received, made, tipped, about, around, hết, mất, tốn, giá, tổng, chi, tiêu, trả,
  là, thu, nhận, được`;

export const PRICE_SUFFIX = anyOf`for, on, at, in, into, from, to(?! pho| bun| mi| chao| hu), with,
  by, via, using, and, total, each, cash, card, please, back, tiền, cho, bằng, từ, vào, ở, tại,
  với, qua, ví, nhé, nha, rồi, thôi, nữa, ạ, mua, ăn, chuyển khoản, mỗi`;

/** Words before a number that is a name and not a price. */
export const LABEL_PREFIX = anyOf`at, number, no\., route, line, room, gate, table, size, page,
  chapter, level, grade, version, iphone, galaxy, pixel, windows, playstation, switch, terminal,
  seat, floor, (?:table|reservation|room) for, age, aged,
  top, lúc, số, tháng, quý, kỳ, tuần, năm, ngày, lớp, tầng, quận, tuyến, lần, đợt, thứ, ron`;

/** Words before a number that counts the noun after it, as in `mua 10 trứng`. */
export const QUANTITY_PREFIX = anyOf`ate, had, with, ăn, uống, mua, gọi, với`;

/** Words after a number that is a quantity and not a price. */
export const QUANTITY_SUFFIX = anyOf`${CALENDAR_UNIT}, ${CLOCK_UNIT}, ${CONTAINER}, of, x, times,
  people, persons?, percent, items?, pieces?, packs?, dozen, kg, kilos?, g, grams?, lbs?, km,
  miles?, gb, inch, eleven, người, đứa, cái, chiếc, con, quả, trái, ổ, tô, bát, đĩa, dĩa, phần,
  suất, gói, bịch, túi, thùng, bộ, đôi, cuốn, quyển, vé, cây, bó, ký, cân, lạng, lần, buổi`;

/** Plurals that no number counts, so that `4 groceries` is a price. */
export const PLURAL_MASS_NOUN = anyOf`groceries, utilities, clothes, supplies, toiletries, meds, starbucks, mcdonalds`;

/** Units that even a number such as `10k` or `1000` measures. */
export const NON_MONETARY_UNIT = anyOf`${VOLUME_UNIT}, steps, followers, views, likes, subscribers,
  words, miles, points, calories, people, run, race, bước, lượt, view, calo`;

/** Shows that something for a later day is already paid. */
export const PREPAYMENT = pattern`(?:bought|paid|booked|ordered|vừa|đã|vé|cọc) [^§]{0,60}§`;

export const UNIT_PRICE = anyOf`each, apiece, a piece, per (?:item|piece|ticket|cup|person),
  mỗi ${QUANTITY_SUFFIX}, (?<=§ ?)(?:/ ?|1 )(?:${QUANTITY_SUFFIX}|đêm),
  (?<=§ )(?:an?|per) (?:night|kg|kilo|pound|lb|${VOLUME_UNIT}), (?<=§ ?)[x×] ?\d\d?,
  \d\d? ?[x×](?= ?§)`;

export const PAYMENT_METHODS: Lexicon<PaymentMethod> = [
  ['cash', anyOf`cash(?! ?back| out), tiền mặt`],
  [
    'transfer',
    anyOf`(?:bank|wire) transfer, (?<=by |via )transfer, bank account, direct deposit, chuyển khoản,
      (?:tài khoản )?ngân hàng, (?<=vào |từ |qua )tài khoản, banking, ^bank$`,
  ],
  [
    'card',
    anyOf`(?:credit|debit) card(?! bill),
      (?<=(?:by|with|on|via|using|my|§) )(?:card|credit|debit|visa), mastercard, amex,
      (?:quẹt|cà) thẻ, (?<=bằng |qua )thẻ(?: tín dụng| visa)?, thẻ tín dụng`,
  ],
  [
    'ewallet',
    anyOf`e-?wallet, (?:apple|google|samsung|zalo|shopee) ?pay, paypal, venmo, momo, vnpay,
      ví điện tử`,
  ],
];

/** Introduces a wallet or a payment method, as in `from my` and `trả bằng ví`. */
export const WALLET_PREFIX = pattern`(?:(?:from|with|by|via|using|use|into|in|on|to(?! the)|out of|
  (?:trả )?bằng|trả|từ|qua|vào|vô|trong|dùng|sang) (?:my |the |our )?(?:wallet |ví |tài khoản |thẻ )?
  |(?:wallet|ví|tài khoản|thẻ):? (?:is |là )?)`;
export const WALLET_SUFFIX = pattern` (?:wallet|account|card|transfer)`;
