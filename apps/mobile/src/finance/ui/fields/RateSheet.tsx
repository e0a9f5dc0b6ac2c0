import { convertToBase, formatAmountInput, type RateQuote } from '@homnay/core';
import { Button, SegmentedControl, Sheet } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, useField, useValidatedForm } from '../../../forms';
import { createRateSchema, RATE_MODES, type Conversion } from '../../rateForm';
import type { OverlayProps } from '../overlayProps';
import { FormAmountField } from './AmountField';

interface RateFormProps {
  conversion: Conversion;
  onSubmit: (quote: RateQuote) => void;
}

export function RateSheet({
  conversion,
  onSubmit,
  ...overlayProps
}: RateFormProps & OverlayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...overlayProps} title={t('finance.rate.title')}>
      <RateForm
        conversion={conversion}
        onSubmit={quote => {
          overlayProps.onClose();
          onSubmit(quote);
        }}
      />
    </Sheet>
  );
}

function formatCharge({ amountMinor, baseCurrency, quote }: Conversion): string {
  if (!quote || amountMinor === null) return '';
  return formatAmountInput({
    amountMinor: convertToBase(amountMinor, quote),
    currency: baseCurrency,
  });
}

function RateForm({ conversion, onSubmit }: RateFormProps): ReactElement {
  const { t } = useTranslation();
  const { currency, baseCurrency, quote } = conversion;
  const { control, handleSubmit } = useValidatedForm(createRateSchema(t, conversion), {
    mode: 'rate',
    rate: quote?.rateToBase ?? '',
    charged: formatCharge(conversion),
  });
  const mode = useField(control, 'mode');
  const submitForm = handleSubmit(typedQuote => onSubmit(typedQuote));
  return (
    <>
      <SegmentedControl
        {...mode}
        label={t('finance.rate.title')}
        options={RATE_MODES.map(value => ({ value, label: t(`finance.rate.modes.${value}`) }))}
      />
      {mode.value === 'rate' ? (
        <FormTextField
          control={control}
          name="rate"
          label={t('finance.rate.perUnit', { currency })}
          suffix={baseCurrency}
          inputMode="decimal"
          selectTextOnFocus
        />
      ) : (
        <FormAmountField
          control={control}
          name="charged"
          label={t('finance.rate.charged')}
          currency={baseCurrency}
          selectTextOnFocus
        />
      )}
      <Button label={t('finance.rate.apply')} onPress={() => void submitForm()} />
    </>
  );
}
