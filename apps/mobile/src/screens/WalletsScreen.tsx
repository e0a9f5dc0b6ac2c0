import { IconButton } from '@homnay/design';
import { Plus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, StackScreen } from '../components';
import { listWalletBalances } from '../finance';
import { WalletList } from '../finance/ui';
import type { RootScreenProps } from '../routes';
import { useStoreQuery } from '../state';

export function WalletsScreen({ navigation }: RootScreenProps<'Wallets'>): ReactElement {
  const { t } = useTranslation();
  const query = useStoreQuery(['walletBalances'], listWalletBalances);
  return (
    <StackScreen
      title={t('finance.wallets.title')}
      actions={
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('finance.wallets.newTitle')}
          onPress={() => navigation.navigate('WalletEditor')}
        />
      }
    >
      <QueryContent query={query}>{balances => <WalletList balances={balances} />}</QueryContent>
    </StackScreen>
  );
}
