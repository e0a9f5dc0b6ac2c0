import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../components';
import { findRecord } from '../database';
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
  const query = useStoreQuery(['transactionEditor', transactionId, walletId], async db => ({
    transaction: transactionId ? await findRecord(db, 'transaction', transactionId) : null,
    defaultWallet: await suggestWallet(db, { walletId }),
  }));
  return (
    <QueryScreen title={title} query={query}>
      {records => <TransactionEditor {...records} title={title} isNew={!transactionId} />}
    </QueryScreen>
  );
}
