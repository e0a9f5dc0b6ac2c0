import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Most queries read SQLite, so they must run offline and go stale only through a commit.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
