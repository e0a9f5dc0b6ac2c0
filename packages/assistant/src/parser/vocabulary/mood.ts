import { anyOf, pattern } from '../text';
import { COURTESY, FOR_ME, REPORT_START, REQUEST_START, SPEAKER } from './fillers';

const ENGLISH_QUESTION = pattern`${REQUEST_START}${anyOf`what, whats, when, whens, where, wheres,
  who, whos, whose, which, why, how, hows, is, are, any, anything, isnt, does,
  (?:am|was|were|do|did|have|has|will|would|should|shall|can|could) (?:i|we|you|it|there|they),
  (?:was|has|will|would|should|can) (?:my|the|that|this), tell me, show, list,
  check(?! ?-?(?:up|in)), give me, read, display, view, see (?:my|if|what), look up, pull up,
  let me (?:know|see), summari[sz]e, i wonder, know, hear, confirm, details,
  (?:find|open|get) my (?:\w+ )?(?:calendar|schedule|appointments?|meetings?|reminders?|balance),
  find out, remind me (?:what|when|where|how|who|which|if)`}`;

const VIETNAMESE_QUESTION = anyOf`bao nhiêu, nhiêu, bao lâu, bao giờ, khi nào, lúc nào, ở đâu,
  thế nào, ra sao, sao rồi, tại sao, vì sao, làm sao, mấy (?:giờ|ngày|tiền|ly|cốc|lít|tháng|năm),
  (?:thứ|ngày) mấy, (?<!(?:không|chưa|chẳng) (?:\w+ )?(?:\w+ )?(?:\w+ )?)(?:gì|nào)(?! cũng| đó),
  cho ${SPEAKER} (?:biết|xem|hỏi), ^cho (?:xem|hỏi), (?:xem|coi) (?:${FOR_ME} )?lịch, muốn (?:biết|xem (?:lịch|số dư|chi|các)),
  nói (?:cho|với) ${SPEAKER}, (?:thông tin|chi tiết) (?:về|của), có phải, có nên,
  (?<!được |hàng |sữa |canh |cà |nem )(?:không|chưa|(?<!(?:với|cho|chị|bé|nhật|gặp|của) )(?:hả|nhỉ))(?: vậy| ạ| nhỉ| ta| bạn)?\W*$,
  ${REQUEST_START}(?:liệt kê|hiển thị|xác nhận|(?:đọc|mở|tìm|những|các|danh sách) (?:lịch|lời nhắc|nhắc nhở|báo thức|sự kiện|cuộc)|thống kê|báo cáo(?! .*\d(?:h| giờ))|tổng kết|kiểm tra (?:lịch|số dư|ví|chi|ngân sách|các|lời|xem)|xem (?:lại|lịch|số dư|ví|chi|thu|ngân sách|báo cáo|các|tổng))`;

export const QUESTION = anyOf`${ENGLISH_QUESTION}, ${VIETNAMESE_QUESTION}, how (?:much|many)`;

/** A request in the form of a question, such as `can you add...?`. */
export const POLITE_REQUEST = pattern`${REQUEST_START}${anyOf`log, add, record, track, save, note, jot, write down, enter,
  put, set, create, make, schedule, book, mark, wake,
  (?:give me )?(?:an? )?(?:reminder|alarm|(?:wake|heads)[ -]up), tell me to, let me know (?:at|to|in),
  notify, alert, remind(?! me (?:what|when|where|how|who|which|if)), ghi, lưu, thêm, đặt, tạo,
  lên lịch, đánh thức, nhắc(?! nhở (?:nào|của|gì))`}
  |(?<!(?:đã|bảo|có) (?:bạn )?)nhắc ${SPEAKER} (?!gì|những|điều|việc gì)`;

const NEGATED_VERB = anyOf`buy, buying, bought, pay, paying, paid, spend, spent, get, got, gotten,
  have, had, drink, drank, drunk, drinking, eat, ate, order(?:ed)?, received?, go, going, take,
  sell, cost, charged?, finish(?:ed)?, log, add, record, save, track, set, schedule, remind, need,
  want, put, create, book, make, mua, trả, tiêu, chi, xài, tốn, mất, đóng, nộp, uống, ăn, nhận, có,
  đi, ghi, lưu, thêm, đặt, tạo, nhắc, cần, muốn, phải, bán, chuyển, thanh toán, được, đổ, lấy, họp,
  về`;

export const NEGATOR = anyOf`not, never, didnt, dont, doesnt, havent, hasnt, hadnt, wont, wasnt, cant,
  couldnt, no need to, forgot to(?! log| add| record), không, (?<!sữa |canh |cà |sửa |nem )chưa,
  chẳng, ${REPORT_START}(?:chả(?! \w+ \d)|đừng|khỏi|k)`;

