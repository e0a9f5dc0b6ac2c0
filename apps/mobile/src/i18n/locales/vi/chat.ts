import type { chat as source } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof source> = {
  placeholder: 'Nhắn cho Homnay',
  send: 'Gửi',
  scan: 'Quét ảnh',
  offline: 'Trợ lý cần kết nối mạng',
  thinking: 'Homnay đang trả lời',
  notConverted:
    'Mình chưa quy đổi được khoản tiền {{currency}} nên chưa lưu. Bạn hãy thêm trong Thu chi để tự nhập tỷ giá.',
  tooLong: 'Tin nhắn quá dài. Tối đa {{max, number}} ký tự.',
  empty: {
    title: 'Hôm nay của bạn thế nào?',
    message: 'Quét hóa đơn, hoặc kể cho mình về chi tiêu, đồ uống và lịch hẹn. Thử một câu nhé:',
    examples: {
      expense: 'Ăn trưa {{amount}}',
      drink: 'Vừa uống 500 ml nước',
      reminder: 'Nhắc mình gọi mẹ 7h tối mai',
      query: 'Tháng này tiêu bao nhiêu?',
    },
  },
  consent: { title: 'Trợ lý đang tắt', enable: 'Bật xử lý bằng AI' },
  failures: {
    unsent: 'Chưa nhận được trả lời.',
    timeout: 'Trợ lý phản hồi quá lâu.',
    unreachable: 'Không kết nối được với trợ lý.',
    credits: 'Bạn đã hết lượt.',
  },
  voice: {
    start: 'Nói',
    hint: 'Chạm để nói rảnh tay, hoặc giữ để nói',
    stop: 'Dừng và gửi',
    handsFree: 'Đang nghe. Ngừng nói để gửi.',
    holding: 'Đang nghe. Thả tay để gửi.',
    silent: 'Mình chưa nghe thấy gì. Bạn thử lại nhé.',
    failed: 'Hiện không nhận dạng được giọng nói. Bạn hãy gõ tin nhắn.',
  },
  answers: {
    expense: '{{period}}: bạn đã chi {{amount}}.',
    expenseInCategory: '{{period}}: bạn đã chi {{amount}} cho {{category}}.',
    income: '{{period}}: bạn đã thu {{amount}}.',
    incomeInCategory: '{{period}}: bạn đã thu {{amount}} từ {{category}}.',
    budgetLeft: '{{category}}: còn {{amount}} trên {{limit}}',
    budgetExceeded: '{{category}}: vượt {{amount}} so với hạn mức {{limit}}',
    noBudget: 'Chưa có ngân sách cho mục này. Bạn có thể đặt trong Thu chi.',
    noWallet: 'Bạn chưa có ví nào. Bạn có thể thêm trong Thu chi.',
    labelledValue: '{{label}}: {{value}}',
    water: '{{period}}: {{hydrationMl, number}} trên {{goalMl, number}} ml.',
    noEvents: '{{period}}: không có sự kiện nào.',
    moreEvents_other: 'và {{count, number}} sự kiện khác',
    daysTogether_other: 'Bạn và {{name}} đã bên nhau {{count, number}} ngày.',
    noLoveCounter: 'Bạn chưa thiết lập Đếm ngày yêu. Bạn có thể bắt đầu từ Trang chủ.',
  },
};
