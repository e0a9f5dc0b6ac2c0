import * as en from './en';
import type { Translation } from './translation';
import * as vi from './vi';

export const TRANSLATIONS: Record<string, Translation<typeof en>> = { en, vi };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