export const NEGATION = anyOf`${NEGATOR} (?:(?:actually|really|even|yet|been|end up|hề|kịp|hẳn) )?${NEGATED_VERB},
  ^no (?:\w+ )?(?:\w+ )?(?:today|tomorrow|yet|yesterday|on|at),
  (?:spent|bought|paid|drank) nothing, decided (?:not to|against), skipped, (?:for|was) free,
  cancell?ed, called off, is off$, fell through, postponed, declined, fraud(?:ulent)?, unauthori[sz]ed, suspicious, dispute,
  miễn phí, bị (?:hủy|hoãn), (?:hủy|hoãn) rồi, khỏi đi, nghỉ (?:họp|học), nhịn`;

/** Words before `paid for` that leave the payment the user's own, or the user's income. */
const NOT_A_PAYER = anyOf`${SPEAKER}, ${COURTESY}, \w*day, tonight, morning, \w+ly, just, already,
  have, got, was, been, cash, client, customer, company, employer, tenant`;

export const THIRD_PARTY_ACTION = pattern`^(?:he|she|they|someone|my (?:friend|brother|sister|neighbou?r
  |coworker|colleague|cousin|roommate)) (?:just )?(?:spent|paid(?! me| back| us)|bought)
  |^(?:my )?(?!${NOT_A_PAYER} )[a-z]+ (?:just )?(?:paid (?:\W?\d\S* )?for|treated (?:me|us))
  |(?:^(?:sếp|bạn|nó|họ|công ty)|được(?: \w+){0,2}) (?:bao(?! nhiêu| lì| hiểm)|khao|đãi|mời)
  |^(?:he|she|they|(?:my|the) \w+) (?:just )?(?:drank|drinks|had)
  |^(?:nó|họ|(?:anh|cô|chị) ấy|bạn ${SPEAKER}) (?:vừa |mới )?(?:mua|tiêu|uống)
  |^(?:bé|(?:con|vợ|chồng|mẹ|bố) ${SPEAKER}) (?:vừa |mới )?uống`;

/** Marks a taste, a habit or a general truth, which happened at no particular time. */
export const GENERAL_STATEMENT = anyOf`^${SPEAKER} (?:really |rất )?(?:love|hate|like|enjoy|prefer|miss|thích|ghét),
  ^i drink(?!.*(?:\d| an? )), (?:stopped|quit|gave up|started|keep) \w+ing, ^drinking .* (?:is|helps|makes),
  (?:good|bad) for (?:you|me|my|your), (?:tốt|hại) cho, có hại, ${REPORT_START}(?:bỏ|ngừng|hay|thích) uống,
  ^đi (?:uống|ăn) \D* đi$`;

/** Marks what may never happen. */
export const HYPOTHESIS = anyOf`if, unless, suppose, supposing, imagine, hypothetically, maybe,
  might, perhaps, i may, would(?! like| you), could(?! you| i), should, wish, hope, hoping,
  considering, thinking (?:about|of), thought (?:about|of), tempted, eyeing, saving (?:up|for),
  afford, (?:almost|nearly) (?:bought|spent|paid|got|ordered|drank), plan(?:ning|ned|s)? (?:to|on),
  intend,
  (?:want|wanted|wants|like|love|looking|trying) to(?! log| add| record| track| save an?| note| enter| meet),
  wanna(?! log| add), i want(?! to), was (?:going to|gonna), usually, normally, used to, typically,
  nếu, giả sử, giá (?:như|mà), ước(?: gì)?, lỡ như, có lẽ, hình như, hay là, suýt,
  xém (?:mua|tiêu), phân vân, dự (?:định|tính|kiến),
  (?<!gia |cố |quy )định (?:mua|đi|ăn|uống|chi|đặt|bán|trả|đóng|sẽ|là|gửi|đổi),
  (?<!máy )tính (?:mua|đi|ăn|uống|đặt|bán|đổi), đang (?:tính|định|nghĩ|ngắm|cân nhắc),
  thèm (?:ăn|uống) quá, (?:muốn|đòi(?= mua)|hứa) (?:mua|ăn|uống|đi|có|bán|đổi|tiết kiệm), nên (?:mua|uống|ăn|đi),
  để dành, kế hoạch mua, thường (?:ăn|uống|đi|mua|tiêu), chắc (?:sẽ|phải|mua|hết|khoảng|tầm|tốn)`;

/** Marks what has not happened yet. It can be scheduled, but not logged. */
export const INTENTION = anyOf`will(?! you), going to, gonna, about to, must, due, gotta, later,
  soon, (?:need|needs|have|has) to(?! log| add| record| track), i need(?! to),
  next (?:week|month|year), someday, sẽ, sắp, cần (?:mua|trả|đóng|uống|phải|nộp|chi|\d\S*),
  phải (?:uống|mua), chuẩn bị, (?:lát|tí|chút|xíu) nữa, ^(?:lát|tí|chút) (?:${SPEAKER} )?(?:ra |ghé |về )?(?:uống|mua|ăn|đi),
  ^drink (?:more|less|some), (?:tuần|tháng|năm) (?:sau|tới)(?= (?:\w+ )?(?:mua|đóng|trả|nhận|đi))`;

