import type { DraftUpdate, TransactionType } from '@homnay/contracts';

import { anyOf, pattern, type Lexicon } from '../text';

export const DRAFT_COMMANDS: Lexicon<NonNullable<DraftUpdate['command']>> = [
  [
    'discard',
    anyOf`discard, delete, remove, cancel, (?:drop|scrap|trash|forget|ignore|skip) (?:it|that|this),
      throw (?:it|that) (?:away|out), never ?mind, (?:dont|do not) (?:save|keep|log|add),
      (?:hủy )?bỏ(?: qua)?, hủy, xóa, (?:đừng|không|khỏi)(?: cần)? (?:lưu|ghi)`,
  ],
  [
    'confirm',
    anyOf`save, confirm(?:ed)?, approve, accept, go ahead,
      (?:keep|log|add|record|do) (?:it|that|this)(?! to| as| under| in), lưu(?: lại)?, xác nhận,
      chốt, duyệt`,
  ],
];

export const TRANSACTION_TYPE_NAMES: Lexicon<TransactionType> = [
  [
    'income',
    anyOf`income, refund, money in, received, thu nhập, khoản thu, tiền (?:vào|nhận|thu),
      hoàn tiền`,
  ],
  ['expense', anyOf`expense, spending, money out, khoản chi, chi tiêu, tiền (?:ra|chi)`],
];

const ASSIGNMENT = pattern`(?: ?[:=] ?| (?:is|was|should be|to|as|phải là|là|thành) )(?:called |named )?`;

/** Labels that introduce a free-text field of a draft. */
export const TEXT_FIELD_LABELS = {
  merchant: pattern`(?:shop|store|merchant|restaurant|vendor|place|payee|seller|cafe|(?:tên )?
    (?:cửa hàng|quán|tiệm|nhà hàng|người bán|nơi bán))(?: name| tên)?${ASSIGNMENT}
    |tên (?:cửa hàng|quán|shop) |(?:name|tên)${ASSIGNMENT}`,
  note: pattern`(?:add an? |thêm )?(?:note|memo|description|ghi chú)(?:${ASSIGNMENT}| that | )`,
  title: pattern`(?:title|name|tiêu đề|tên(?: sự kiện)?)${ASSIGNMENT}|(?:call|name|rename) it (?:to )?|đặt tên `,
};

/** Shows that a message is about the draft, and not a new request. */
export const DRAFT_REFERENCE = anyOf`it, its, that, thats, this, these, those, actually, should be,
  change, correct, fix, wrong, i meant, total, amount, category, categori[sz]e, under, receipt,
  draft, (?:cái|khoản|hóa đơn) (?:này|đó), (?:đây|đó|phải) là, nó, sửa (?:lại|thành),
  đổi (?:lại|thành|sang), nhầm, sai, (?:thật|thực) ra, tổng, số tiền, danh mục, mục, loại`;

/** Words that a correction or a caption may have beside its values. */
export const CORRECTION_FILLER = anyOf`${DRAFT_REFERENCE}, no, nope, sorry, oops, wait, make, set,
  put, move, use, used, file, mark, update, switch, add, log, record, scan, read, heres?,
  go(?:es)?, belongs, should, be, paid, pay, charged?, cost, came, price, date, day, time, wallet,
  currency, starts?, really, instead, in, the, my, cho, là, nha, now, photo, image, bill, 1, không,
  ghi, lưu, quét, sửa, đổi, chỉnh, chuyển, xếp, tính, đặt, trả, thanh toán, trừ, dùng, thành, sang,
  bằng, lại, đi, mà, chứ, cơ, mới đúng, đúng, này, đây, ngày, giờ, ví, tiền(?: tệ)?, đơn vị,
  hóa đơn, ảnh, bản nháp, hết, mua, bắt đầu`;

/** The value that a correction rejects, as in `54k, not 45k`. */
export const REJECTED_VALUE = pattern`(?:(?<!do )not|wasnt|isnt|instead of|(?:chứ )?không phải|thay vì)
  (?: (?!but |mà |it |its |yet)(?:[^ ,;]|,(?=\d))+){1,4}`;

export const PLACE_PREPOSITION = anyOf`at, from, ở, tại`;
