import type { Language, Payload } from '@homnay/contracts';

import type { DeviceLocale } from '../native';

export function buildDefaultProfile(language: Language, locale: DeviceLocale): Payload<'profile'> {
  return {
    language,
    baseCurrency: language === 'vi' ? 'VND' : (locale.currency ?? 'USD'),
    weightKg: null,
    activity: 'medium',
    wakeTime: '07:00',
    sleepTime: '23:00',
    personality: 'friendly',
  };
}
