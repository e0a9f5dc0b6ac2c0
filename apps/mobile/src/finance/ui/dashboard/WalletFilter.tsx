import { Chip, OptionSheet } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '../../../components';
import type { FieldBinding } from '../../../forms';
import { useWallets } from '../../wallets';

/** A null value selects all wallets. */
export function WalletFilter({ value, onChange }: FieldBinding<string | null>): ReactElement {
  const { t } = useTranslation();
  const { data: wallets = [] } = useWallets();
  const sheet = useDisclosure();
  const title = t('finance.fields.wallet');
  const allOption = { value: null, label: t('finance.dashboard.allWallets') };
  const options = wallets.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    description: archived ? t('finance.archived') : undefined,
  }));
  const { label } = options.find(option => option.value === value) ?? allOption;
  return (
    <View style={styles.filter}>
      <Chip label={label} aria-label={`${title}, ${label}`} dropdown onPress={sheet.open} />
      <OptionSheet
        {...sheet.overlayProps}
        title={title}
        options={[allOption, ...options]}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves the rest of the row to the month.
  filter: { maxWidth: '40%' },
});
