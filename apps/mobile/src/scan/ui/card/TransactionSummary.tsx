import { Chip, Column, FittedText, StatusLine, Touchable } from '@homnay/design';
import { Calendar, Split, StickyNote, Wallet } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFinanceLabels } from '../../../finance/ui';
import { useFormatDay, useFormatters } from '../../../i18n';
import { useRootNavigation } from '../../../routes';
import { useToday } from '../../../state';
import { listDateNotices } from '../../draft';
import type { TransactionDraftView } from '../../readDraft';
import { ChipRow, type OpenEditor } from '../editors';
import { BreakdownStatus } from './BreakdownStatus';
import { DraftRateField } from './DraftRateField';
import { FieldChip } from './FieldChip';
import { SplitSummary } from './SplitSummary';

interface TransactionSummaryProps {
  draft: TransactionDraftView;
  openEditor: OpenEditor;
}

function TotalButton({ draft, openEditor }: TransactionSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (draft.total.value === null) return null;
  const type = draft.transactionType.value;
  const amount = formatMoney(draft.total.value, draft.currency.value);
  return (
    <Touchable
      aria-label={`${t(`finance.types.${type}`)}, ${amount}`}
      onPress={() => openEditor('total')}
    >
      {type === 'income' ? (
        <FittedText tone="success">{`+${amount}`}</FittedText>
      ) : (
        <FittedText>{amount}</FittedText>
      )}
    </Touchable>
  );
}

export function TransactionSummary({ draft, openEditor }: TransactionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { getCategoryIcon, getCategoryName } = useFinanceLabels();
  const formatDay = useFormatDay();
  const hasDatePrompt = listDateNotices(draft, useToday()).length > 0;
  const { categoryId, isSplit, note, scan, wallet } = draft;
  return (
    <Column gap="xs">
      <TotalButton draft={draft} openEditor={openEditor} />
      <BreakdownStatus draft={draft} />
      {note !== '' && <StatusLine icon={StickyNote} message={note} />}
      {isSplit && <SplitSummary draft={draft} />}
      <DraftRateField draft={draft} />
      <ChipRow>
        {isSplit ? (
          <Chip
            icon={Split}
            label={t('scan.split.edit')}
            onPress={() => navigation.navigate('ScanSplit', { scanId: scan.id })}
          />
        ) : (
          <FieldChip
            name="category"
            icon={getCategoryIcon(categoryId)}
            text={getCategoryName(categoryId)}
            openEditor={openEditor}
          />
        )}
        <FieldChip
          name="wallet"
          icon={Wallet}
          text={wallet?.name ?? t('finance.wallets.cash')}
          openEditor={openEditor}
        />
        {!hasDatePrompt && (
          <FieldChip
            name="date"
            icon={Calendar}
            text={formatDay(draft.date.value)}
            openEditor={openEditor}
          />
        )}
      </ChipRow>
    </Column>
  );
}
