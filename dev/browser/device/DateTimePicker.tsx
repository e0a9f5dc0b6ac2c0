import { getYearMonth, shiftYearMonth, toCalendarDate, toInstant } from '@homnay/core';
import { Button, fontFamilies, MonthGrid, Sheet, Stepper } from '@homnay/design';
import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../apps/mobile/src/native';

interface CalendarProps {
  date: string;
  locale: string;
  onSelect: (date: string) => void;
}

function Calendar({ date, locale, onSelect }: CalendarProps): ReactElement {
  const [today] = useState(() => toCalendarDate(new Date()));
  const [month, setMonth] = useState(getYearMonth(date || today));
  const formatDate = (value: string, options: Intl.DateTimeFormatOptions): string =>
    toInstant(value).toLocaleDateString(locale, options);
  return (
    <>
      <Stepper
        label={formatDate(`${month}-01`, { month: 'long', year: 'numeric' })}
        previous={{ label: 'Previous month', onPress: () => setMonth(shiftYearMonth(month, -1)) }}
        next={{ label: 'Next month', onPress: () => setMonth(shiftYearMonth(month, 1)) }}
      />
      <MonthGrid
        month={month}
        today={today}
        selectedDate={date}
        getWeekdayLabel={day => formatDate(day, { weekday: 'short' })}
        getDayLabel={day => formatDate(day, { dateStyle: 'full' })}
        onSelect={onSelect}
      />
    </>
  );
}

export function DateTimePicker({
  mode,
  value,
  minimum,
  maximum,
  locale,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selection, setSelection] = useState(value);
  const isValid =
    selection !== '' && selection >= (minimum ?? selection) && selection <= (maximum ?? selection);
  return (
    <Sheet
      visible
      title={title}
      closeLabel={cancelLabel}
      onClose={onCancel}
      footer={
        <Button label={confirmLabel} disabled={!isValid} onPress={() => onConfirm(selection)} />
      }
    >
      <input
        type={mode}
        aria-label={title}
        className="picker-input"
        style={{ fontFamily: fontFamilies.regular }}
        value={selection}
        min={minimum}
        // With no maximum, a date input accepts six-digit years.
        max={maximum ?? (mode === 'date' ? '9999-12-31' : undefined)}
        onChange={event => setSelection(event.target.value)}
      />
      {mode === 'date' && (
        <Calendar
          key={getYearMonth(selection)}
          date={selection}
          locale={locale}
          onSelect={setSelection}
        />
      )}
    </Sheet>
  );
}
