import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryContent } from './QueryContent';
import { StackScreen } from './StackScreen';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Like `QueryContent`, for `children` that render a whole screen, as an editor does. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryContent query={query}>{children}</QueryContent>
    </StackScreen>
  );
}
