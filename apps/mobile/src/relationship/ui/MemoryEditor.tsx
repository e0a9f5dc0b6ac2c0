import { memorySchema, type Memory } from '@homnay/contracts';
import { SwitchRow } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../../components';
import { buildDelete, buildUpsert } from '../../database';
import {
  DateTimeField,
  DeleteButton,
  EditorScreen,
  FormTextField,
  useField,
  useValidatedForm,
} from '../../forms';
import { PhotoField } from '../../media/ui';
import { useSession, useToday } from '../../state';
import { buildMemory } from '../memory';

interface MemoryEditorProps {
  title: string;
  /** Null creates a memory. */
  storedMemory: Memory | null;
}

export function MemoryEditor({ title, storedMemory }: MemoryEditorProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const [{ id, ...defaultValues }] = useState(
    () =>
      storedMemory ?? buildMemory(session, { title: '', date: today, note: '', milestone: false })
  );
  const form = useValidatedForm(memorySchema, defaultValues);
  const date = useField(form.control, 'date');
  const photoUrl = useField(form.control, 'photoUrl');
  const milestone = useField(form.control, 'milestone');
  const { mutate, status } = useSaveMutation(session.store.writeRecords);

  return (
    <EditorScreen
      title={title}
      form={form}
      status={status}
      onSubmit={values => mutate([buildUpsert('memory', { ...values, id })])}
      actions={
        storedMemory && (
          <DeleteButton
            title={t('relationship.memoryEditor.deleteTitle')}
            onConfirm={() => mutate([buildDelete('memory', id)])}
          />
        )
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('relationship.memoryEditor.title')}
        autoFocus={!storedMemory}
      />
      <DateTimeField {...date} mode="date" label={t('relationship.memoryEditor.date')} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('relationship.memoryEditor.note')}
        multiline
      />
      <PhotoField {...photoUrl} />
      <SwitchRow
        {...milestone}
        label={t('relationship.memories.milestone')}
        description={t('relationship.memoryEditor.milestoneHint')}
      />
    </EditorScreen>
  );
}
