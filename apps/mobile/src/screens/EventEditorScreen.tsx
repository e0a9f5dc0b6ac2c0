import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventEditor } from '../calendar/ui';
import { RecordScreen } from '../components';
import { NotificationPermissionNotice } from '../reminders/ui';
import type { RootScreenProps } from '../routes';

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, date } = route.params;
  const title = t(eventId ? 'calendar.editor.editTitle' : 'calendar.editor.newTitle');
  return (
    <RecordScreen title={title} entity="event" id={eventId}>
      {event => (
        <EventEditor
          title={title}
          storedEvent={event}
          date={date}
          permissionNotice={<NotificationPermissionNotice />}
        />
      )}
    </RecordScreen>
  );
}
