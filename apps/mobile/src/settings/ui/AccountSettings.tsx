import { ListGroup, ListRow } from '@homnay/design';
import { Sparkles, UserRound } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../profile';
import { useRootNavigation } from '../../routes';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { credits, email, plan } = useAccount();
  const navigation = useRootNavigation();
  return (
    <ListGroup title={t('settings.groups.account')}>
      <ListRow
        icon={UserRound}
        title={t('settings.profile')}
        subtitle={email}
        chevron
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      <ListRow
        icon={Sparkles}
        title={t('billing.title')}
        subtitle={`${t(`billing.plans.${plan}`)} · ${t('billing.credits', { count: credits })}`}
        chevron
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
