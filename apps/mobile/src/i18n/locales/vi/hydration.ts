import type { hydration as source } from '../en/hydration';
import type { Translation } from '../translation';

export const hydration: Translation<typeof source> = {};
