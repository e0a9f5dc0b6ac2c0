import { profileSchema, RANGES, type Payload } from '@homnay/contracts';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createNumberInputSchema, useValidatedForm } from '../../forms';
import { useFormatters } from '../../i18n';

type ProfileInput = Omit<Payload<'profile'>, 'weightKg'> & { weightKg: string };

export type ProfileForm = UseFormReturn<ProfileInput, unknown, Payload<'profile'>>;

export function useProfileForm(profile: Payload<'profile'>): ProfileForm {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const weightKg = createNumberInputSchema(
    profileSchema.shape.weightKg,
    RANGES.weightKg,
    t('profile.weightRange', RANGES.weightKg)
  );
  return useValidatedForm(profileSchema.extend({ weightKg }), {
    ...profile,
    weightKg: profile.weightKg === null ? '' : formatNumber(profile.weightKg, 2),
  });
}
