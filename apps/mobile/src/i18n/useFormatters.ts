import type { CalendarDate } from '@homnay/contracts';
import { countDaysBetween } from '@homnay/core';
import { useTranslation } from 'react-i18next';

import { createRequiredContext, useToday } from '../state';
import type { Formatters } from './formatters';

export const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>('FormattersContext');

/** Returns a function that gives "Today", "Yesterday", "Tomorrow" or the date. */
export function useFormatDay(): (date: CalendarDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  return date => {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatDate(date);
  };
}
