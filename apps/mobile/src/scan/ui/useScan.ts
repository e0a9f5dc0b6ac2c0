import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '../../state';
import { readDraft, type DraftView } from '../readDraft';
import { findScan, type Scan } from '../scans';

export function useScan(
  scanId: string
): UseQueryResult<{ scan: Scan | null; draft: DraftView | null }> {
  return useStoreQuery(['scan', scanId], async db => {
    const scan = await findScan(db, scanId);
    return { scan, draft: scan && (await readDraft(db, scan)) };
  });
}
