import type { YearMonth } from '@homnay/contracts';
import { getYearMonth } from '@homnay/core';
import { useEffect, useState } from 'react';

import type { TabScreenProps } from '../../../routes';
import { useSession, useToday } from '../../../state';
import { listSavedTransactions } from '../../commits';
import type { DashboardFilter } from '../../transactionList';
import { useWallets } from '../../wallets';

interface DashboardFilterState extends DashboardFilter {
  setMonth: (month: YearMonth) => void;
  setWalletId: (walletId: string | null) => void;
}

/** The month is the route's parameter. After a save, the filter moves to show that transaction. */
export function useDashboardFilter({
  navigation,
  route,
}: TabScreenProps<'Money'>): DashboardFilterState {
  const { store } = useSession();
  const currentMonth = getYearMonth(useToday());
  const { data: wallets } = useWallets();
  const [walletId, setWalletId] = useState<string | null>(null);

  useEffect(
    () =>
      store.commits.subscribe(commit => {
        const [saved, ...others] = listSavedTransactions(commit);
        // A split shares one date. Other bulk writes, such as a move, have no month to show.
        if (!saved || others.some(other => other.date !== saved.date)) return;
        navigation.setParams({ month: getYearMonth(saved.date) });
        setWalletId(selectedId => (selectedId === saved.walletId ? selectedId : null));
      }),
    [store, navigation]
  );

  // The current month is stored as no month, so that the selection rolls over with it.
  useEffect(() => {
    if (route.params?.month === currentMonth) navigation.setParams({ month: undefined });
  }, [navigation, route, currentMonth]);

  return {
    month: route.params?.month ?? currentMonth,
    walletId: wallets?.some(wallet => wallet.id === walletId) ? walletId : null,
    setMonth: month => navigation.setParams({ month }),
    setWalletId,
  };
}
