import { SwitchRow } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '../../../forms';

export function ArchiveField(binding: FieldBinding<boolean>): ReactElement {
  const { t } = useTranslation();
  return (
    <SwitchRow
      {...binding}
      label={t('finance.archived')}
      description={t('finance.removal.archiveHint')}
    />
  );
}
