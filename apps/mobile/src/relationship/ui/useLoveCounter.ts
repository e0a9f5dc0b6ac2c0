import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery, useToday } from '../../state';
import { readLoveCounter, type LoveCounter } from '../queries';

export function useLoveCounter(): UseQueryResult<LoveCounter | null> {
  const today = useToday();
  // Keeping the previous result leaves an open editor mounted at midnight.
  return useStoreQuery(['loveCounter', today], db => readLoveCounter(db, today), {
    keepsPreviousResult: true,
  });
}
