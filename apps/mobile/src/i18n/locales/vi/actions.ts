import type { actions as source } from '../en/actions';
import type { Translation } from '../translation';

export const actions: Translation<typeof source> = {
  card: 'Mục đã lưu',
  undo: 'Hoàn tác',
  removed: 'Mục này đã được xóa',
  expense: 'Chi {{amount}}',
  income: 'Thu {{amount}}',
  wallet: '{{name}}',
  walletCreated: 'Bạn chưa có ví nên đã tạo ví “{{name}}”',
  drink: '{{name}} {{volumeMl, number}} ml',
  memory: 'Kỷ niệm',
};
