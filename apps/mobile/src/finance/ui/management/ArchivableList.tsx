import { ListGroup } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface ArchivableListProps<Item> {
  items: Item[];
  isArchived: (item: Item) => boolean;
  renderRow: (item: Item) => ReactElement;
}

/** Lists the active items, and the archived ones in a group below them. */
export function ArchivableList<Item>({
  items,
  isArchived,
  renderRow,
}: ArchivableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const activeItems = items.filter(item => !isArchived(item));
  const archivedItems = items.filter(isArchived);
  return (
    <>
      {activeItems.length > 0 && <ListGroup>{activeItems.map(renderRow)}</ListGroup>}
      {archivedItems.length > 0 && (
        <ListGroup title={t('finance.archived')}>{archivedItems.map(renderRow)}</ListGroup>
      )}
    </>
  );
}
