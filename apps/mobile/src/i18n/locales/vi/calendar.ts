import type { calendar as source } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof source> = {};
