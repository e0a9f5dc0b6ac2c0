import type { scan as source } from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof source> = {};
