import type { i18n as I18n } from 'i18next';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useServices } from '../state';
import { createFormatters } from './formatters';
import { createI18n, loadLanguage, useLanguage } from './language';
import { FormattersContext } from './useFormatters';

function FormattersProvider({ children }: PropsWithChildren): ReactNode {
  const { getDeviceLocale } = useServices();
  const language = useLanguage();
  const formatters = useMemo(
    () => createFormatters(language, getDeviceLocale().region),
    [language, getDeviceLocale]
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function I18nProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [i18n, setI18n] = useState<I18n | null>(null);

  useEffect(() => {
    void loadLanguage(services).then(createI18n).then(setI18n);
  }, [services]);

  if (!i18n) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersProvider>{children}</FormattersProvider>
    </I18nextProvider>
  );
}
