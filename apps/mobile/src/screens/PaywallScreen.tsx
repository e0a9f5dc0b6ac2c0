import { Banner } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditBalance, StoreOffers, usePurchaseFlow } from '../billing/ui';
import { StackScreen } from '../components';
import type { RootScreenProps } from '../routes';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { errorMessage, ...purchaseFlow } = usePurchaseFlow(() => navigation.goBack());
  return (
    <StackScreen
      title={t('billing.title')}
      footer={errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
    >
      <CreditBalance />
      <StoreOffers {...purchaseFlow} />
    </StackScreen>
  );
}
