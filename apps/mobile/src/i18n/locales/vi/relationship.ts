import type { relationship as source } from '../en/relationship';
import type { Translation } from '../translation';

export const relationship: Translation<typeof source> = {
  title: 'Đếm ngày yêu',
  couple: 'Bạn và {{partnerName}}',
  dayCount_other: '{{count, number}} ngày',
  dayNumber: 'Ngày thứ {{dayCount, number}}',
  since: 'Bên nhau từ {{date}}',
  anniversaryToday: 'Hôm nay là ngày kỷ niệm',
  anniversaryIn_other: 'Còn {{count}} ngày đến ngày kỷ niệm',
  empty: {
    title: 'Đếm những ngày bên nhau',
    message: 'Thêm tên người ấy và ngày hai bạn bắt đầu.',
    action: 'Thiết lập',
  },
  setup: {
    edit: 'Sửa bộ đếm ngày yêu',
    partnerName: 'Biệt danh của người ấy',
    startDate: 'Ngày bắt đầu',
    futureStartDate: 'Ngày bắt đầu không thể ở tương lai',
    notify: 'Nhắc ngày kỷ niệm',
    notifyHint: 'Mỗi năm và mỗi 100 ngày, lúc {{time}}.',
    deleteTitle: 'Xóa bộ đếm ngày yêu?',
    deleteMessage: 'Các kỷ niệm của bạn vẫn được giữ lại.',
  },
  memories: {
    title: 'Kỷ niệm',
    add: 'Thêm kỷ niệm',
    empty:
      'Chưa có kỷ niệm nào. Hãy thêm buổi hẹn đầu, một chuyến đi hay bất cứ ngày nào bạn muốn nhớ.',
    milestone: 'Cột mốc',
  },
  memoryEditor: {
    newTitle: 'Kỷ niệm mới',
    editTitle: 'Sửa kỷ niệm',
    title: 'Tiêu đề',
    date: 'Ngày',
    note: 'Ghi chú',
    milestoneHint: 'Cột mốc sẽ nổi bật trên dòng thời gian.',
    deleteTitle: 'Xóa kỷ niệm này?',
  },
};
