import { OptionSheet, PickerField, type Option } from '@homnay/design';
import type { ReactElement } from 'react';

import { useDisclosure } from '../components';
import type { FieldBinding } from './useValidatedForm';

interface SelectFieldProps<Value> extends FieldBinding<Value> {
  label: string;
  options: readonly Option<Value>[];
  placeholder?: string;
  flex?: number;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={selectedOption?.icon}
        value={selectedOption?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.overlayProps}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
