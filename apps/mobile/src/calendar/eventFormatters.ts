import type { CalendarDate, CalendarEvent, LocalDateTime } from '@homnay/contracts';
import {
  ALL_DAY_REMINDER_TIME,
  countCoveredDays,
  getDatePart,
  getTimePart,
  MINUTES_PER_DAY,
  type EventTimes,
} from '@homnay/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatters, type Formatters } from '../i18n';

const REMINDER_UNITS = [
  { name: 'weeks', minuteCount: 7 * MINUTES_PER_DAY },
  { name: 'days', minuteCount: MINUTES_PER_DAY },
  { name: 'hours', minuteCount: 60 },
] as const;
const MINUTE_UNIT = { name: 'minutes', minuteCount: 1 } as const;

interface EventFormatters {
  /** "9 Mar 2027, 10:00 – 11:00", without the date if the event lies within `contextDate`. */
  formatEventTime: (event: EventTimes, contextDate?: CalendarDate) => string;
  /** The time and the repeat rule: "9 Mar 2027, 10:00 – 11:00 · Every week". */
  formatEventSchedule: (
    event: EventTimes & Pick<CalendarEvent, 'repeat'>,
    contextDate?: CalendarDate
  ) => string;
  formatReminderOffset: (reminderMin: number | null, allDay: boolean) => string;
}

export function createEventFormatters(
  t: TFunction,
  { formatDate, formatTime }: Formatters
): EventFormatters {
  function formatDateTime(dateTime: LocalDateTime, allDay: boolean): string {
    const date = formatDate(getDatePart(dateTime));
    return allDay ? date : `${date}, ${formatTime(getTimePart(dateTime))}`;
  }

  function formatEventTime(event: EventTimes, contextDate?: CalendarDate): string {
    const { start, end, allDay } = event;
    if (countCoveredDays(event) > 1) {
      return `${formatDateTime(start, allDay)} – ${formatDateTime(end, allDay)}`;
    }
    const endText = allDay || end === start ? '' : ` – ${formatTime(getTimePart(end))}`;
    if (getDatePart(start) !== contextDate) return formatDateTime(start, allDay) + endText;
    return allDay ? t('calendar.allDay') : formatTime(getTimePart(start)) + endText;
  }

  function formatLeadTime(minuteCount: number): string {
    const unit =
      REMINDER_UNITS.find(candidate => minuteCount % candidate.minuteCount === 0) ?? MINUTE_UNIT;
    return t(`calendar.reminderOffsets.${unit.name}`, { count: minuteCount / unit.minuteCount });
  }

  return {
    formatEventTime,
    formatEventSchedule: (event, contextDate) => {
      const time = formatEventTime(event, contextDate);
      return event.repeat === 'none'
        ? time
        : `${time} · ${t(`calendar.repeatRules.${event.repeat}`)}`;
    },
    formatReminderOffset: (reminderMin, allDay) => {
      if (reminderMin === null) return t('calendar.reminderOffsets.none');
      const offset =
        reminderMin === 0
          ? t(`calendar.reminderOffsets.${allDay ? 'sameDay' : 'atStart'}`)
          : formatLeadTime(reminderMin);
      return allDay
        ? t('calendar.reminderOffsets.atTime', { offset, time: formatTime(ALL_DAY_REMINDER_TIME) })
        : offset;
    },
  };
}

export function useEventFormatters(): EventFormatters {
  return createEventFormatters(useTranslation().t, useFormatters());
}
