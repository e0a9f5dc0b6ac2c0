import type { Wallet } from '@homnay/contracts';
import { formatAmountInput } from '@homnay/core';
import { SwitchRow } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildUpsert } from '../../../database';
import {
  CurrencyField,
  EditorScreen,
  FormTextField,
  useField,
  useValidatedForm,
} from '../../../forms';
import { useProfile } from '../../../profile';
import { useSession } from '../../../state';
import { createWalletFormSchema } from '../../managementForms';
import { buildEmptyWallet } from '../../resolveWallet';
import { FormAmountField, useWalletOptions } from '../fields';
import { useWriteMutation } from '../useWriteMutation';
import { RemoveButton } from './RemoveButton';

interface WalletEditorProps {
  title: string;
  /** Absent for a new wallet. */
  walletId?: string;
  wallets: Wallet[];
}

export function WalletEditor({ title, walletId, wallets }: WalletEditorProps): ReactElement {
  const { t } = useTranslation();
  const { generateId, store } = useSession();
  const { baseCurrency } = useProfile();
  const [{ id, openingBalanceMinor: amountMinor, ...wallet }] = useState(
    () =>
      wallets.find(item => item.id === walletId) ?? buildEmptyWallet(generateId(), '', baseCurrency)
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
  const { mutate, status } = useWriteMutation();
  const isStored = walletId !== undefined;

  return (
    <EditorScreen
      {...{ title, form, status }}
      onSubmit={values =>
        mutate(() => store.writeRecords([buildUpsert('wallet', { ...values, id })]))
      }
      actions={
        isStored && (
          <RemoveButton
            record={{ entity: 'wallet', id }}
            name={wallet.name}
            options={options}
            onRemove={mutate}
          />
        )
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('finance.fields.name')}
        autoFocus={!isStored}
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
      {isStored && (
        <SwitchRow
          {...archived}
          label={t('finance.archived')}
          description={t('finance.removal.archiveHint')}
        />
      )}
    </EditorScreen>
  );
}
