import type { CalendarDate } from '@homnay/contracts';
import { toCalendarDate } from '@homnay/core';

import type { SampleId } from './catalog';
import { renderCafeReceipt, renderGroceryReceipt, renderPaymentScreenshot } from './vietnamese';
import {
  renderAppointmentCard,
  renderDinerReceipt,
  renderEuroReceipt,
  renderNote,
  renderSupermarketReceipt,
} from './western';

const RENDERERS: Record<SampleId, (date: CalendarDate) => Promise<Buffer>> = {
  cafeVi: renderCafeReceipt,
  groceryVi: renderGroceryReceipt,
  dinerEn: renderDinerReceipt,
  supermarketEn: renderSupermarketReceipt,
  cafeEur: renderEuroReceipt,
  payment: renderPaymentScreenshot,
  appointment: renderAppointmentCard,
  note: renderNote,
};

/** Renders a JPEG with `date` printed on it. All businesses and people in it are fictional. */
export function renderSample(id: SampleId, date = toCalendarDate(new Date())): Promise<Buffer> {
  return RENDERERS[id](date);
}
