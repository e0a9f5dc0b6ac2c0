import type { CurrencyCode } from '@homnay/contracts';
import { PickerField } from '@homnay/design';
import type { ReactElement } from 'react';

import { useDisclosure } from '../components';
import { CurrencySheet } from './CurrencySheet';
import type { FieldBinding } from './useValidatedForm';

interface CurrencyFieldProps extends FieldBinding<CurrencyCode> {
  label: string;
  hint?: string;
  flex?: number;
}

export function CurrencyField({
  value,
  onChange,
  ...fieldProps
}: CurrencyFieldProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField {...fieldProps} value={value} onPress={sheet.open} />
      <CurrencySheet
        {...sheet.overlayProps}
        title={fieldProps.label}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
