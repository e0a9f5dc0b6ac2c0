import type { YearMonth } from '@homnay/contracts';
import { shiftYearMonth } from '@homnay/core';
import { Stepper } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n';

interface MonthStepperProps {
  month: YearMonth;
  /** Abbreviates the name of the month. */
  compact?: boolean;
  onChange: (month: YearMonth) => void;
}

export function MonthStepper({ month, compact, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const shiftMonth = (monthCount: number): void => onChange(shiftYearMonth(month, monthCount));
  return (
    <Stepper
      label={formatDate(`${month}-01`, compact ? 'shortMonthYear' : 'monthYear')}
      previous={{ label: t('common.previousMonth'), onPress: () => shiftMonth(-1) }}
      next={{ label: t('common.nextMonth'), onPress: () => shiftMonth(1) }}
    />
  );
}
