import type { CalendarDate, CurrencyCode, Language } from '@homnay/contracts';
import { addCalendarDays } from '@homnay/core';

export interface SampleContext {
  today: CalendarDate;
  language: Language;
  baseCurrency: CurrencyCode;
}

export type SampleText = readonly [english: string, vietnamese: string];

export function selectText({ language }: SampleContext, [english, vietnamese]: SampleText): string {
  return language === 'vi' ? vietnamese : english;
}

/** Returns the last `dayCount` dates, from today backwards. */
export function listRecentDates({ today }: SampleContext, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, dayOffset) => addCalendarDays(today, -dayOffset));
}
