import type { ActionResult, EntityRecord } from '@homnay/contracts';
import { countCoveredDays, getDatePart, getTimePart, getYearMonth, sumAmounts } from '@homnay/core';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventFormatters } from '../../calendar';
import { useDisclosure } from '../../components';
import { useFinanceLabels } from '../../finance/ui';
import { DrinkSheet } from '../../hydration/ui';
import { useFormatDay, useFormatters } from '../../i18n';
import { useRootNavigation } from '../../routes';
import { useToday } from '../../state';
import { ActionRow } from './ActionRow';

type ActionEntity = ActionResult['entity'];

export interface RecordRowProps<E extends ActionEntity> {
  record: EntityRecord<E>;
  /** `record`, and the other parts of a split receipt. */
  parts: EntityRecord<E>[];
  onUndo?: () => void;
}

function TransactionRow({ record, parts, onUndo }: RecordRowProps<'transaction'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatDay = useFormatDay();
  const today = useToday();
  const { getCategoryName, getWalletName } = useFinanceLabels();
  const navigation = useRootNavigation();
  const totalMinor = sumAmounts(parts.filter(part => part.currency === record.currency));
  return (
    <ActionRow
      title={t(`actions.${record.type}`, { amount: formatMoney(totalMinor, record.currency) })}
      details={[
        record.merchant,
        parts.map(part => getCategoryName(part.categoryId)).join(', '),
        t('actions.wallet', { name: getWalletName(record.walletId) }),
        record.date === today ? null : formatDay(record.date),
      ]}
      onOpen={() =>
        navigation.navigate('Tabs', {
          screen: 'Money',
          params: { month: getYearMonth(record.date) },
        })
      }
      onEdit={() => navigation.navigate('TransactionEditor', { transactionId: record.id })}
      onUndo={onUndo}
    />
  );
}

function DrinkRow({ record, onUndo }: RecordRowProps<'drinkLog'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const navigation = useRootNavigation();
  const editor = useDisclosure();
  const { drinkType, loggedAt, volumeMl } = record;
  return (
    <>
      <ActionRow
        title={t('actions.drink', { name: t(`hydration.drinks.${drinkType}`), volumeMl })}
        details={[formatDay(getDatePart(loggedAt)), formatTime(getTimePart(loggedAt))]}
        onOpen={() => navigation.navigate('Tabs', { screen: 'Water' })}
        onEdit={editor.open}
        onUndo={onUndo}
      />
      <DrinkSheet {...editor.overlayProps} drink={record} />
    </>
  );
}

function EventRow({ record, onUndo }: RecordRowProps<'event'>): ReactElement {
  const { formatEventSchedule } = useEventFormatters();
  const formatDay = useFormatDay();
  const navigation = useRootNavigation();
  const date = getDatePart(record.start);
  // The schedule of a longer event states its own dates.
  const day = countCoveredDays(record) > 1 ? null : formatDay(date);
  return (
    <ActionRow
      title={record.title}
      details={[day, formatEventSchedule(record, date)]}
      onOpen={() =>
        navigation.navigate('Tabs', {
          screen: 'Calendar',
          params: { date },
        })
      }
      onEdit={() => navigation.navigate('EventEditor', { eventId: record.id })}
      onUndo={onUndo}
    />
  );
}

function MemoryRow({ record, onUndo }: RecordRowProps<'memory'>): ReactElement {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const navigation = useRootNavigation();
  return (
    <ActionRow
      title={record.title}
      details={[t('actions.memory'), formatDay(record.date)]}
      onOpen={() => navigation.navigate('LoveCounter')}
      onEdit={() => navigation.navigate('MemoryEditor', { memoryId: record.id })}
      onUndo={onUndo}
    />
  );
}

export const RECORD_ROWS: { [E in ActionEntity]: ComponentType<RecordRowProps<E>> } = {
  transaction: TransactionRow,
  drinkLog: DrinkRow,
  event: EventRow,
  memory: MemoryRow,
};
