import type { relationship as source } from '../en/relationship';
import type { Translation } from '../translation';

export const relationship: Translation<typeof source> = {};
