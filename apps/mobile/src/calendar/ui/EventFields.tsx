import { REPEAT_RULES, type LocalDateTime } from '@homnay/contracts';
import {
  addLocalMinutes,
  countMinutesBetween,
  getDatePart,
  getTimePart,
  joinDateTime,
  MINUTES_PER_DAY,
  normalizeReminderMin,
} from '@homnay/core';
import { Column, Row, SwitchRow } from '@homnay/design';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeField, SelectField, useField, type FieldBinding } from '../../forms';
import { useEventFormatters } from '../eventFormatters';
import type { EventForm } from './useEventForm';

const REMINDER_OFFSETS_MIN = [
  0,
  5,
  15,
  30,
  60,
  120,
  ...[1, 2, 7].map(dayCount => dayCount * MINUTES_PER_DAY),
];

type FieldsProps = Pick<EventForm, 'control'>;

interface ReminderFieldProps extends FieldsProps {
  permissionNotice: ReactNode;
}

interface DateTimeRowProps extends FieldBinding<LocalDateTime> {
  name: 'start' | 'end';
  hasTime: boolean;
}

export function TimeFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const allDay = useField(control, 'allDay');
  const start = useField(control, 'start');
  const end = useField(control, 'end');

  // The end follows the start, unless the user is correcting an end that is before the start.
  function changeStart(value: LocalDateTime): void {
    const durationMin = countMinutesBetween(start.value, end.value);
    start.onChange(value);
    if (durationMin >= 0) end.onChange(addLocalMinutes(value, durationMin));
  }

  return (
    <>
      <SwitchRow {...allDay} label={t('calendar.allDay')} />
      <DateTimeRow {...start} name="start" hasTime={!allDay.value} onChange={changeStart} />
      <DateTimeRow {...end} name="end" hasTime={!allDay.value} />
    </>
  );
}

function DateTimeRow({ name, hasTime, value, error, onChange }: DateTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <Row gap="sm" align="flex-start" wrap>
      <Column style={styles.date}>
        <DateTimeField
          mode="date"
          label={t(`calendar.editor.${name}Date`)}
          value={date}
          error={error}
          onChange={selectedDate => onChange(joinDateTime(selectedDate, time))}
        />
      </Column>
      {hasTime && (
        <Column style={styles.time}>
          <DateTimeField
            mode="time"
            label={t(`calendar.editor.${name}Time`)}
            value={time}
            onChange={selectedTime => onChange(joinDateTime(date, selectedTime))}
          />
        </Column>
      )}
    </Row>
  );
}

export function RepeatFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const start = useWatch({ control, name: 'start' });
  const repeat = useField(control, 'repeat');
  const repeatUntil = useField(control, 'repeatUntil');
  return (
    <>
      <SelectField
        {...repeat}
        label={t('calendar.editor.repeat')}
        options={REPEAT_RULES.map(value => ({ value, label: t(`calendar.repeatRules.${value}`) }))}
      />
      {repeat.value !== 'none' && (
        <DateTimeField
          {...repeatUntil}
          mode="date"
          label={t('calendar.editor.repeatUntil')}
          placeholder={t('calendar.editor.noEndDate')}
          minimum={getDatePart(start)}
          clear={{
            label: t('calendar.editor.clearEndDate'),
            onPress: () => repeatUntil.onChange(null),
          }}
        />
      )}
    </>
  );
}

export function ReminderField({ control, permissionNotice }: ReminderFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatReminderOffset } = useEventFormatters();
  const allDay = useWatch({ control, name: 'allDay' });
  const { value, onChange } = useField(control, 'reminderMin');
  const offsets = [...REMINDER_OFFSETS_MIN, value ?? 0].map(offset =>
    normalizeReminderMin(offset, allDay)
  );
  return (
    <>
      <SelectField
        label={t('calendar.editor.reminder')}
        options={[null, ...new Set(offsets)].map(offset => ({
          value: offset,
          label: formatReminderOffset(offset, allDay),
        }))}
        value={value && normalizeReminderMin(value, allDay)}
        onChange={onChange}
      />
      {value !== null && permissionNotice}
    </>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the time wraps below the date.
  date: { flexBasis: 166, flexGrow: 1 },
  time: { flexBasis: 130, flexGrow: 1 },
});
