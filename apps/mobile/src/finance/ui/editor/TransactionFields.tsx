import type { CurrencyCode, TransactionType } from '@homnay/contracts';
import { Row, StatusLine } from '@homnay/design';
import { Wallet } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencyField, DateTimeField, FormTextField, SelectField, useField } from '../../../forms';
import { PhotoField } from '../../../media/ui';
import { parseAmountField } from '../../amountInput';
import { useQuoteRate } from '../../rateHooks';
import type { TransactionEdit, TransactionFormValues } from '../../transactionForm';
import { useWallets } from '../../wallets';
import {
  FormAmountField,
  RateField,
  TypeField,
  useCategoryOptions,
  useWalletOptions,
} from '../fields';

interface FieldsProps {
  form: UseFormReturn<TransactionFormValues, unknown, TransactionEdit>;
}

export function TransactionFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const type = useField(control, 'type');
  const category = useField(control, 'categoryId');
  const date = useField(control, 'date');
  const photo = useField(control, 'receiptUrl');
  const categoryOptions = useCategoryOptions(type.value, category.value);

  function changeType(value: TransactionType): void {
    if (value !== type.value) form.setValue('categoryId', null);
    type.onChange(value);
  }

  return (
    <>
      <TypeField value={type.value} onChange={changeType} />
      <MoneyFields form={form} />
      <SelectField
        {...category}
        label={t('finance.fields.category')}
        placeholder={t(
          category.value ? 'finance.unassigned' : 'finance.transactions.chooseCategory'
        )}
        options={categoryOptions}
      />
      <WalletField form={form} />
      <DateTimeField {...date} mode="date" label={t('finance.fields.date')} />
      <FormTextField
        control={control}
        name="merchant"
        label={t(`finance.fields.${type.value === 'income' ? 'payer' : 'merchant'}`)}
      />
      <FormTextField control={control} name="note" label={t('finance.fields.note')} multiline />
      <PhotoField {...photo} />
    </>
  );
}

function MoneyFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const quoteRate = useQuoteRate();
  const [amountText, date] = useWatch({ control, name: ['amount', 'date'] });
  const { value: currency, onChange: setCurrency } = useField(control, 'currency');
  const rate = useField(control, 'rate');
  const amount = parseAmountField(t, amountText, currency);

  function changeCurrency(value: CurrencyCode): void {
    form.clearErrors(['amount', 'rate']);
    setCurrency(value);
  }

  return (
    <>
      <Row gap="sm" align="flex-start">
        <FormAmountField
          control={control}
          name="amount"
          label={t('finance.fields.amount')}
          currency={currency}
          autoFocus={amountText === ''}
          flex={2}
        />
        <CurrencyField
          label={t('finance.fields.currency')}
          value={currency}
          onChange={changeCurrency}
          flex={1}
        />
      </Row>
      <RateField
        {...rate}
        value={quoteRate({ currency, date, rate: rate.value })}
        amountMinor={amount.isValid ? amount.value : null}
        currency={currency}
      />
    </>
  );
}

function WalletField({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: wallets } = useWallets();
  const { value, onChange } = useField(form.control, 'walletId');
  const options = useWalletOptions(value);
  const label = t('finance.fields.wallet');

  function changeWallet(walletId: string | null): void {
    const currency = wallets?.find(wallet => wallet.id === walletId)?.currency;
    // Once an amount is typed, another currency would change what it means.
    if (currency && form.getValues('amount') === '') form.setValue('currency', currency);
    onChange(walletId);
  }

  if (value === null) {
    const hint = t('finance.transactions.newWalletHint', { name: t('finance.wallets.cash') });
    return <StatusLine icon={Wallet} message={hint} />;
  }
  return (
    <SelectField
      {...{ label, value, options }}
      placeholder={t('finance.unassigned')}
      onChange={changeWallet}
    />
  );
}
