import type { CurrencyCode } from '@homnay/contracts';
import { convertToBase, type RateQuote } from '@homnay/core';
import { ListRow, PickerField } from '@homnay/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../components';
import { useFormatters } from '../../../i18n';
import { useProfile } from '../../../profile';
import { RateSheet } from './RateSheet';

const DISPLAYED_RATE_DECIMALS = 10;

interface RateFieldProps {
  /** Null while the amount is empty or invalid. */
  amountMinor: number | null;
  currency: CurrencyCode;
  /** A result of `useQuoteRate`. Null asks the user for a rate. */
  value: RateQuote | null;
  onChange: (quote: RateQuote) => void;
  error?: string;
  /** Renders one row, for a card. */
  compact?: boolean;
}

/** Shows a conversion and opens its editor. Renders nothing for an amount that needs none. */
export function RateField({
  amountMinor,
  currency,
  value,
  onChange,
  error,
  compact,
}: RateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const profile = useProfile();
  const sheet = useDisclosure();
  const { baseCurrency } = value ?? profile;
  if (currency === baseCurrency) return null;

  function formatRate({ rateToBase }: RateQuote): string {
    const rate = formatNumber(Number(rateToBase), DISPLAYED_RATE_DECIMALS);
    return `1\u00a0${currency} = ${rate}\u00a0${baseCurrency}`;
  }

  function formatConversion(): string | undefined {
    if (!value || amountMinor === null) return undefined;
    const amount = formatMoney(convertToBase(amountMinor, value), baseCurrency);
    return t('finance.rate.countsAs', { amount });
  }

  const label = t(value?.isRateEstimated ? 'finance.rate.estimatedTitle' : 'finance.rate.title');
  const placeholder = t('finance.rate.placeholder');
  return (
    <>
      {compact ? (
        <ListRow
          title={formatConversion() ?? placeholder}
          subtitle={value ? `${label} · ${formatRate(value)}` : label}
          chevron
          onPress={sheet.open}
        />
      ) : (
        <PickerField
          label={label}
          value={value && formatRate(value)}
          placeholder={placeholder}
          hint={formatConversion()}
          error={error}
          onPress={sheet.open}
        />
      )}
      <RateSheet
        {...sheet.overlayProps}
        conversion={{ amountMinor, currency, baseCurrency, quote: value }}
        onSubmit={onChange}
      />
    </>
  );
}
