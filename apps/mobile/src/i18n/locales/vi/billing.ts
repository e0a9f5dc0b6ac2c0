import type { billing as source } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof source> = {};
