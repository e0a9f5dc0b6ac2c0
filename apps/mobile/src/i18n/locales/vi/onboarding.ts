import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof source> = {
  welcome: {
    title: 'Chào mừng đến với Homnay',
    headline: 'Chụp hóa đơn, hoặc chỉ cần nói.',
    tagline: 'Thu chi, nước uống, lịch hẹn và ngày bên nhau, gói trong một cuộc trò chuyện.',
    language: 'Ngôn ngữ',
    free: 'Bắt đầu miễn phí. Không cần thẻ thanh toán.',
  },
  signIn: {
    title: 'Đăng nhập',
    explanation:
      'Homnay sẽ gửi liên kết qua e-mail. Không cần mật khẩu, kể cả khi bạn tạo tài khoản mới.',
    email: 'E-mail',
    sendLink: 'Gửi liên kết',
    rateLimited:
      'Bạn đã yêu cầu quá nhiều liên kết. Hãy dùng liên kết mới nhất hoặc thử lại sau 15 phút.',
    expired: 'Hãy đăng nhập lại. Dữ liệu trên máy này vẫn còn nguyên.',
    accountDeleted: 'Tài khoản và dữ liệu của bạn đã được xóa.',
  },
  checkMail: {
    title: 'Kiểm tra hộp thư',
    explanation: 'Liên kết đã được gửi tới {{email}}. Hãy mở trên máy này trong vòng 15 phút.',
    resend: 'Gửi lại liên kết',
    resent: 'Đã gửi liên kết mới',
    changeEmail: 'Dùng địa chỉ khác',
    verifying: 'Đang đăng nhập',
    linkExpired:
      'Liên kết đã hết hạn, đã được dùng hoặc dành cho địa chỉ khác. Hãy gửi liên kết mới.',
  },
  restore: {
    title: 'Đang tải dữ liệu của bạn',
    failed: 'Chưa tải được dữ liệu của bạn',
  },
  step: 'Bước {{stepNumber}}/{{stepCount}}',
  profile: {
    title: 'Về bạn',
    explanation:
      'Thông tin này dùng để tính mục tiêu nước, giờ nhắc và tổng thu chi. Bạn có thể đổi sau.',
  },
  notifications: {
    title: 'Lời nhắc',
    heading: 'Được nhắc đúng lúc',
    explanation: 'Homnay có thể nhắc bạn uống nước, báo sự kiện, ngày kỷ niệm và ngân sách.',
    allow: 'Cho phép thông báo',
    skip: 'Bỏ qua',
  },
  consents: {
    title: 'Quyền riêng tư',
    explanation: 'Cả hai đều tắt cho đến khi bạn bật. Bạn có thể đổi trong Cài đặt.',
    finish: 'Bắt đầu',
  },
};
