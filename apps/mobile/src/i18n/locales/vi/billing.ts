import type { billing as source } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof source> = {
  title: 'Gói và lượt dùng',
  credits_other: '{{count, number}} lượt',
  costs:
    'Mỗi tin nhắn tốn {{chat}} lượt, mỗi lần quét tốn {{ocr}} lượt. Tự nhập tay thì luôn miễn phí.',
  outOfCredits: 'Bạn đã hết lượt',
  plansTitle: 'Các gói',
  packsTitle: 'Mua thêm lượt',
  plans: { free: 'Miễn phí', pro: 'Pro', ultra: 'Ultra' },
  currentPlan: 'Gói hiện tại',
  monthlyCredits: '{{credits, number}} lượt mỗi tháng',
  scanPriority: 'Ảnh được ưu tiên quét trước',
  packBenefits: 'Không bao giờ hết hạn',
  monthlyPrice: '{{price}}/tháng',
  buy: 'Mua {{product}} với giá {{price}}',
  restore: 'Khôi phục gói đã mua',
  storeUnavailable:
    'Hiện chưa thể mua trong ứng dụng. Lượt dùng của gói được làm mới vào đầu mỗi tháng.',
  offline: 'Cần có mạng để mua.',
  outcomes: {
    purchased: 'Cảm ơn bạn! Lượt dùng đã sẵn sàng.',
    restored: 'Đã khôi phục các gói đã mua',
    nothingToRestore: 'Không có gói đã mua nào để khôi phục',
    failed: 'Thanh toán không thành công và bạn chưa bị trừ tiền. Hãy thử lại.',
    unverified: 'Chưa xác nhận được thanh toán. Hãy chạm Khôi phục gói đã mua để thử lại.',
  },
};
