import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../routes';
import { DraftScreen, SplitEditor } from '../scan/ui';

export function ScanSplitScreen({ route }: RootScreenProps<'ScanSplit'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftScreen title={t('scan.split.title')} scanId={route.params.scanId}>
      {draft => draft.kind === 'transaction' && <SplitEditor draft={draft} />}
    </DraftScreen>
  );
}
