import { noteSchema, TRANSACTION_TYPES } from '@homnay/contracts';
import { ConfirmDialog, OptionSheet } from '@homnay/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySheet, WalletSheet } from '../../../finance/ui';
import { CurrencySheet } from '../../../forms';
import { useRootNavigation } from '../../../routes';
import type { TransactionDraftView } from '../../readDraft';
import type { EditorProps } from './editorProps';
import { TotalSheet } from './TotalSheet';
import { TextForm } from './ValueForms';
import { NameSheet, ValueSheet } from './ValueSheets';

function FirstWalletDialog(overlayProps: EditorProps<unknown>['overlayProps']): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ConfirmDialog
      {...overlayProps}
      message={t('finance.transactions.newWalletHint', { name: t('finance.wallets.cash') })}
      confirmLabel={t('finance.wallets.add')}
      onConfirm={() => navigation.navigate('WalletEditor')}
    />
  );
}

export function TransactionFieldEditor(props: EditorProps<TransactionDraftView>): ReactNode {
  const { t } = useTranslation();
  const { draft, name, overlayProps, onEdit } = props;
  const type = draft.transactionType.value;
  switch (name) {
    case 'total':
      return <TotalSheet {...props} />;
    case 'merchant':
      return <NameSheet {...props} name={name} value={draft.merchant.value} />;
    case 'note':
      return (
        <ValueSheet {...props}>
          <TextForm
            label={overlayProps.title}
            schema={noteSchema}
            value={draft.note}
            onSubmit={note => onEdit({ note })}
          />
        </ValueSheet>
      );
    case 'category':
      return (
        <CategorySheet
          {...overlayProps}
          type={type}
          value={draft.categoryId}
          onSelect={categoryId => onEdit({ categoryId })}
        />
      );
    case 'wallet':
      if (!draft.wallet) return <FirstWalletDialog {...overlayProps} />;
      return (
        <WalletSheet
          {...overlayProps}
          value={draft.wallet.id}
          onSelect={walletId => onEdit({ walletId })}
        />
      );
    case 'currency':
      return (
        <CurrencySheet
          {...overlayProps}
          value={draft.currency.value}
          onSelect={currency => onEdit({ currency })}
        />
      );
    default:
      return (
        <OptionSheet
          {...overlayProps}
          options={TRANSACTION_TYPES.map(value => ({ value, label: t(`finance.types.${value}`) }))}
          value={type}
          onSelect={transactionType => onEdit({ transactionType })}
        />
      );
  }
}
