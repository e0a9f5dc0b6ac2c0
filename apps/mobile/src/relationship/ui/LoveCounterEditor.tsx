import {
  calendarDateSchema,
  nameSchema,
  relationshipSchema,
  SINGLETON_IDS,
  type Payload,
} from '@homnay/contracts';
import { ALL_DAY_REMINDER_TIME } from '@homnay/core';
import { SwitchRow } from '@homnay/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../../components';
import { buildUpsert } from '../../database';
import {
  DateTimeField,
  DeleteButton,
  EditorScreen,
  FormTextField,
  useField,
  useValidatedForm,
} from '../../forms';
import { useFormatters } from '../../i18n';
import { useSession, useToday } from '../../state';
import type { LoveCounter } from '../queries';

const EMPTY_RELATIONSHIP = { partnerName: null, startDate: null, notify: false };

interface LoveCounterEditorProps {
  title: string;
  /** Null sets the love counter up. */
  counter: LoveCounter | null;
  /** Shown while reminders are on. */
  permissionNotice: ReactNode;
}

export function LoveCounterEditor({
  title,
  counter,
  permissionNotice,
}: LoveCounterEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { store } = useSession();
  const today = useToday();
  const schema = relationshipSchema.extend({
    partnerName: nameSchema,
    startDate: calendarDateSchema.refine(
      date => date <= today,
      t('relationship.setup.futureStartDate')
    ),
  });
  const form = useValidatedForm(
    schema,
    counter ?? { partnerName: '', startDate: today, notify: true }
  );
  const startDate = useField(form.control, 'startDate');
  const notify = useField(form.control, 'notify');
  const { mutate, status } = useSaveMutation((values: Payload<'relationship'>) =>
    store.writeRecords([buildUpsert('relationship', { ...values, id: SINGLETON_IDS.relationship })])
  );

  return (
    <EditorScreen
      title={title}
      form={form}
      status={status}
      onSubmit={mutate}
      actions={
        counter && (
          <DeleteButton
            title={t('relationship.setup.deleteTitle')}
            message={t('relationship.setup.deleteMessage')}
            onConfirm={() => mutate(EMPTY_RELATIONSHIP)}
          />
        )
      }
    >
      <FormTextField
        control={form.control}
        name="partnerName"
        label={t('relationship.setup.partnerName')}
        autoCapitalize="words"
        autoFocus={!counter}
      />
      <DateTimeField {...startDate} mode="date" label={t('relationship.setup.startDate')} />
      <SwitchRow
        {...notify}
        label={t('relationship.setup.notify')}
        description={t('relationship.setup.notifyHint', {
          time: formatTime(ALL_DAY_REMINDER_TIME),
        })}
      />
      {notify.value && permissionNotice}
    </EditorScreen>
  );
}
