import type { chat as source } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof source> = {};
