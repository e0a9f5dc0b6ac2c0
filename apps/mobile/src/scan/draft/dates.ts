import type { CalendarDate } from '@homnay/contracts';
import { addCalendarDays, countDaysBetween } from '@homnay/core';

import type { EventValues } from './eventValues';
import { addSuggestions, type Field } from './field';
import type { TransactionValues } from './transactionValues';

const MAX_RECEIPT_AGE_DAYS = 30;

type DateNotice = 'missing' | 'uncertain' | 'old' | 'future' | 'pastEvent';

export function getDateNotice(
  { kind, date }: EventValues | TransactionValues,
  today: CalendarDate
): DateNotice | null {
  if (date.isUncertain) return date.boxes.length === 0 ? 'missing' : 'uncertain';
  const ageDays = countDaysBetween(date.value, today);
  if (kind === 'event') return ageDays > 0 ? 'pastEvent' : null;
  if (ageDays < 0) return 'future';
  return ageDays > MAX_RECEIPT_AGE_DAYS ? 'old' : null;
}

/** Adds the likeliest days of a transaction whose date is absent or implausible. */
export function addDateSuggestions(
  values: EventValues | TransactionValues,
  today: CalendarDate
): Field<CalendarDate> {
  if (values.kind === 'event') return values.date;
  const isMissing = getDateNotice(values, today) === 'missing';
  return addSuggestions(values.date, isMissing ? [today, addCalendarDays(today, -1)] : [today]);
}
