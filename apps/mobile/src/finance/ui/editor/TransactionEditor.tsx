import type { Transaction, Wallet } from '@homnay/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildDelete } from '../../../database';
import { DeleteButton, EditorScreen, useValidatedForm } from '../../../forms';
import { useProfile } from '../../../profile';
import { useSession, useToday } from '../../../state';
import { useQuoteRate } from '../../rateHooks';
import { saveTransaction } from '../../saveTransaction';
import {
  buildEmptyValues,
  buildStoredValues,
  createTransactionFormSchema,
} from '../../transactionForm';
import { useWriteMutation } from '../useWriteMutation';
import { ReceiptDetails } from './ReceiptDetails';
import { TransactionFields } from './TransactionFields';

interface TransactionEditorProps {
  title: string;
  /** Null for a new transaction. */
  stored: Transaction | null;
  defaultWallet: Wallet | null;
}

export function TransactionEditor({
  title,
  stored,
  defaultWallet,
}: TransactionEditorProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { baseCurrency } = useProfile();
  const today = useToday();
  const form = useValidatedForm(
    createTransactionFormSchema(t, useQuoteRate()),
    stored ? buildStoredValues(stored) : buildEmptyValues(today, baseCurrency, defaultWallet)
  );
  const { mutate, status } = useWriteMutation();

  return (
    <EditorScreen
      {...{ title, form, status }}
      onSubmit={edit => mutate(() => saveTransaction({ ...session, t }, stored, edit))}
      actions={
        stored && (
          <DeleteButton
            title={t('finance.transactions.deleteTitle')}
            message={t('finance.transactions.deleteMessage')}
            onConfirm={() =>
              mutate(() => session.store.writeRecords([buildDelete('transaction', stored.id)]))
            }
          />
        )
      }
    >
      <TransactionFields form={form} />
      {stored && <ReceiptDetails transaction={stored} />}
    </EditorScreen>
  );
}
