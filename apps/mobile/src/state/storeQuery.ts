import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Commit, DatabaseReader, TrackedResult } from '../database';
import { useSession } from './contexts';

const STORE_QUERY_SCOPE = 'store';

interface StoreQueryOptions {
  enabled?: boolean;
  /** Keeps the previous key's result on screen while the next one loads. */
  keepsPreviousResult?: boolean;
}

function selectValue<Value>(result: TrackedResult<Value>): Value {
  return result.value;
}

/** Runs `read`, and runs it again after each commit to a table that it used. */
export function useStoreQuery<Value>(
  key: QueryKey,
  read: (db: DatabaseReader) => Promise<Value>,
  { enabled, keepsPreviousResult }: StoreQueryOptions = {}
): UseQueryResult<Value> {
  const { store } = useSession();
  return useQuery({
    queryKey: [STORE_QUERY_SCOPE, ...key],
    queryFn: () => store.trackRead(read),
    select: selectValue,
    // An unobserved result is dropped, so that a form never opens with outdated values.
    gcTime: 0,
    enabled,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
}

export async function invalidateStoreQueries(client: QueryClient, commit: Commit): Promise<void> {
  const affectedQueries = client.getQueryCache().findAll({
    queryKey: [STORE_QUERY_SCOPE],
    predicate: ({ state }) => {
      const result = state.data as TrackedResult<unknown> | undefined;
      // The tables of a read in progress are not known yet.
      if (!result || state.fetchStatus === 'fetching') return true;
      return [...commit.tables].some(table => result.tables.has(table));
    },
  });
  const filters: QueryFilters = { predicate: query => affectedQueries.includes(query) };
  // Invalidation alone does not restart a first read, which may have missed the commit.
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}
