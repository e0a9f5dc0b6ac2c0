import { StatusLine } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import type { TransactionDraftView } from '../../readDraft';

/** Says whether the items add up to the total. */
export function BreakdownStatus({ draft }: { draft: TransactionDraftView }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { breakdown, currency, items, total } = draft;
  if (items.length === 0 || total.value === null) return null;
  if (breakdown.sumMinor === total.value) {
    return <StatusLine tone="success" message={t('scan.items.match')} />;
  }
  const amount = formatMoney(breakdown.sumMinor, currency.value);
  return <StatusLine tone="warning" message={t('scan.items.mismatch', { amount })} />;
}
