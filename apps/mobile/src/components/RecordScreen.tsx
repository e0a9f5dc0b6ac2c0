import type { Entity, EntityRecord } from '@homnay/contracts';
import { EmptyState } from '@homnay/design';
import { useQuery } from '@tanstack/react-query';
import { Trash2 } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findRecord } from '../database';
import { useSession } from '../state';
import { QueryScreen } from './QueryScreen';
import { StackScreen } from './StackScreen';

interface RecordScreenProps<E extends Entity> {
  title: string;
  entity: E;
  /** Undefined for a new record, in which case `children` receives null. */
  id: string | undefined;
  children: (record: EntityRecord<E> | null) => ReactNode;
}

/** Loads an editor's record once, so that saving or deleting it does not unmount the editor. */
export function RecordScreen<E extends Entity>({
  title,
  entity,
  id,
  children,
}: RecordScreenProps<E>): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const query = useQuery({
    queryKey: ['editedRecord', entity, id],
    queryFn: () => (id === undefined ? null : findRecord(store.db, entity, id)),
    gcTime: 0,
  });
  if (id !== undefined && query.data === null) {
    return (
      <StackScreen title={title}>
        <EmptyState icon={Trash2} tone="muted" title={t('common.errors.recordDeleted')} />
      </StackScreen>
    );
  }
  return (
    <QueryScreen title={title} query={query}>
      {children}
    </QueryScreen>
  );
}
