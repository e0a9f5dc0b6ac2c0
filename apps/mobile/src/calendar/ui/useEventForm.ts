import { eventSchema } from '@homnay/contracts';
import { getDatePart, joinDateTime, type EventEdit } from '@homnay/core';
import type { UseFormReturn } from 'react-hook-form';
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
    .refine(({ start, repeatUntil }) => repeatUntil === null || repeatUntil >= getDatePart(start), {
      path: ['repeatUntil'],
      error,
    });
  return useValidatedForm(schema, defaultValues);
}
