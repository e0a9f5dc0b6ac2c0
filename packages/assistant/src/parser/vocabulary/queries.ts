import { anyOf, type Lexicon } from '../text';
import { SPEAKER } from './fillers';

export type QueryTopic =
  'budget' | 'relationship' | 'water' | 'income' | 'expense' | 'balance' | 'schedule';

/** What a question about the user's records asks for. The first match wins. */
export const QUERY_TOPICS: Lexicon<QueryTopic> = [
  [
    'budget',
    anyOf`budgets?, left to spend, can i (?:still )?spend, overspen(?:t|ding), ngân sách, hạn mức,
      còn (?:được tiêu|tiêu được)`,
  ],
  [
    'relationship',
    anyOf`(?:been|days?|we) (?:\w+ )?(?:together|dating|married), (?:our|my) (?:next )?anniversary,
      love counter, our relationship, (?:yêu|bên|quen|cưới) nhau, ngày yêu, ngày kỷ niệm,
      đến kỷ niệm`,
  ],
  [
    'income',
    anyOf`income, earn(?:ed|ings)?, (?:did|have) i (?:make|made|received?|get paid|been paid),
      my salary, came in, thu nhập, tổng thu(?: nhập)?, kiếm được,
      (?:thu|nhận) (?:được|vào|về|bao), lương (?:tháng|của)`,
  ],
  [
    'expense',
    anyOf`spend, spent, spending, expenses?, expenditures?, transactions?, purchases,
      cost (?:me|us), (?:did|have) (?:i|we) (?:pay|paid|buy|bought), my money go, blown, (?:went|gone) on, the damage,
      tiền đi đâu,
      how much (?:on|for) .*§, chi tiêu, chi phí, khoản chi, tổng chi(?: tiêu| phí)?, thu chi,
      giao dịch, (?<!mục )tiêu, xài, chi(?! tiết), đã (?:mua|trả|tốn), báo cáo, thống kê, tổng kết,
      (?<=§.*)(?:hết|tốn|mất) (?:bao )?nhiêu, (?:hết|tốn) bao nhiêu(?=.*§), tiền .*§.* bao nhiêu`,
  ],
  [
    'water',
    anyOf`(?:did|have|had) i (?:\w+ )?(?:drink|drunk|drank), (?:i|ive) (?:drank|drunk),
      am i drinking, (?:water|caffeine) (?:intake|goal|progress|total|log|so far|§), hydration,
      hydrated, (?:water|coffees?|caffeine) (?:have|did) i, enough water, more water do i,
      how many (?:glasses|cups) §, how much more (?:\w+ )?(?:should|do) i (?:need to )?drink,
      lượng nước, uống (?:được|đủ|bao nhiêu|mấy|nước|thêm), mục tiêu nước`,
  ],
  [
    'balance',
    anyOf`balances?, net worth, (?:much|money|cash) (?:do i have|have i got|i have|is left|left),
      (?:in|on) my (?:\w+ )?(?:wallets?|accounts?|bank|savings|checking),
      (?:much|whats) (?:is )?(?:left )?in, số dư,
      (?:ví|tài khoản|tiền mặt|ngân hàng|${SPEAKER}) (?:\w+ )?(?:\w+ )?còn(?: lại)? (?:bao )?nhiêu(?! ngày),
      (?:còn|có)(?: lại)? (?:bao )?nhiêu tiền, còn tiền`,
  ],
  [
    'schedule',
    anyOf`calendar, (?<!(?:train|bus|flight|tv|game) )scheduled?, agenda, appointments?, meetings?,
      reminders?, alarms?, events?, plans, planned,
      am i (?:free|busy|available|doing|meeting|seeing),
      do (?:i|we) have (?:anything|something|on|going on|to do|§|coming), have i got, coming up,
      whats (?:on|up|happening) (?:for |on )?§, anything (?:happening |going on )?(?:on |for )?§,
      i (?:need|have) to do §, how busy (?:am i|is my), (?:rundown|overview) (?:of|for) (?:my )?§, my (?:day|week),
      remind(?:ed)?, (?:when|time) (?:is|was) (?:my|our), whens (?:my|our),
      ^(?:sinh nhật|tiệc) .*(?:khi nào|ngày nào|mấy giờ),
      (?<!du |âm )lịch(?! sử| chiếu| tàu| thi đấu| âm| phát| trình (?:tàu|xe)),
      (?:cuộc |buổi )?(?:hẹn|họp), sự kiện, lời nhắc, nhắc nhở, báo thức, kế hoạch, rảnh, có bận,
      (?:phải|cần) làm (?:những )?gì, có việc gì, § (?:${SPEAKER} )?có gì(?! mới| hot| hay)`,
  ],
];

/** Makes a question one about the world, or a request for advice. */
export const GENERAL_QUESTION = anyOf`(?<!more (?:water )?)should, recommend(?:ed)?, how (?:do|can|to|does(?! my)),
  tips?, advice, average (?:person|american|salary), people, near(?:by| me),
  in (?:town|my area|the area|the city), local, current events,
  (?:going on|happening|events) in (?!my|our|the (?:morning|afternoon|evening|next))[a-z]+, world, what is an?, why,
  credit (?:score|limit), vacation days, points, rewards, nên, làm sao, làm thế nào, cách,
  gần (?:đây có|${SPEAKER}|nhà), khu vực, thành phố, địa phương, thế giới`;

/** Words that a query without a question word may have beside its topic and period. */
export const QUERY_FILLER = anyOf`total, all, current, remaining, left, status, summary, report,
  overview, upcoming, pending, active, next, wallet, account, so far, tổng, còn lại, hiện tại, sắp tới, các, ví,
  tình hình, trình`;

/** Asks the previous question about another period, as in `and yesterday?`. */
export const FOLLOW_UP = anyOf`and, (?:what|how) about, (?:thế |vậy )?còn, thì sao`;

export const ALL_TIME = anyOf`all[ -]time, ever, từ trước (?:đến|tới) (?:giờ|nay)`;
