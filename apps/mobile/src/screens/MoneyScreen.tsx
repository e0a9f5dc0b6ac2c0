import { Column, IconButton, Row, Screen } from '@homnay/design';
import { Plus, Search, X } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { MonthStepper } from '../components';
import {
  ManageMenu,
  MonthOverview,
  TransactionSearch,
  useDashboardFilter,
  WalletFilter,
} from '../finance/ui';
import type { TabScreenProps } from '../routes';

/** In a narrower window, the full name of a month wraps beside the wallet filter. */
const FULL_MONTH_MIN_WIDTH = 375;

export function MoneyScreen(props: TabScreenProps<'Money'>): ReactElement {
  const { t } = useTranslation();
  const { month, walletId, setMonth, setWalletId } = useDashboardFilter(props);
  const { width, fontScale } = useWindowDimensions();
  const [isSearching, setIsSearching] = useState(false);
  const closeSearch = (): void => setIsSearching(false);
  const title = t('common.tabs.Money');

  if (isSearching) {
    return (
      <Screen
        variant="tab"
        title={title}
        scroll={false}
        actions={<IconButton icon={X} label={t('finance.search.close')} onPress={closeSearch} />}
      >
        <TransactionSearch onClose={closeSearch} />
      </Screen>
    );
  }
  return (
    <Screen
      variant="tab"
      title={title}
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('finance.search.label')}
            onPress={() => setIsSearching(true)}
          />
          <ManageMenu month={month} />
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('finance.transactions.add')}
            onPress={() => props.navigation.navigate('TransactionEditor', { walletId })}
          />
        </>
      }
    >
      <Row gap="lg">
        <WalletFilter value={walletId} onChange={setWalletId} />
        <Column flex={1}>
          <MonthStepper
            month={month}
            compact={width < FULL_MONTH_MIN_WIDTH * fontScale}
            onChange={setMonth}
          />
        </Column>
      </Row>
      <MonthOverview month={month} walletId={walletId} />
    </Screen>
  );
}
