import { anyOf, pattern } from '../text';
import { STATED_DAY_PERIOD, VIETNAMESE_DAY_PERIOD } from './calendar';

const PUNCTUATION = pattern`[\s,.;:!?~=@*"“”-]`;

export const SPEAKER = anyOf`i, ive, im, we, weve, (?:chúng|bọn|tụi) (?:tôi|mình|em|ta), tôi, mình,
  tui, tớ, tao, t`;

/** Pronouns that mean the speaker only after a verb, as in `nhắc em`. */
export const VIETNAMESE_OBJECT = anyOf`${SPEAKER}, em, anh, chị`;

export const FOR_ME = anyOf`for (?:me|us), (?:giúp|giùm|dùm|hộ) ${VIETNAMESE_OBJECT},
  cho ${SPEAKER}`;

export const INTERJECTION = anyOf`hey, hi, hello, oh, um, btw, alexa, olly, siri, ê, alo, bạn ơi`;

/** Words that introduce a request. */
export const COURTESY = anyOf`please, kindly, ${INTERJECTION}, ok, okay, uh, so, well, also, and,
  then, now, homnay, assistant, (?:can|could|would|will) (?:you|u),
  (?:i want|i need|i would like|id like) you to, (?:can|could|may) i (?:get|have),
  is it possible to, (?:i )?(?:want|need|would like) to, id like to, i wanna, help me,
  go ahead and, lets, be sure to, make sure (?:to|you), remember to, xin, vui lòng, làm ơn, hãy,
  nhờ bạn, bạn (?:hãy|có thể), có thể, ê, à, này, nhớ, giúp ${SPEAKER},
  ${SPEAKER} (?:muốn|cần)(?: bạn| được)?, và, rồi`;

/** The start of a clause, up to the first word of a request. */
export const REQUEST_START = pattern`^(?:${COURTESY}[ ,.!]{1,3}){0,5}`;

/** The start of a clause, up to the verb of a report. */
export const REPORT_START = pattern`^(?:(?:${COURTESY}|${SPEAKER}|${VIETNAMESE_DAY_PERIOD}
  |§|just|vừa|mới|đã|em|anh)[ ,:]{1,3}){0,6}`;

export const LOG_VERB = anyOf`log, add, record, track, save, note(?: down)?, enter, put(?: down)?,
  register, write down, jot down, ghi(?: lại| nhận| sổ| chép)?, lưu(?: lại)?, thêm, nhập`;

/** Ends a message such as `vừa ăn trưa xong, ghi lại nhé`. */
export const TRAILING_REQUEST = pattern`, (?:please )?${LOG_VERB}(?: (?:it|that|this|chi tiêu|${FOR_ME}|nhé|nha|đi|please))*\W*$`;

const PARTICLE = anyOf`please, thanks, thank you, lol, haha, ${FOR_ME}, nhé, nhá, nha, nhen, nghen,
  nè, ạ, á, giúp, giùm, dùm, với, rồi, xong, nữa, luôn, thôi, đó, đấy, lận, được không, cảm ơn`;

const APPROXIMATION = anyOf`about, around, roughly, approximately, approx, exactly, only, just,
  (?<=^|was |spent |paid )like, (?:in )?total(?: of)?, altogether, or so, maybe, gì đó, khoảng,
  tầm, cỡ, chừng, gần, tổng(?: cộng)?, tất cả, chỉ`;

const PREPOSITION = anyOf`on, for, at, in, of, to, into, from, by, as, vào, lúc,
  (?<!^(?:mẹ|bố|má|3|ông|bà) )cho(?! \w+ (?:mượn|vay)), từ, về, của, là, trong, hồi`;

const DETERMINER = anyOf`a, an, the, my, some, another`;

/** Words with which a title or a note does not start. */
export const LEADING_FILLER = anyOf`${PUNCTUATION}, ${PARTICLE}, ${APPROXIMATION}, ${PREPOSITION},
  ${DETERMINER}, ${SPEAKER}, me, that, thats, it, its, is, was, were, and, but, also, then, plus,
  so, ${INTERJECTION}, ok, okay, uh, yes, yeah, sorry, oops, i meant?, nhầm,
  (?:i )?(?:have|need|got) to, (?:i|we) have, we are(?: having)?, ive got, there is, theres, called, named, titled,
  labell?ed, saying, regarding, make it, lets say, (?<=^ )${STATED_DAY_PERIOD}, i think, và, nhưng,
  còn, rằng, để, việc, cần, phải, sẽ, nhớ, có, vừa, mới, đã, thì, à, ừ`;

/** Words with which a title or a note does not end, and that go with an extracted value. */
export const TRAILING_FILLER = anyOf`${PUNCTUATION}, ${PARTICLE}, ${APPROXIMATION}, ${PREPOSITION},
  ${DETERMINER}, this, and, with, is, was, were, it, which, that, costs?(?: me| us)?, came to,
  worth, starting, starts, repeat(?:s|ing)?, sharp, và, hết, mất, tốn, giá, ngày, hôm, bắt đầu,
  lặp lại, đúng, hãy, vui lòng, nhớ, ${STATED_DAY_PERIOD}`;

/** Fillers that are content words in unaccented Vietnamese: `an` is `ăn`, and `nha` is `nhà`. */
export const FILLER_HOMOGRAPHS = new Set(
  'an my me the in nha cho ve va da la co do day can tam gia chi sua'.split(' ')
);
