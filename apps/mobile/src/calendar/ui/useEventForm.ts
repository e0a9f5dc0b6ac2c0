import { eventSchema } from '@homnay/contracts';
import { getDatePart, joinDateTime, listEditScopes, type EventEdit } from '@homnay/core';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useValidatedForm } from '../../forms';

export type EventForm = UseFormReturn<EventEdit, unknown, EventEdit>;

/** The form keeps the values of hidden fields, which must neither fail validation nor be saved. */
function resetHiddenFields(edit: EventEdit): EventEdit {
  const { start, end, allDay } = edit;
  return {
    ...edit,
    start: allDay ? joinDateTime(getDatePart(start), '00:00') : start,
    end: allDay ? joinDateTime(getDatePart(end), '00:00') : end,
    repeatUntil: edit.repeat === 'none' ? null : edit.repeatUntil,
  };
}

const editSchema = z
  .object(eventSchema.shape)
  .omit({ exceptions: true })
  .overwrite(resetHiddenFields);

export function useEventForm(defaultValues: EventEdit): EventForm {
  const { t } = useTranslation();
  const error = t('calendar.editor.endBeforeStart');
  const schema = editSchema
    .refine(({ start, end }) => end >= start, { path: ['end'], error })
    .refine(edit => listEditScopes(defaultValues, edit).length > 0, {
      path: ['repeatUntil'],
      error,
    });
  const form = useValidatedForm(schema, defaultValues);

  // The form revalidates only the changed field, and both errors depend on these fields too.
  const [start, allDay] = useWatch({ control: form.control, name: ['start', 'allDay'] });
  const { trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [start, allDay, isSubmitted, trigger]);
  return form;
}
