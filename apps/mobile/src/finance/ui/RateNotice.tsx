import type { Total } from '@homnay/core';
import { StatusLine } from '@homnay/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RateNoticeProps {
  totals: Total[];
}

/** Says why some of `totals` are inexact, if any is. */
export function RateNotice({ totals }: RateNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (totals.some(total => total.hasMissingRate)) {
    return <StatusLine tone="warning" message={t('finance.rate.incompleteTotals')} />;
  }
  return (
    totals.some(total => total.isEstimated) && (
      <StatusLine message={t('finance.rate.estimatedTotals')} />
    )
  );
}
