import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../components';
import { WalletEditor } from '../finance/ui';
import type { RootScreenProps } from '../routes';

export function WalletEditorScreen({ route }: RootScreenProps<'WalletEditor'>): ReactElement {
  const { t } = useTranslation();
  const walletId = route.params?.walletId;
  const title = t(`finance.wallets.${walletId ? 'editTitle' : 'newTitle'}`);
  return (
    <RecordScreen title={title} entity="wallet" id={walletId}>
      {stored => <WalletEditor {...{ title, stored }} />}
    </RecordScreen>
  );
}
