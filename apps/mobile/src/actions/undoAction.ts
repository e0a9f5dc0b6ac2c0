import type { ActionResult } from '@homnay/contracts';

import { buildDelete, type Store } from '../database';

export const UNDO_WINDOW_MS = 10_000;

/** A wallet that the action created stays, since another phone may already use it. */
export function undoAction(
  { writeRecords }: Pick<Store, 'writeRecords'>,
  { entity, recordIds }: ActionResult
): Promise<void> {
  return writeRecords(recordIds.map(id => buildDelete(entity, id)));
}
