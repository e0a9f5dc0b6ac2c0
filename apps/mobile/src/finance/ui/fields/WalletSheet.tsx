import { OptionSheet, type Option } from '@homnay/design';
import { Wallet } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWallets } from '../../wallets';
import type { OverlayProps } from '../overlayProps';

interface WalletSheetProps extends OverlayProps {
  value: string | null;
  onSelect: (walletId: string) => void;
}

/** An archived wallet is an option only while it is selected. */
export function useWalletOptions(selectedId: string | null): Option<string>[] {
  const { data: wallets = [] } = useWallets();
  return wallets
    .filter(wallet => !wallet.archived || wallet.id === selectedId)
    .map(({ id, name, currency }) => ({
      value: id,
      label: name,
      description: currency,
      icon: Wallet,
    }));
}

export function WalletSheet(props: WalletSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = useWalletOptions(props.value);
  return <OptionSheet {...props} title={t('finance.fields.wallet')} options={options} />;
}
