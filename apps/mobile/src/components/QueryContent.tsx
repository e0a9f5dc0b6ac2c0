import { Skeleton } from '@homnay/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadError } from './LoadError';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and then `children` with its data. */
export function QueryContent<Data>({
  query,
  skeletonRowCount,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <LoadError onRetry={() => void query.refetch()} />;
  return <Skeleton label={t('common.loading')} rowCount={skeletonRowCount} />;
}
