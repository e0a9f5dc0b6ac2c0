import type { MessageKey } from '@homnay/contracts';

import { anyOf, pattern, type Lexicon } from '../text';
import { REQUEST_START } from './fillers';

export const AFFIRMATION = anyOf`yes, yeah, yep, yup, ya, y, sure, ok, okay, oke, okie, right,
  correct, exactly, (?:looks|sounds|all) (?:good|right|fine|correct), perfect, lgtm, of course, 👍,
  đúng(?: rồi| vậy| thế)?, phải(?: rồi)?, chuẩn(?: rồi)?, chính xác, vâng, dạ, ừ, ừm, ờ, uh, uhm,
  có, được(?: rồi)?, ổn(?: rồi)?, đồng ý`;

export const REFUSAL = anyOf`no, nope, nah, no thanks, not now, never ?mind, nvm, nothing, cancel,
  forget (?:about )?(?:it|that), skip, stop, không(?: phải| cần| có gì)?, thôi(?: khỏi)?, khỏi, hủy,
  bỏ(?: đi| qua)?`;

/** Messages that consist of nothing else get the reply beside them. */
export const SMALL_TALK: Lexicon<MessageKey> = [
  ['nothingLogged', REFUSAL],
  [
    'thanks',
    anyOf`(?:thanks|thank you)(?: a lot| so much| very much)?, thx, ty, tks, cheers, great, cool,
      nice, awesome, perfect, got it, (?:cảm|cám) ơn(?: bạn| em)?(?: nhiều)?, tuyệt(?: vời)?,
      tốt lắm`,
  ],
  [
    'greeting',
    anyOf`(?:hi|hello|hey)(?: there)?, yo, hiya, howdy, good (?:morning|afternoon|evening),
      (?:xin )?chào(?: bạn| em| buổi \w+)?, alo, hế lô`,
  ],
  [
    'capabilities',
    anyOf`help, what (?:can|do) you do, how does this work, trợ giúp, hướng dẫn,
      bạn (?:có thể )?(?:làm|giúp) (?:được )?(?:những )?gì`,
  ],
];

/** Asks for the previous drink or purchase once more. */
export const REPETITION = anyOf`(?:had |drank |log |add )?(?:another(?: 1)?|1 more|the same|same) (?:again|thing),
  (?:had |drank |log |add )?(?:another(?: 1)?|1 more), same, again, ditto,
  (?:uống )?thêm(?: 1)?(?: lần| cái)?, (?:1 )?(?:lần |cái )?nữa, 1(?= \w+ nữa),
  như (?:cũ|trên|vậy)`;

/** Joins a mistaken value to its correction, as in `30k à nhầm 35k`. */
export const SELF_CORRECTION = anyOf`no wait, wait no, wait, i meant?, sorry, oops, actually,
  no actually, make (?:that|it), or rather, no, (?:à|ấy|í|ý) (?:nhầm|lộn|không|quên), nhầm, lộn,
  ý là`;

export const EDIT_REQUEST = pattern`${REQUEST_START}${anyOf`delete, remove, erase, cancel, clear,
  undo, reschedule, postpone, rename, get rid of, scratch that, wipe, scrap,
  (?:take|strike|cross|bỏ|loại|gạch) .*(?:off|from|out of|khỏi) (?:of )?(?:my |the )?(?:calendar|schedule|lịch),
  (?:change|edit|move|fix|correct|make) (?:that|it|the last),
  (?:change|edit|move|push) .*(?:meeting|appointment|event|reminder|alarm|expense|transaction),
  (?:push|shift|bump|move) (?:my|the|our|\w+s) .* to, (?:chuyển|lùi|dời|đổi) (?:giờ|lịch|cuộc|buổi) .* sang,
  (?:actually|no|sorry|oops|wait)\W+(?:(?:it|that) (?:was|is)|its|make (?:it|that)|i meant|\W?\d\S*$),
  i meant, it should be, xóa, hủy, hoàn tác, dời (?:lịch|cuộc), hoãn, loại bỏ, gỡ,
  (?:sửa|đổi|chỉnh) (?:lại|thành|lịch|giao dịch|khoản), (?:nhầm|lộn)(?: rồi)?,
  (?:bỏ|tắt) (?:\w+ )?(?:lịch|sự kiện|lời nhắc|nhắc nhở|báo thức|giao dịch)`}`;

export const CONFIRMATION = anyOf`${AFFIRMATION}, save, log, confirm, do it, go ahead, lưu(?: đi)?,
  ghi(?: đi)?`;
