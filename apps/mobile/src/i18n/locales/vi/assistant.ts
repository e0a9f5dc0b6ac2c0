import type { assistant as source } from '../en/assistant';
import type { Translation } from '../translation';

export const assistant: Translation<typeof source> = {};
