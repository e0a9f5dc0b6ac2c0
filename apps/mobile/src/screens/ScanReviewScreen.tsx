import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../routes';
import { DraftReview, DraftScreen } from '../scan/ui';

export function ScanReviewScreen({ route }: RootScreenProps<'ScanReview'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftScreen title={t('scan.draft.review')} scanId={route.params.scanId}>
      {draft => <DraftReview key={draft.kind} draft={draft} />}
    </DraftScreen>
  );
}
