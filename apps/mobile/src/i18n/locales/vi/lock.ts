import type { lock as source } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof source> = {
  title: 'Homnay đang khóa',
  message: 'Dùng khuôn mặt, vân tay hoặc mật mã để tiếp tục.',
  failed: 'Chưa mở khóa được. Hãy thử lại hoặc dùng mật mã.',
  unlock: 'Mở khóa',
  prompt: 'Mở khóa Homnay',
  usePasscode: 'Dùng mật mã',
  setting: 'Khóa ứng dụng',
  settingHint: 'Hỏi khuôn mặt hoặc vân tay khi mở ứng dụng và sau một phút rời đi',
  notEnrolled: 'Hãy thiết lập khuôn mặt hoặc vân tay trong cài đặt của điện thoại trước',
};
