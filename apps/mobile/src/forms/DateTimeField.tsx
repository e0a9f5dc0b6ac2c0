import { IconButton, PickerField } from '@homnay/design';
import { Calendar, Clock, X } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useDisclosure } from '../components';
import { useFormatters } from '../i18n';
import { DateTimeDialog, type DateTimeDialogProps } from './DateTimeDialog';

interface DateTimeFieldProps extends Pick<
  DateTimeDialogProps,
  'mode' | 'value' | 'minimum' | 'maximum'
> {
  label: string;
  placeholder?: string;
  error?: string;
  flex?: number;
  onChange: (value: string) => void;
  /** Offered while the field has a value. */
  clear?: { label: string; onPress: () => void };
}

export function DateTimeField({
  label,
  placeholder,
  error,
  flex,
  onChange,
  clear,
  ...dialogProps
}: DateTimeFieldProps): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  const dialog = useDisclosure();
  const { mode, value } = dialogProps;
  return (
    <>
      <PickerField
        {...{ label, placeholder, error, flex }}
        indicator={mode === 'date' ? Calendar : Clock}
        value={value && (mode === 'date' ? formatDate(value) : formatTime(value))}
        trailing={clear && value !== null && <IconButton icon={X} iconSize="md" {...clear} />}
        onPress={dialog.open}
      />
      <DateTimeDialog {...dialog.overlayProps} {...dialogProps} title={label} onSelect={onChange} />
    </>
  );
}
