import type { CalendarDate } from '@homnay/contracts';
import type { Occurrence } from '@homnay/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '../../state';
import { listOccurrences } from '../queries';

export function useDayOccurrences(date: CalendarDate): UseQueryResult<Occurrence[]> {
  return useStoreQuery(['occurrences', date], db => listOccurrences(db, { from: date, to: date }));
}
