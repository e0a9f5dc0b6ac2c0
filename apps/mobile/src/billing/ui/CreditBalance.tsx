import { CREDIT_COSTS } from '@homnay/contracts';
import { Card, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../profile';

export function CreditBalance(): ReactElement {
  const { t } = useTranslation();
  const { credits } = useAccount();
  return (
    <Card>
      <Text variant="title" tabular>
        {credits > 0 ? t('billing.credits', { count: credits }) : t('billing.outOfCredits')}
      </Text>
      <Text tone="muted">{t('billing.costs', CREDIT_COSTS)}</Text>
    </Card>
  );
}
