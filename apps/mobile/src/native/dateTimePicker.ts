import type { ComponentType } from 'react';

/** Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimum?: string;
  maximum?: string;
  /** A BCP 47 tag. */
  locale: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** The platform's modal picker, open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
