import type { CurrencyCode } from '@homnay/contracts';
import { formatAmountInput, type Money } from '@homnay/core';
import { Button } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseAmountField } from '../../../finance';
import { AmountField } from '../../../finance/ui';
import { FormTextField, useField, useValidatedForm } from '../../../forms';
import { createAmountSchema } from './amountSchema';

interface AmountFormProps {
  amountMinor: number | null;
  currency: CurrencyCode;
  onSubmit: (amount: Money) => void;
}

export function AmountForm({ amountMinor, currency, onSubmit }: AmountFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(
    z.object({ amount: createAmountSchema(text => parseAmountField(t, text, currency)) }),
    { amount: amountMinor === null ? '' : formatAmountInput({ amountMinor, currency }) }
  );
  const submitForm = (): void =>
    void handleSubmit(({ amount }) => onSubmit({ amountMinor: amount, currency }))();
  return (
    <>
      <AmountField
        {...useField(control, 'amount')}
        label={t('finance.fields.amount')}
        currency={currency}
        suffix={currency}
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.done')} onPress={submitForm} />
    </>
  );
}

interface TextFormProps {
  label: string;
  schema: z.ZodString;
  value: string | null;
  onSubmit: (text: string) => void;
}

export function TextForm({ label, schema, value, onSubmit }: TextFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(z.object({ text: schema }), {
    text: value ?? '',
  });
  const submitForm = (): void => void handleSubmit(({ text }) => onSubmit(text))();
  return (
    <>
      <FormTextField control={control} name="text" label={label} onSubmitEditing={submitForm} />
      <Button label={t('common.done')} onPress={submitForm} />
    </>
  );
}
