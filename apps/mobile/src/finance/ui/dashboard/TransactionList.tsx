import { radii, spacing, Text, useTheme } from '@homnay/design';
import type { ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItemInfo,
} from 'react-native';

import { useFormatDay } from '../../../i18n';
import type { TransactionListItem } from '../../transactionList';
import { useFinanceLabels } from '../useFinanceLabels';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps extends Pick<
  FlatListProps<TransactionListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  /** Newest first. */
  transactions: TransactionListItem[];
}

/** Each row draws its part of the day's card, so that a day with many rows is virtualized too. */
export function TransactionList({
  transactions,
  ...listProps
}: TransactionListProps): ReactElement {
  const { colors } = useTheme();
  const formatDay = useFormatDay();
  const labels = useFinanceLabels();
  const cardColors = { backgroundColor: colors.surface, borderColor: colors.border };

  function renderRow({ item, index }: ListRenderItemInfo<TransactionListItem>): ReactElement {
    const startsDay = transactions[index - 1]?.date !== item.date;
    const endsDay = transactions[index + 1]?.date !== item.date;
    return (
      <>
        {startsDay && (
          <Text variant="caption" tone="muted" headingLevel={2} style={styles.day}>
            {formatDay(item.date)}
          </Text>
        )}
        <View
          style={[styles.row, cardColors, startsDay && styles.firstRow, endsDay && styles.lastRow]}
        >
          <TransactionRow transaction={item} labels={labels} />
        </View>
      </>
    );
  }

  return (
    <FlatList
      {...listProps}
      data={transactions}
      renderItem={renderRow}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin moves the scroll bar from the cards to the edge of the screen.
  list: { flex: 1, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  day: { paddingBottom: spacing.sm, paddingTop: spacing.md },
  row: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    paddingTop: spacing.sm,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
    paddingBottom: spacing.sm,
  },
});
