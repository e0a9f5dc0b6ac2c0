import type { home as source } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  greetings: { morning: 'Chào buổi sáng', afternoon: 'Chào buổi chiều', evening: 'Chào buổi tối' },
  settings: 'Cài đặt',
  scanReceipt: 'Quét hóa đơn',
  chat: 'Trợ lý',
  noEvents: 'Hôm nay không có sự kiện',
  ongoing: 'Đang diễn ra',
  addFirstWallet: 'Thêm ví đầu tiên',
  addFirstWalletHint: 'Để xem tiền vào và tiền ra mỗi tháng.',
};
