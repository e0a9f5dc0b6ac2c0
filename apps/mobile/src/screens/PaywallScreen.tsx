import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditBalance, StoreOffers } from '../billing/ui';
import { StackScreen } from '../components';
import type { RootScreenProps } from '../routes';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('billing.title')}>
      <CreditBalance />
      <StoreOffers onEntitled={() => navigation.goBack()} />
    </StackScreen>
  );
}
