import { EmptyState, ListRow } from '@homnay/design';
import { Wallet } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n';
import { useRootNavigation } from '../../../routes';
import { formatTotal } from '../../formatTotal';
import type { WalletBalance } from '../../wallets';
import { RateNotice } from '../RateNotice';
import { ArchivableList } from './ArchivableList';

interface WalletListProps {
  balances: WalletBalance[];
}

export function NoWallets(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon={Wallet}
      title={t('finance.wallets.emptyTitle')}
      message={t('finance.wallets.emptyMessage')}
      action={{
        label: t('finance.wallets.add'),
        onPress: () => navigation.navigate('WalletEditor'),
      }}
    />
  );
}

export function WalletList({ balances }: WalletListProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useRootNavigation();
  if (balances.length === 0) return <NoWallets />;

  function renderRow({ wallet, balance }: WalletBalance): ReactElement {
    const amount = formatters.formatMoney(wallet.openingBalanceMinor, wallet.currency);
    return (
      <ListRow
        key={wallet.id}
        icon={Wallet}
        title={wallet.name}
        subtitle={
          wallet.openingBalanceMinor === 0 ? undefined : t('finance.wallets.openedWith', { amount })
        }
        value={formatTotal(formatters, balance, wallet.currency)}
        valueTone={balance.amountMinor < 0 ? 'danger' : 'text'}
        onPress={() => navigation.navigate('WalletEditor', { walletId: wallet.id })}
      />
    );
  }

  return (
    <>
      <ArchivableList
        items={balances}
        isArchived={({ wallet }) => wallet.archived}
        renderRow={renderRow}
      />
      <RateNotice totals={balances.map(({ balance }) => balance)} />
    </>
  );
}
