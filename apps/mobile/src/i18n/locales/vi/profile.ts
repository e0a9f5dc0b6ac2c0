import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
  weight: 'Cân nặng',
  weightUnit: 'kg',
  weightHint: 'Không bắt buộc. Dùng để tính mục tiêu nước mỗi ngày.',
  weightRange: 'Hãy nhập từ {{min}} đến {{max}} kg',
  activity: 'Mức vận động',
  activityLevels: { low: 'Ít', medium: 'Vừa', high: 'Nhiều' },
  wakeTime: 'Giờ thức dậy',
  sleepTime: 'Giờ đi ngủ',
  baseCurrency: 'Loại tiền chính',
  consents: {
    ai: {
      title: 'Xử lý bằng AI',
      description:
        'Cần cho trò chuyện và quét ảnh. Tin nhắn, ảnh, tên ví và tên danh mục được gửi tới máy chủ Homnay. Tin nhắn và các tên đó có thể được chuyển tới mô hình ngôn ngữ mà máy chủ dùng. Giọng nói được gửi tới dịch vụ nhận dạng của điện thoại.',
    },
    diagnostics: {
      title: 'Báo cáo sự cố',
      description:
        'Khi ứng dụng gặp sự cố hoặc lỗi, vị trí lỗi trong mã và phiên bản ứng dụng được gửi tới máy chủ Homnay. Báo cáo không bao giờ chứa tin nhắn, số tiền hay ảnh.',
    },
  },
};
