import type { CalendarDate } from '@homnay/contracts';

import { SEPARATOR } from './page';
import { renderReceipt, renderScreenshot } from './render';

const ITEM_HEADER = { content: ['Tên hàng', 'SL', 'Đơn giá', 'T.Tiền'], isBold: true };

function formatDate(date: CalendarDate): string {
  return date.split('-').reverse().join('/');
}

export function renderCafeReceipt(date: CalendarDate): Promise<Buffer> {
  return renderReceipt(
    [
      { content: 'CÀ PHÊ SÂN THƯỢNG', fontSize: 42, isBold: true },
      '27 Nguyễn Huệ, Quận 1, TP. Hồ Chí Minh',
      { content: 'HÓA ĐƠN THANH TOÁN', fontSize: 30, isBold: true },
      [`Ngày: ${formatDate(date)} 08:15`, 'Bàn: 12'],
      ['Thu ngân: Linh', 'Số: 004817'],
      SEPARATOR,
      ITEM_HEADER,
      ['Cà phê sữa đá', '2', '35.000', '70.000'],
      ['Trà đào cam sả', '1', '45.000', '45.000'],
      ['Bánh mì ốp la', '1', '40.000', '40.000'],
      SEPARATOR,
      ['Tiền hàng', '155.000'],
      ['Giảm giá', '-10.000'],
      { content: ['TỔNG CỘNG', '145.000đ'], fontSize: 34, isBold: true },
      ['Tiền mặt', '200.000'],
      ['Tiền thừa', '55.000'],
      SEPARATOR,
      'Cảm ơn quý khách, hẹn gặp lại!',
    ],
    { rotationDegrees: -1.5 }
  );
}

export function renderGroceryReceipt(date: CalendarDate): Promise<Buffer> {
  return renderReceipt(
    [
      { content: 'SIÊU THỊ AN BÌNH', fontSize: 42, isBold: true },
      '154 Trần Phú, Hải Châu, Đà Nẵng',
      { content: 'PHIẾU TÍNH TIỀN', fontSize: 30, isBold: true },
      [`Ngày: ${formatDate(date)} 10:42`, 'Quầy: 03'],
      SEPARATOR,
      ITEM_HEADER,
      ['Gạo thơm', '1', '135.000', '135.000'],
      ['Sữa tươi', '2', '34.000', '68.000'],
      ['Thịt heo', '1', '82.000', '82.000'],
      ['Nước giặt', '1', '129.000', '129.000'],
      ['Dầu gội', '1', '86.000', '86.000'],
      SEPARATOR,
      ['Cộng tiền hàng', '500.000'],
      ['Thuế GTGT 8%', '40.000'],
      { content: ['THANH TOÁN', '540.000 VND'], fontSize: 34, isBold: true },
      ['Thẻ ngân hàng', '540.000'],
      SEPARATOR,
      'Xin cảm ơn quý khách',
    ],
    { rotationDegrees: 1 }
  );
}

export function renderPaymentScreenshot(date: CalendarDate): Promise<Buffer> {
  return renderScreenshot([
    { content: 'Chuyển tiền thành công', fontSize: 36, isBold: true },
    { content: '320.000 VND', fontSize: 60, isBold: true, color: '#0f766e' },
    '',
    SEPARATOR,
    ...[
      ['Người nhận', 'TRAN THI MAI'],
      ['Thời gian', `07:24 ${formatDate(date)}`],
      ['Nội dung', 'Tiền ăn tối'],
      ['Phí giao dịch', 'Miễn phí'],
      ['Mã giao dịch', '7305518264'],
      ['Số dư', '8.415.000 VND'],
    ].flatMap(cells => [{ content: cells, fontSize: 28 }, '']),
  ]);
}
