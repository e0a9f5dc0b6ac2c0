import type { CurrencyCode } from '@homnay/contracts';
import { CURRENCY_CODES } from '@homnay/core';
import { OptionSheet } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n';

const COMMON_CURRENCIES = ['VND', 'USD', 'EUR'];

interface CurrencySheetProps {
  visible: boolean;
  title: string;
  closeLabel: string;
  value: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
  onClose: () => void;
}

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatCurrencyName } = useFormatters();
  // Each name needs its own Intl format, so a closed sheet lists none.
  const currencies = props.visible ? [props.value, ...COMMON_CURRENCIES, ...CURRENCY_CODES] : [];
  return (
    <OptionSheet
      {...props}
      search={{ label: t('common.search'), emptyMessage: t('common.noResults') }}
      options={[...new Set(currencies)].map(currency => ({
        value: currency,
        label: currency,
        description: formatCurrencyName(currency),
      }))}
    />
  );
}
