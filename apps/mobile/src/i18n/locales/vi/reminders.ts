import type { reminders as source } from '../en/reminders';
import type { Translation } from '../translation';

export const reminders: Translation<typeof source> = {
  permission: { message: 'Hãy cho phép thông báo để nhận lời nhắc.', allow: 'Cho phép' },
  water: { title: 'Đến giờ uống nước rồi', body: 'Thêm một ly là bạn gần mục tiêu hơn.' },
  anniversary: {
    title: 'Chúc mừng ngày kỷ niệm',
    body_other: 'Bạn và {{partnerName}} đã bên nhau tròn {{count}} năm.',
  },
  dayMark: {
    title: 'Một ngày đáng nhớ',
    body: 'Hôm nay là ngày thứ {{count, number}} của bạn và {{partnerName}}.',
  },
  refresh: {
    title: 'Đừng bỏ lỡ lời nhắc',
    body: 'Hãy mở Homnay để xem việc sắp tới và nhận các lời nhắc tiếp theo.',
  },
};
