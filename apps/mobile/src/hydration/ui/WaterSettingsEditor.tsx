import { RANGES, waterSettingsSchema, type Payload, type WaterSettings } from '@homnay/contracts';
import { calculateWaterGoal } from '@homnay/core';
import { Divider, SwitchRow } from '@homnay/design';
import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../../components';
import { buildUpsert } from '../../database';
import { EditorScreen, FormTextField, useField, useValidatedForm } from '../../forms';
import { useFormatters } from '../../i18n';
import { useProfile } from '../../profile';
import { useSession } from '../../state';
import { DURATION_UNITS, VOLUME_UNITS } from '../unitInput';
import { createQuantitySchema } from './quantitySchema';

type NumberFieldName = 'goalMl' | 'remindEveryMin';
type SettingsOutput = Payload<'waterSettings'>;
type SettingsInput = Omit<SettingsOutput, NumberFieldName> & Record<NumberFieldName, string>;

interface WaterSettingsEditorProps {
  title: string;
  settings: WaterSettings;
  /** Shown while reminders are on. */
  permissionNotice: ReactNode;
}

function useSettingsForm(
  settings: WaterSettings
): UseFormReturn<SettingsInput, unknown, SettingsOutput> {
  const { t } = useTranslation();
  const { goalMl, remindEveryMin } = waterSettingsSchema.shape;
  const schema = waterSettingsSchema.extend({
    goalMl: createQuantitySchema(
      goalMl,
      RANGES.goalMl,
      VOLUME_UNITS,
      t('hydration.volumeRange', RANGES.goalMl)
    ),
    remindEveryMin: createQuantitySchema(
      remindEveryMin,
      RANGES.remindEveryMin,
      DURATION_UNITS,
      t('hydration.settings.intervalRange', RANGES.remindEveryMin)
    ),
  });
  return useValidatedForm(schema, {
    ...settings,
    goalMl: String(settings.goalMl ?? ''),
    remindEveryMin: String(settings.remindEveryMin),
  });
}

export function WaterSettingsEditor({
  title,
  settings,
  permissionNotice,
}: WaterSettingsEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatters();
  const { store } = useSession();
  const profile = useProfile();
  const profileGoalMl = calculateWaterGoal(profile);
  const form = useSettingsForm(settings);
  const remindersEnabled = useField(form.control, 'remindersEnabled');
  const quietFromSleep = useField(form.control, 'quietFromSleep');
  const mutation = useSaveMutation((values: SettingsOutput) =>
    store.writeRecords([buildUpsert('waterSettings', { ...settings, ...values })])
  );

  return (
    <EditorScreen title={title} form={form} status={mutation.status} onSubmit={mutation.mutate}>
      <FormTextField
        control={form.control}
        name="goalMl"
        label={t('hydration.settings.goal')}
        placeholder={formatNumber(profileGoalMl)}
        hint={t('hydration.settings.goalHint', { goalMl: profileGoalMl })}
        suffix={t('hydration.volumeUnit')}
        inputMode="numeric"
      />
      <Divider />
      <SwitchRow
        {...remindersEnabled}
        label={t('hydration.settings.reminders')}
        description={t('hydration.settings.remindersHint')}
      />
      {remindersEnabled.value && permissionNotice}
      <FormTextField
        control={form.control}
        name="remindEveryMin"
        label={t('hydration.settings.interval')}
        suffix={t('hydration.settings.intervalUnit')}
        inputMode="numeric"
      />
      <SwitchRow
        {...quietFromSleep}
        label={t('hydration.settings.quiet')}
        description={t('hydration.settings.quietHint', {
          sleepTime: formatTime(profile.sleepTime),
          wakeTime: formatTime(profile.wakeTime),
        })}
      />
    </EditorScreen>
  );
}
