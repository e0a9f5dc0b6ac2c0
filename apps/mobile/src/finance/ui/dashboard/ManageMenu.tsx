import type { YearMonth } from '@homnay/contracts';
import { IconButton, OptionSheet } from '@homnay/design';
import { Ellipsis, Gauge, Tags, Wallet } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../components';
import { useRootNavigation } from '../../../routes';

interface ManageMenuProps {
  month: YearMonth;
}

export function ManageMenu({ month }: ManageMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const sheet = useDisclosure();
  const options = [
    { value: 'Wallets', label: t('finance.wallets.title'), icon: Wallet },
    { value: 'Categories', label: t('finance.categories.title'), icon: Tags },
    { value: 'Budgets', label: t('finance.budgets.title'), icon: Gauge },
  ] as const;
  return (
    <>
      <IconButton icon={Ellipsis} label={t('finance.dashboard.manage')} onPress={sheet.open} />
      <OptionSheet
        {...sheet.overlayProps}
        title={t('finance.dashboard.manage')}
        options={options}
        onSelect={route =>
          route === 'Budgets' ? navigation.navigate(route, { month }) : navigation.navigate(route)
        }
      />
    </>
  );
}
