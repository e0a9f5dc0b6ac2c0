import type { calendar as source } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof source> = {
  addEvent: 'Thêm sự kiện',
  allDay: 'Cả ngày',
  noEvents: 'Ngày này chưa có sự kiện',
  dayLabel_other: '{{date}}, {{count, number}} sự kiện',
  repeatRules: {
    none: 'Không lặp lại',
    daily: 'Hằng ngày',
    weekly: 'Hằng tuần',
    monthly: 'Hằng tháng',
    yearly: 'Hằng năm',
  },
  reminderOffsets: {
    none: 'Không nhắc',
    atStart: 'Khi bắt đầu',
    sameDay: 'Trong ngày',
    atTime: '{{offset}}, lúc {{time}}',
    minutes_other: 'Trước {{count}} phút',
    hours_other: 'Trước {{count}} giờ',
    days_other: 'Trước {{count}} ngày',
    weeks_other: 'Trước {{count}} tuần',
  },
  editor: {
    newTitle: 'Sự kiện mới',
    editTitle: 'Sửa sự kiện',
    title: 'Tiêu đề',
    startDate: 'Ngày bắt đầu',
    startTime: 'Giờ bắt đầu',
    endDate: 'Ngày kết thúc',
    endTime: 'Giờ kết thúc',
    repeat: 'Lặp lại',
    repeatUntil: 'Lặp đến ngày',
    noEndDate: 'Không giới hạn',
    clearEndDate: 'Bỏ ngày dừng lặp',
    reminder: 'Lời nhắc',
    endBeforeStart: 'Không thể kết thúc trước khi bắt đầu',
    deleteTitle: 'Xóa sự kiện này?',
  },
  scope: {
    saveTitle: 'Sửa sự kiện lặp lại',
    deleteTitle: 'Xóa sự kiện lặp lại',
    occurrence: 'Chỉ lần này',
    series: 'Tất cả các lần',
  },
};
