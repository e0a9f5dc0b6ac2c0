import type { CurrencyCode } from '@homnay/contracts';
import { isWholeUnitCurrency, parseAmountInput } from '@homnay/core';
import { TextField, type TextFieldProps } from '@homnay/design';
import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { FieldBinding } from '../../../forms';
import { useFormatters } from '../../../i18n';

/** Opens on the digits, and also has the letters of `30k` and the minus that a decimal pad lacks. */
const FULL_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

interface AmountFieldProps
  extends FieldBinding<string>, Omit<TextFieldProps, keyof FieldBinding<string>> {
  currency: CurrencyCode;
  /** Set for a balance, which can be zero or negative. */
  signed?: boolean;
}

/** A text field that says how its text was read. */
export function AmountField({
  currency,
  signed = false,
  onChange,
  hint,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const input = parseAmountInput(fieldProps.value, currency);
  const isAccepted = input.isValid && (signed || input.value > 0);
  return (
    <TextField
      keyboardType={signed || isWholeUnitCurrency(currency) ? FULL_KEYBOARD : 'decimal-pad'}
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="0"
      {...fieldProps}
      hint={
        isAccepted
          ? t('finance.amount.readAs', { amount: formatMoney(input.value, currency) })
          : hint
      }
      onChangeText={onChange}
    />
  );
}

interface FormAmountFieldProps<Input extends FieldValues, Output> extends Omit<
  AmountFieldProps,
  keyof FieldBinding<string>
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** Hands the form its ref, so that a refused amount is focused and scrolled into view. */
export function FormAmountField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormAmountFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <AmountField {...fieldProps} {...{ ref, value, onChange }} error={error?.message} />
      )}
    />
  );
}
