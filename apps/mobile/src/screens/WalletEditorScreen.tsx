import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../components';
import { useWallets } from '../finance';
import { WalletEditor } from '../finance/ui';
import type { RootScreenProps } from '../routes';

export function WalletEditorScreen({ route }: RootScreenProps<'WalletEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useWallets();
  const title = t(`finance.wallets.${route.params ? 'editTitle' : 'newTitle'}`);
  return (
    <QueryScreen title={title} query={query}>
      {wallets => <WalletEditor {...route.params} title={title} wallets={wallets} />}
    </QueryScreen>
  );
}
