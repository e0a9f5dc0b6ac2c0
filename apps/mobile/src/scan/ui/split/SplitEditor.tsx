import { Button, Card, Checkbox, ListGroup, Row, Text } from '@homnay/design';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen, useDisclosure } from '../../../components';
import type { DraftItem } from '../../../database';
import { CategorySheet } from '../../../finance/ui';
import type { TransactionDraftView } from '../../readDraft';
import { BreakdownStatus, ConfirmBar, SplitSummary } from '../card';
import { TapGuard } from '../TapGuard';
import { useScanCommands } from '../useScanCommands';
import { SplitItemRow } from './SplitItemRow';

export function SplitEditor({ draft }: { draft: TransactionDraftView }): ReactElement {
  const { t } = useTranslation();
  const { applyEdits } = useScanCommands(draft.scan);
  const categorySheet = useDisclosure();
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);

  const selectItem = useCallback((itemIndex: number, isSelected: boolean): void => {
    setSelectedIndexes(indexes =>
      isSelected ? [...indexes, itemIndex] : indexes.filter(index => index !== itemIndex)
    );
  }, []);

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
          {selectedIndexes.length > 0 ? (
            selectionButtons
          ) : (
            <TapGuard>
              <ConfirmBar draft={draft} />
            </TapGuard>
          )}
        </>
      }
    >
      <Text tone="muted">{t('scan.split.hint')}</Text>
      <BreakdownStatus draft={draft} />
      <ListGroup>
        <Checkbox
          label={t('scan.split.selectAll')}
          value={selectedIndexes.length === draft.items.length}
          onChange={isChecked => setSelectedIndexes(isChecked ? [...draft.items.keys()] : [])}
        />
        {draft.items.map((item, itemIndex) => (
          <SplitItemRow
            key={itemIndex}
            draft={draft}
            item={item}
            itemIndex={itemIndex}
            isSelected={selectedIndexes.includes(itemIndex)}
            onSelect={selectItem}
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
