import { getDatePart, getTimePart, toLocalDateTime } from '@homnay/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n';
import type { DateTimePickerProps } from '../native';
import { useServices } from '../state';

export interface DateTimeDialogProps extends Pick<
  DateTimePickerProps,
  'mode' | 'minimum' | 'maximum' | 'title' | 'cancelLabel'
> {
  visible: boolean;
  /** Null opens the picker at `minimum`, or else at the current date or time. */
  value: string | null;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** The platform's date or time picker, with the props of an overlay. */
export function DateTimeDialog({
  visible,
  value,
  onSelect,
  onClose,
  ...pickerProps
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { clock, DateTimePicker } = useServices();
  if (!visible) return null;

  const getPart = pickerProps.mode === 'date' ? getDatePart : getTimePart;
  return (
    <DateTimePicker
      {...pickerProps}
      value={value ?? pickerProps.minimum ?? getPart(toLocalDateTime(clock.now()))}
      locale={locale}
      confirmLabel={t('common.done')}
      onCancel={onClose}
      onConfirm={selectedValue => {
        onClose();
        onSelect(selectedValue);
      }}
    />
  );
}
