import { LIMITS } from '@homnay/contracts';
import { Button, Card, ListGroup, ListRow, Text } from '@homnay/design';
import { Plus } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftItem } from '../../../database';
import { useFormatters } from '../../../i18n';
import type { TransactionDraftView } from '../../readDraft';
import { AmountLine, BreakdownStatus } from '../card';
import { ItemSheet } from '../editors';
import { useFormatItemName } from '../useFormatItemName';
import { useScanCommands } from '../useScanCommands';

export function ItemsTab({ draft }: { draft: TransactionDraftView }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatItemName = useFormatItemName();
  const { applyEdits } = useScanCommands(draft.scan);
  // `items.length` is the index of a new item.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { breakdown, items, total } = draft;
  const currency = draft.currency.value;

  function replaceItem(itemIndex: number, item: DraftItem | null): void {
    const newItems = [
      ...items.slice(0, itemIndex),
      ...(item ? [item] : []),
      ...items.slice(itemIndex + 1),
    ];
    applyEdits({ itemList: { currency, items: newItems } });
    setEditedIndex(null);
  }

  return (
    <>
      <BreakdownStatus draft={draft} />
      {items.length === 0 ? (
        <Text tone="muted" align="center">
          {t('scan.items.empty')}
        </Text>
      ) : (
        <>
          <ListGroup>
            {items.map((item, itemIndex) => (
              <ListRow
                key={itemIndex}
                title={formatItemName(item)}
                value={formatMoney(item.amountMinor, currency)}
                chevron
                onPress={() => setEditedIndex(itemIndex)}
              />
            ))}
          </ListGroup>
          <Card>
            <AmountLine
              label={t('scan.items.subtotal')}
              amountMinor={breakdown.itemSumMinor}
              currency={currency}
              muted
            />
            {breakdown.adjustments.map(({ kind, amountMinor }) => (
              <AmountLine
                key={kind}
                label={t(`scan.items.${kind}`)}
                amountMinor={amountMinor}
                currency={currency}
                muted
              />
            ))}
            {total.value !== null && (
              <AmountLine
                label={t('scan.fields.total')}
                amountMinor={total.value}
                currency={currency}
              />
            )}
          </Card>
        </>
      )}
      {items.length < LIMITS.lineItemCount && (
        <Button
          variant="ghost"
          icon={Plus}
          label={t('scan.items.add')}
          onPress={() => setEditedIndex(items.length)}
        />
      )}
      {editedIndex !== null && (
        <ItemSheet
          item={items[editedIndex]}
          currency={currency}
          onSubmit={item => replaceItem(editedIndex, item)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
