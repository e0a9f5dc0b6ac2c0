import type { CalendarDate, CalendarEvent } from '@homnay/contracts';
import { getDatePart, moveEvent, toEpochDay, type EventEdit } from '@homnay/core';
import { IconButton } from '@homnay/design';
import { Trash2 } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure, useSaveMutation } from '../../components';
import { DeleteButton, EditorScreen, FormTextField } from '../../forms';
import { useSession, useToday } from '../../state';
import { buildBlankEvent } from '../event';
import { saveEventChange, type EventChange } from '../writes';
import { ReminderField, RepeatFields, TimeFields } from './EventFields';
import { ScopeSheet } from './ScopeSheet';
import { useEventForm } from './useEventForm';

interface EventEditorProps {
  title: string;
  /** Null creates an event. */
  storedEvent: CalendarEvent | null;
  /** The start date of the edited occurrence, or the day of a new event. */
  date: CalendarDate | undefined;
  /** Shown while the event has a reminder. */
  permissionNotice: ReactNode;
}

export function EventEditor({
  title,
  storedEvent,
  date,
  permissionNotice,
}: EventEditorProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const [event] = useState(() => storedEvent ?? buildBlankEvent(session, date ?? today));
  const occurrenceDate = date ?? getDatePart(event.start);
  const isRepeating = event.repeat !== 'none';

  const form = useEventForm(moveEvent(event, toEpochDay(occurrenceDate)));
  const scopeSheet = useDisclosure();
  const [pendingEdit, setPendingEdit] = useState<EventEdit | null>(null);
  const { mutate, status } = useSaveMutation((change: Pick<EventChange, 'edit' | 'scope'>) =>
    saveEventChange(session, { ...change, event, date: occurrenceDate })
  );

  function requestChange(edit: EventEdit | null): void {
    setPendingEdit(edit);
    if (isRepeating) scopeSheet.open();
    else mutate({ edit, scope: 'series' });
  }

  const deleteButton = isRepeating ? (
    <IconButton icon={Trash2} label={t('common.delete')} onPress={() => requestChange(null)} />
  ) : (
    <DeleteButton title={t('calendar.editor.deleteTitle')} onConfirm={() => requestChange(null)} />
  );

  return (
    <EditorScreen
      title={title}
      form={form}
      status={status}
      onSubmit={requestChange}
      actions={storedEvent && deleteButton}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('calendar.editor.title')}
        autoFocus={!storedEvent}
      />
      <TimeFields control={form.control} />
      <RepeatFields control={form.control} />
      <ReminderField control={form.control} permissionNotice={permissionNotice} />
      <ScopeSheet
        {...scopeSheet.overlayProps}
        event={event}
        edit={pendingEdit}
        onSelect={scope => mutate({ edit: pendingEdit, scope })}
      />
    </EditorScreen>
  );
}
