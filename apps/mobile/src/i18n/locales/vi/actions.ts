import type { actions as source } from '../en/actions';
import type { Translation } from '../translation';

export const actions: Translation<typeof source> = {};
