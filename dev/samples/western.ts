import type { CalendarDate } from '@homnay/contracts';
import { addCalendarDays, toInstant } from '@homnay/core';

import { SEPARATOR } from './page';
import { renderReceipt } from './render';

function formatDate(
  date: CalendarDate,
  locale: string,
  month: '2-digit' | 'long' = '2-digit'
): string {
  return toInstant(date).toLocaleDateString(locale, { year: 'numeric', month, day: '2-digit' });
}

export function renderDinerReceipt(date: CalendarDate): Promise<Buffer> {
  return renderReceipt(
    [
      { content: 'Juniper Street Diner', fontSize: 42, isBold: true },
      '418 Juniper Street, Austin, TX 78702',
      '(512) 555-0142',
      SEPARATOR,
      [`${formatDate(date, 'en-US')} 12:47 PM`, 'Table 6'],
      ['Server: Dana', 'Check 2084'],
      SEPARATOR,
      ['1 Turkey Club Sandwich', '13.50'],
      ['1 Caesar Salad', '11.00'],
      ['2 Iced Tea', '7.00'],
      ['1 Pecan Pie', '6.50'],
      SEPARATOR,
      ['Subtotal', '38.00'],
      ['Sales Tax 8.25%', '3.14'],
      ['Tip', '7.00'],
      { content: ['TOTAL', '$48.14'], fontSize: 34, isBold: true },
      ['VISA **** 4242', '48.14'],
      SEPARATOR,
      'Thank you, come again!',
    ],
    { rotationDegrees: 1.5 }
  );
}

export function renderSupermarketReceipt(date: CalendarDate): Promise<Buffer> {
  return renderReceipt(
    [
      { content: 'Northfield Market', fontSize: 42, isBold: true },
      '92 Orchard Road, Columbus, OH 43215',
      `${formatDate(date, 'en-US')} 09:12 AM`,
      SEPARATOR,
      ['Whole Milk', '3.89'],
      ['Sourdough Bread', '4.50'],
      ['Chicken Breast', '9.74'],
      ['Bananas', '1.62'],
      ['Laundry Detergent', '11.99'],
      ['Paper Towels', '6.49'],
      ['Ibuprofen Tablets', '7.29'],
      ['Vitamin C', '8.99'],
      SEPARATOR,
      ['Subtotal', '54.51'],
      ['Member Discount', '-3.00'],
      ['Tax', '2.38'],
      { content: ['TOTAL', '$53.89'], fontSize: 34, isBold: true },
      ['Cash', '60.00'],
      ['Change', '6.11'],
      SEPARATOR,
      'You saved $3.00 today',
    ],
    { rotationDegrees: -1 }
  );
}

export function renderEuroReceipt(date: CalendarDate): Promise<Buffer> {
  return renderReceipt(
    [
      { content: 'Café Lindenhof', fontSize: 42, isBold: true },
      'Lindenstraße 27, 10969 Berlin',
      `${formatDate(date, 'de-DE')} 08:35`,
      SEPARATOR,
      ['2 x Cappuccino', '7,80'],
      ['1 x Croissant', '2,60'],
      ['1 x Apfelstrudel', '4,90'],
      SEPARATOR,
      { content: ['SUMME EUR', '15,30'], fontSize: 34, isBold: true },
      ['inkl. 19% MwSt', '2,44'],
      ['Bar', '20,00'],
      ['Rückgeld', '4,70'],
      SEPARATOR,
      'Vielen Dank für Ihren Besuch',
    ],
    { rotationDegrees: 2 }
  );
}

/** The appointment is one week after `date`. */
export function renderAppointmentCard(date: CalendarDate): Promise<Buffer> {
  return renderReceipt(
    [
      { content: 'Lakeside Dental Clinic', fontSize: 42, isBold: true, color: '#155e75' },
      '15 Harbor Avenue, Suite 200',
      SEPARATOR,
      { content: 'Your next appointment', fontSize: 30, isBold: true },
      [`Date: ${formatDate(addCalendarDays(date, 7), 'en-US', 'long')}`],
      ['Time: 2:30 PM'],
      ['With: Dr. Maya Collins'],
      SEPARATOR,
      'To reschedule, call (206) 555-0117',
    ],
    { rotationDegrees: -2, paperColor: '#f0f9ff' }
  );
}

export function renderNote(): Promise<Buffer> {
  return renderReceipt(
    [
      { content: 'Weekend ideas', fontSize: 44, isBold: true },
      '',
      ...['Walk along the river', 'Call grandma', 'Water the basil', 'Finish the library book'].map(
        text => ({ content: [text], fontSize: 36 })
      ),
      '',
    ],
    { rotationDegrees: 3, paperColor: '#fef3a8' }
  );
}
