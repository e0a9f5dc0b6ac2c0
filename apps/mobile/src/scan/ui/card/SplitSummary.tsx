import { sumAmounts } from '@homnay/core';
import { Column } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFinanceLabels } from '../../../finance/ui';
import type { TransactionDraftView } from '../../readDraft';
import { AmountLine } from './AmountLine';

export function SplitSummary({ draft }: { draft: TransactionDraftView }): ReactElement | null {
  const { t } = useTranslation();
  const { getCategoryName } = useFinanceLabels();
  const { parts, total } = draft;
  if (total.value === null || parts.length === 0) return null;
  const currency = draft.currency.value;
  const excludedMinor = total.value - sumAmounts(parts);
  return (
    <Column role="group" aria-label={t('scan.split.parts')} gap="xs">
      {parts.map(({ categoryId, amountMinor }) => (
        <AmountLine
          key={categoryId}
          label={getCategoryName(categoryId)}
          amountMinor={amountMinor}
          currency={currency}
        />
      ))}
      {excludedMinor > 0 && (
        <AmountLine
          label={t('scan.split.exclude')}
          amountMinor={excludedMinor}
          currency={currency}
          muted
        />
      )}
    </Column>
  );
}
