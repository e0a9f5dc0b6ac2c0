import { SINGLETON_IDS, type Memory } from '@homnay/contracts';

import type { Services } from '../native';

type MemoryFields = Pick<Memory, 'title' | 'date' | 'note' | 'milestone'>;

/** The relationship's id is fixed, so a memory can be saved before the love counter is set up. */
export function buildMemory(
  { generateId }: Pick<Services, 'generateId'>,
  { title, date, note, milestone }: MemoryFields
): Memory {
  return {
    id: generateId(),
    relationshipId: SINGLETON_IDS.relationship,
    title,
    date,
    note,
    milestone,
    photoUrl: null,
  };
}
