import { CAFFEINE_LIMIT_MG } from '@homnay/core';
import { Banner } from '@homnay/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function CaffeineNotice({ caffeineMg }: { caffeineMg: number }): ReactNode {
  const { t } = useTranslation();
  if (caffeineMg <= CAFFEINE_LIMIT_MG) return null;
  return (
    <Banner
      tone="warning"
      message={t('hydration.caffeineNotice', { limitMg: CAFFEINE_LIMIT_MG })}
    />
  );
}
