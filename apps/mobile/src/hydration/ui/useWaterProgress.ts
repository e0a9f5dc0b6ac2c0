import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery, useToday } from '../../state';
import { readWaterProgress, type WaterProgress } from '../queries';

export function useWaterProgress(): UseQueryResult<WaterProgress> {
  const today = useToday();
  return useStoreQuery(['waterProgress', today], db => readWaterProgress(db, today));
}
