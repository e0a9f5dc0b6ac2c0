import type { settings as source } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof source> = {
  title: 'Cài đặt',
  groups: {
    account: 'Tài khoản',
    preferences: 'Tùy chọn',
    notifications: 'Thông báo',
    privacy: 'Quyền riêng tư',
    data: 'Dữ liệu của bạn',
  },
  profile: 'Hồ sơ',
  language: 'Ngôn ngữ',
  personality: 'Tính cách trợ lý',
  personalities: {
    friendly: 'Thân thiện',
    professional: 'Chuyên nghiệp',
    playful: 'Vui nhộn',
    concise: 'Ngắn gọn',
  },
  waterReminders: 'Nhắc uống nước',
  anniversaryReminders: 'Nhắc ngày kỷ niệm',
  sync: {
    title: 'Đồng bộ',
    synced: 'Mọi thứ đã được đồng bộ',
    running: 'Đang đồng bộ',
    offline: 'Không có mạng. Sẽ đồng bộ tiếp khi có kết nối.',
    failed: 'Chưa đồng bộ được. Homnay sẽ tự thử lại.',
    pending_other: '{{count, number}} thay đổi mới chỉ có trên máy này',
    outdated: 'Hãy cập nhật Homnay để xem đủ dữ liệu từ các máy khác.',
    now: 'Đồng bộ ngay',
    rejected:
      'Mục này không đồng bộ được nhưng vẫn còn trên máy: hãy sửa lại hoặc chạm Đồng bộ ngay.',
  },
  entities: {
    profile: 'Hồ sơ',
    wallet: 'Ví',
    category: 'Danh mục',
    transaction: 'Giao dịch',
    budget: 'Ngân sách',
    drinkLog: 'Đồ uống',
    waterSettings: 'Cài đặt uống nước',
    event: 'Sự kiện',
    relationship: 'Đếm ngày yêu',
    memory: 'Kỷ niệm',
    chatMessage: 'Tin nhắn',
    conversationSummary: 'Tóm tắt trò chuyện',
  },
  export: {
    json: 'Xuất toàn bộ dữ liệu',
    jsonHint: 'Mọi dữ liệu trong một tệp JSON, không kèm ảnh',
    csv: 'Xuất giao dịch',
    baseAmount: 'Số tiền quy đổi',
    csvHint: 'Tệp CSV để mở bằng bảng tính',
  },
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất khỏi Homnay?',
    message: 'Dữ liệu sẽ bị xóa khỏi máy này và được tải lại khi bạn đăng nhập.',
    unsynced_other: '{{count, number}} thay đổi chưa được đồng bộ và sẽ bị mất.',
    unsaved_other:
      '{{count, number}} ảnh quét hoặc tin nhắn còn dở trong cuộc trò chuyện sẽ bị mất.',
  },
  deleteAccount: {
    action: 'Xóa tài khoản',
    title: 'Xóa tài khoản của bạn?',
    message:
      'Mọi dữ liệu, ảnh và lượt dùng sẽ bị xóa khỏi máy chủ và mọi điện thoại. Không thể hoàn tác.',
    confirm: 'Xóa tất cả',
  },
  version: 'Homnay {{version}}',
};
