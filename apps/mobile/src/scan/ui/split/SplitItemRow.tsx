import { Checkbox, Column, Row, Text } from '@homnay/design';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DraftItem } from '../../../database';
import { useFinanceLabels } from '../../../finance/ui';
import { useFormatters } from '../../../i18n';
import type { TransactionDraftView } from '../../readDraft';
import { useFormatItemName } from '../useFormatItemName';

interface SplitItemRowProps {
  draft: TransactionDraftView;
  item: DraftItem;
  itemIndex: number;
  isSelected: boolean;
  onSelect: (itemIndex: number, isSelected: boolean) => void;
}

/** Memoized, since a receipt can have hundreds of items and a tap changes one. */
export const SplitItemRow = memo(function SplitItemRow({
  draft,
  item,
  itemIndex,
  isSelected,
  onSelect,
}: SplitItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { getCategoryName } = useFinanceLabels();
  const formatItemName = useFormatItemName();
  return (
    <Row gap="sm">
      <Column flex={1}>
        <Checkbox
          label={formatItemName(item)}
          description={
            item.isExcluded
              ? t('scan.split.exclude')
              : getCategoryName(item.categoryId ?? draft.categoryId)
          }
          value={isSelected}
          onChange={isChecked => onSelect(itemIndex, isChecked)}
        />
      </Column>
      <Text
        variant="label"
        tone={item.isExcluded ? 'muted' : 'text'}
        tabular
        style={item.isExcluded && styles.excluded}
      >
        {formatMoney(item.amountMinor, draft.currency.value)}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  excluded: { textDecorationLine: 'line-through' },
});
