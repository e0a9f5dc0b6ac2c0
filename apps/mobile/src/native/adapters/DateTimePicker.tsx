import {
  getTimePart,
  joinDateTime,
  toCalendarDate,
  toInstant,
  toLocalDateTime,
} from '@homnay/core';
import { Button, Column, Sheet, useTheme } from '@homnay/design';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

/** The library edits instants, so a time of day is placed on a date with no clock change. */
const TIME_REFERENCE_DATE = '2026-01-14';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function toPickerDates({ mode, value, minimum, maximum }: DateTimePickerProps): PickerDates {
  const parseValue = (text: string): Date =>
    toInstant(mode === 'date' ? text : joinDateTime(TIME_REFERENCE_DATE, text));
  return {
    value: parseValue(value),
    minimumDate: minimum ? parseValue(minimum) : undefined,
    maximumDate: maximum ? parseValue(maximum) : undefined,
  };
}

/** Android's time picker ignores the bounds, and iOS reports no change when it enforces them. */
function confirmSelection(
  selection: Date,
  { mode, minimum, maximum, onConfirm }: DateTimePickerProps
): void {
  const value =
    mode === 'date' ? toCalendarDate(selection) : getTimePart(toLocalDateTime(selection));
  if (minimum && value < minimum) onConfirm(minimum);
  else if (maximum && value > maximum) onConfirm(maximum);
  else onConfirm(value);
}

/** The library's component would reset the dialog whenever a callback's identity changes. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleSelection = useEffectEvent((selection: Date) => confirmSelection(selection, props));
  const handleCancel = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, selection) => handleSelection(selection),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, locale, title, confirmLabel, cancelLabel, onCancel } = props;
  const { colors } = useTheme();
  const dates = toPickerDates(props);
  const [selection, setSelection] = useState(dates.value);
  return (
    <Sheet
      visible
      title={title}
      closeLabel={cancelLabel}
      onClose={onCancel}
      footer={<Button label={confirmLabel} onPress={() => confirmSelection(selection, props)} />}
      scroll={false}
    >
      <Column align="center">
        <NativePicker
          {...dates}
          value={selection}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          accentColor={colors.accent}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </Column>
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
