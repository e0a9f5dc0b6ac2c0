import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen, RecordScreen } from '../components';
import { suggestWallet } from '../finance';
import { TransactionEditor } from '../finance/ui';
import type { RootScreenProps } from '../routes';
import { useStoreQuery } from '../state';

export function TransactionEditorScreen({
  route,
}: RootScreenProps<'TransactionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { transactionId, walletId } = route.params ?? {};
  const title = t(`finance.transactions.${transactionId ? 'editTitle' : 'newTitle'}`);
  const query = useStoreQuery(['defaultWallet', walletId], db => suggestWallet(db, { walletId }));
  return (
    <QueryScreen title={title} query={query}>
      {defaultWallet => (
        <RecordScreen title={title} entity="transaction" id={transactionId}>
          {stored => <TransactionEditor {...{ title, stored, defaultWallet }} />}
        </RecordScreen>
      )}
    </QueryScreen>
  );
}
