import type { Language } from '@homnay/contracts';

import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import type { Translation } from './translation';
import * as vi from './vi';

export const TRANSLATIONS: Record<Language, Translation<typeof en>> = { en, vi, es, fr };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
