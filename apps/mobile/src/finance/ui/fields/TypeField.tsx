import { TRANSACTION_TYPES, type TransactionType } from '@homnay/contracts';
import { SegmentedControl } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '../../../forms';

export function TypeField({ value, onChange }: FieldBinding<TransactionType>): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('finance.fields.type')}
      options={TRANSACTION_TYPES.map(type => ({ value: type, label: t(`finance.types.${type}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
