import { isTransferCategory } from '@homnay/core';
import { ListRow, type Tone } from '@homnay/design';
import type { ReactElement } from 'react';

import { useFormatters } from '../../../i18n';
import { useProfile } from '../../../profile';
import { useRootNavigation } from '../../../routes';
import { formatTotal } from '../../formatTotal';
import type { TransactionListItem } from '../../transactionList';
import type { FinanceLabels } from '../useFinanceLabels';

interface TransactionRowProps {
  transaction: TransactionListItem;
  labels: FinanceLabels;
}

function getAmountTone({ type, categoryId }: TransactionListItem): Tone {
  if (isTransferCategory(categoryId)) return 'muted';
  return type === 'income' ? 'success' : 'text';
}

export function TransactionRow({ transaction, labels }: TransactionRowProps): ReactElement {
  const formatters = useFormatters();
  const { baseCurrency } = useProfile();
  const navigation = useRootNavigation();
  const { id, type, amountMinor, currency, categoryId, total, matchedLine } = transaction;
  const isConverted = currency !== baseCurrency && !total.hasMissingRate;
  const [title = '', ...details] = [
    transaction.merchant ?? transaction.note,
    labels.getCategoryName(categoryId),
    labels.getWalletName(transaction.walletId),
    isConverted ? formatTotal(formatters, total, baseCurrency) : '',
  ].filter(Boolean);
  return (
    <ListRow
      icon={labels.getCategoryIcon(categoryId)}
      title={title}
      subtitle={details.join(' · ') + (matchedLine ? `\n“${matchedLine}”` : '')}
      value={(type === 'income' ? '+' : '−') + formatters.formatMoney(amountMinor, currency)}
      valueTone={getAmountTone(transaction)}
      onPress={() => navigation.navigate('TransactionEditor', { transactionId: id })}
    />
  );
}
