import type { CalendarDate } from '@homnay/contracts';
import { addCalendarDays, countDaysBetween } from '@homnay/core';

import type { EventValues } from './eventValues';
import { addSuggestions, type Field } from './field';
import type { TransactionValues } from './transactionValues';

const MAX_RECEIPT_AGE_DAYS = 30;

type DateNotice = 'missing' | 'uncertain' | 'old' | 'future' | 'pastEvent';

type DraftValues = EventValues | TransactionValues;

function getAgeNotice({ kind, date }: DraftValues, today: CalendarDate): DateNotice | null {
  const ageDays = countDaysBetween(date.value, today);
  if (kind === 'event') return ageDays > 0 ? 'pastEvent' : null;
  if (ageDays < 0) return 'future';
  return ageDays > MAX_RECEIPT_AGE_DAYS ? 'old' : null;
}

function getReadingNotice({ date }: DraftValues): DateNotice | null {
  if (!date.isUncertain) return null;
  return date.boxes.length === 0 ? 'missing' : 'uncertain';
}

export function listDateNotices(values: DraftValues, today: CalendarDate): DateNotice[] {
  return [getReadingNotice(values), getAgeNotice(values, today)].filter(notice => notice !== null);
}

/** Keeps other readings only for an uncertain date, and adds the likeliest days of a transaction. */
export function addDateSuggestions(values: DraftValues, today: CalendarDate): Field<CalendarDate> {
  const date = values.date.isUncertain ? values.date : { ...values.date, suggestions: [] };
  const recentDays =
    getReadingNotice(values) === 'missing' ? [today, addCalendarDays(today, -1)] : [today];
  return addSuggestions(date, values.kind === 'event' ? [] : recentDays);
}
