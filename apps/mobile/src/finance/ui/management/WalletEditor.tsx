import type { Wallet } from '@homnay/contracts';
import { formatAmountInput } from '@homnay/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildUpsert } from '../../../database';
import { CurrencyField, FormTextField, useField, useValidatedForm } from '../../../forms';
import { useProfile } from '../../../profile';
import { useSession } from '../../../state';
import { createWalletFormSchema } from '../../managementForms';
import { buildEmptyWallet } from '../../resolveWallet';
import { useWallets } from '../../wallets';
import { FormAmountField, useWalletOptions } from '../fields';
import { ArchiveField } from './ArchiveField';
import { ParentEditorScreen } from './ParentEditorScreen';

interface WalletEditorProps {
  title: string;
  /** Null for a new wallet. */
  stored: Wallet | null;
}

export function WalletEditor({ title, stored }: WalletEditorProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useSession();
  const { baseCurrency } = useProfile();
  const { data: wallets = [] } = useWallets();
  const [{ id, openingBalanceMinor: amountMinor, ...wallet }] = useState(
    () => stored ?? buildEmptyWallet(generateId(), '', baseCurrency)
  );
  const form = useValidatedForm(
    createWalletFormSchema(t, { names: wallets.map(item => item.name), currentName: wallet.name }),
    {
      ...wallet,
      openingBalance: amountMinor === 0 ? '' : formatAmountInput({ ...wallet, amountMinor }),
    }
  );
  const currency = useField(form.control, 'currency');
  const archived = useField(form.control, 'archived');
  const options = useWalletOptions(null);

  return (
    <ParentEditorScreen
      {...{ title, form }}
      buildWrite={values => buildUpsert('wallet', { ...values, id })}
      removal={stored && { record: { entity: 'wallet', id }, name: stored.name, options }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('finance.fields.name')}
        autoFocus={!stored}
      />
      <CurrencyField {...currency} label={t('finance.fields.currency')} />
      <FormAmountField
        control={form.control}
        name="openingBalance"
        label={t('finance.wallets.openingBalance')}
        hint={t('finance.wallets.openingBalanceHint')}
        currency={currency.value}
        signed
      />
      {stored && <ArchiveField {...archived} />}
    </ParentEditorScreen>
  );
}
