import type { ReactElement } from 'react';

import { useObservable } from '../../../apps/mobile/src/state';
import type { LocalNotification } from '../device/notifier';
import { Card, type DeviceProps } from './controls';
import { formatTimestamp } from './formatTimestamp';

interface NotificationListProps {
  label: string;
  notifications: LocalNotification[];
  onPress: (id: string) => void;
}

function NotificationList({ label, notifications, onPress }: NotificationListProps): ReactElement {
  return (
    <ul aria-label={label}>
      {notifications.map(({ id, at, title, body }) => (
        <li key={`${id}:${at}`} className="row">
          <div>
            {title}
            <p>{body}</p>
            <p>{formatTimestamp(at)}</p>
          </div>
          <button onClick={() => onPress(id)}>Press</button>
        </li>
      ))}
    </ul>
  );
}

export function NotificationsCard({ device }: DeviceProps): ReactElement {
  const { pending, delivered } = useObservable(device.notifications);
  return (
    <Card title="Notifications" hint={`${delivered.length} delivered`}>
      <NotificationList
        label="Delivered"
        notifications={delivered.toReversed()}
        onPress={device.pressNotification}
      />
      <details>
        <summary>{pending.length} pending</summary>
        <NotificationList
          label="Pending"
          notifications={pending}
          onPress={device.pressNotification}
        />
      </details>
    </Card>
  );
}
