export { createFormatters, type Formatters } from './formatters';
export { I18nProvider } from './I18nProvider';
export { createI18n, LANGUAGE_NAMES, useChangeLanguage, useLanguage } from './language';
export { useFormatDay, useFormatters } from './useFormatters';
