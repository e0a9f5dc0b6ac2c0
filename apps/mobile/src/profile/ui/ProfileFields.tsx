import { ACTIVITY_LEVELS } from '@homnay/contracts';
import { Row } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyField, DateTimeField, FormTextField, SelectField, useField } from '../../forms';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const activity = useField(control, 'activity');
  const wakeTime = useField(control, 'wakeTime');
  const sleepTime = useField(control, 'sleepTime');
  const baseCurrency = useField(control, 'baseCurrency');
  return (
    <>
      <FormTextField
        control={control}
        name="weightKg"
        label={t('profile.weight')}
        hint={t('profile.weightHint')}
        suffix={t('profile.weightUnit')}
        inputMode="decimal"
      />
      <SelectField
        {...activity}
        label={t('profile.activity')}
        options={ACTIVITY_LEVELS.map(value => ({
          value,
          label: t(`profile.activityLevels.${value}`),
        }))}
      />
      <Row gap="sm" align="flex-start">
        <DateTimeField {...wakeTime} mode="time" label={t('profile.wakeTime')} flex={1} />
        <DateTimeField {...sleepTime} mode="time" label={t('profile.sleepTime')} flex={1} />
      </Row>
      <CurrencyField {...baseCurrency} label={t('profile.baseCurrency')} />
    </>
  );
}
