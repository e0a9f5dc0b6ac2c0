import { Button, Card, Checkbox, Column, ListGroup, Row, Text } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StackScreen, useDisclosure } from '../../../components';
import type { DraftItem } from '../../../database';
import { CategorySheet, useFinanceLabels } from '../../../finance/ui';
import { useFormatters } from '../../../i18n';
import type { TransactionDraftView } from '../../readDraft';
import { BreakdownStatus, ConfirmBar, SplitSummary } from '../card';
import { useFormatItemName } from '../useFormatItemName';
import { useScanCommands } from '../useScanCommands';

export function SplitEditor({ draft }: { draft: TransactionDraftView }): ReactElement {
  const { t } = useTranslation();
  const { applyEdits } = useScanCommands(draft.scan);
  const categorySheet = useDisclosure();
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);

  function selectItem(itemIndex: number, isSelected: boolean): void {
    setSelectedIndexes(indexes =>
      isSelected ? [...indexes, itemIndex] : indexes.filter(index => index !== itemIndex)
    );
  }

  function assignSelection(assignment: Pick<DraftItem, 'categoryId' | 'isExcluded'>): void {
    const items = draft.items.map((item, itemIndex) =>
      selectedIndexes.includes(itemIndex) ? { ...item, ...assignment } : item
    );
    applyEdits({ itemList: { currency: draft.currency.value, items } });
    setSelectedIndexes([]);
  }

  const selectionButtons = (
    <Row gap="sm" align="stretch">
      <Button
        variant="secondary"
        label={t('scan.split.exclude')}
        flex={1}
        onPress={() => assignSelection({ categoryId: null, isExcluded: true })}
      />
      <Button label={t('scan.split.assign')} flex={1} onPress={categorySheet.open} />
    </Row>
  );

  return (
    <StackScreen
      title={t('scan.split.title')}
      footer={
        <>
          {draft.parts.length > 0 && (
            <Card>
              <SplitSummary draft={draft} />
            </Card>
          )}
          {selectedIndexes.length > 0 ? selectionButtons : <ConfirmBar draft={draft} />}
        </>
      }
    >
      <Text tone="muted">{t('scan.split.hint')}</Text>
      <BreakdownStatus draft={draft} />
      <ListGroup>
        {draft.items.map((item, itemIndex) => (
          <SplitItemRow
            key={itemIndex}
            draft={draft}
            item={item}
            isSelected={selectedIndexes.includes(itemIndex)}
            onChange={isSelected => selectItem(itemIndex, isSelected)}
          />
        ))}
      </ListGroup>
      <CategorySheet
        {...categorySheet.overlayProps}
        type={draft.transactionType.value}
        value={null}
        onSelect={categoryId => assignSelection({ categoryId, isExcluded: false })}
      />
    </StackScreen>
  );
}

interface SplitItemRowProps {
  draft: TransactionDraftView;
  item: DraftItem;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function SplitItemRow({ draft, item, isSelected, onChange }: SplitItemRowProps): ReactElement {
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
          onChange={onChange}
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
}

const styles = StyleSheet.create({
  excluded: { textDecorationLine: 'line-through' },
});