export const PAST_EVENT = anyOf`was, were, had, went, did, took, ate, got, saw, met, missed, came,
  left, woke, paid, spent, bought, sold, drank, just,
  \w\w\w+(?<!e|schedul|plann|book|call|nam|titl|label)ed, vừa, mới(?! thứ| ngày| tuần| sáng| tối),
  đã(?! (?:bóng|banh|lạt|nẵng)), xong`;

/** Commands for other kinds of assistant. Their numbers and times are not for logging. */
export const FOREIGN_COMMAND = pattern`${REQUEST_START}${anyOf`play(?! (?:tennis|football|soccer|golf)),
  turn, switch (?:on|off|to), dim, brighten, increase, decrease, raise, lower, mute, pause, resume,
  skip, start, stop, open, close, lock, find, search, google (?:the|how|what), navigate, convert,
  calculate, translate, define, spell, roll, flip, tweet, post, email, text, reply, send, transfer,
  move, wire, give, tell, brew, prepare, cook, recommend, suggest, rate, repeat, rewind, set,
  change, snooze, disable, split, divide, multiply, subtract, apply, report, freeze, reserve,
  request, exchange, bring, sell, use, message, inform, write to, withdraw,
  deposit .* (?:in)?to, nhắn(?! \S*\d| tiền| lương| được)(?=.* (?:là|rằng) ), báo (?:cả|mọi|với|cho) .* (?:là|rằng),
  (?:make|get|buy|call|book|order|rent|grab) (?:me|us|an?|some|the|my),
  (?:make|order|book) \d+ \w+, order \D+ at \d\S*, đặt \D+ giao (?:lúc|đến|tới),
  pay (?:.* )?(?:my|off), pay the,
  (?:add|put) .*(?:list|playlist|cart), i (?:need|want|would like) an?,
  add \d+ (?:and|to|plus) \d+, bật, tắt (?:đèn|nhạc|tv|tivi|máy|âm), mở,
  phát (?:nhạc|bài|lại|danh|podcast|radio|đài|sách|tập|kênh), chơi (?:bài|nhạc|trò), tìm, tra cứu,
  dịch (?:từ|câu|sang), tăng (?:âm|độ|nhiệt), giảm, khởi động, kể, đọc, pha, làm cà phê, quy đổi,
  chuyển đổi, đổi \d\S*, gửi (?:1 )?(?:email|thư|tin|mail), trả lời, soạn, hẹn giờ \d+ ?\w+$,
  (?:đặt|gọi|làm|lấy) ${FOR_ME}, mua ${FOR_ME}(?!.*\d\d), đăng (?:lên|bài),
  (?:cho ${SPEAKER}|${SPEAKER} (?:muốn|cần)) (?:\d|vài|ít), thêm .*danh sách,
  (?:đặt|gọi) (?:\w+ )?(?:\w+ )?(?:vé|bàn|xe|taxi|uber|grab|phòng|chỗ)(?!.*\d ?(?:k|nghìn|ngàn|tr|đ|củ|000)),
  (?<=(?:hãy|lòng|ơn|thể) )(?:mua|đặt|gọi|chuyển|trả|gửi|thanh toán)`}`;

/** Subjects whose numbers and times are not the user's records. */
export const FOREIGN_TOPIC = anyOf`weather, forecast, rain(?:ing|y)?(?! jacket| coat| boots),
  snow(?:ing)?, sunny, temperature, degrees, traffic, news, stocks?, exchange rate, time ?zone,
  timer, lights, born, (?:train|bus|flight|movie|show) ?times, time in \w+, movies playing,
  see you, happy birthday, phim chiếu, square root, some (?:jazz|music), \d+ (?:cộng|trừ|nhân|chia) \d+$, call \d+,
  volume, songs?, playlist, radio, podcast, channel, episode, recipe, score, opens, closes, ran,
  walked, weighs?, credit limit, times \d+, \d+ (?:plus|minus) \d+, divided,
  (?:in|to|into) (?:dollars|euros|pounds|yen|usd|eur|vnd), thời tiết, dự báo, trời(?! ơi), (?:đóng|mở) cửa(?= lúc), nhiệt độ,
  giao thông, tin tức, cổ phiếu, (?:tỷ|tỉ) giá, múi giờ, âm lượng, bài hát, kênh, công thức,
  chạy (?:bộ |được )?\d+k, cân nặng, (?:sang|ra) (?:đô|usd|vnd|tiền việt)`;

export const CONTRAST = anyOf`but, instead, however, though, only, nhưng, mà, chỉ, thay vào đó`;

export const CLAUSE_SEPARATOR = pattern`(?:(?:(?<!\d),|,(?!\d)|[;\n]|(?<! (?:dr|mrs?|ms|st))[.!?]{1,3}(?= )| [+&](?= ))\s{0,2}| (?=(?:and|then|plus|but|và|rồi|với|nhưng|xong) ))
  (?:(?:and|then|also|plus|và|rồi|với|xong|sau đó) ){0,2}`;
