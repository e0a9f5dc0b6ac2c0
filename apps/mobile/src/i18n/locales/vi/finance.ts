import type { finance as source } from '../en/finance';
import type { Translation } from '../translation';

export const finance: Translation<typeof source> = {};
