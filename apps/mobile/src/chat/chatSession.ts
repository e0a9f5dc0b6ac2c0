import type { Language } from '@homnay/contracts';
import type { TFunction } from 'i18next';

import type { Formatters } from '../i18n';
import type { Session } from '../state';

/** A session, and the language in which replies are rendered. */
export interface ChatSession extends Session {
  language: Language;
  t: TFunction;
  formatters: Formatters;
}
