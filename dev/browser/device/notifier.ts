import {
  createBufferedEmitter,
  type Clock,
  type Notifier,
  type Observable,
} from '../../../apps/mobile/src/native';
import { requestPermission } from './permissions';
import type { DeviceSettings } from './settings';
import { createPersistentState, type PersistentState } from './storage';

const DELIVERY_INTERVAL_MS = 1000;

export interface LocalNotification {
  id: string;
  /** Milliseconds since the Unix epoch. */
  at: number;
  title: string;
  body: string;
}

interface NotificationLists {
  /** Soonest first. */
  pending: LocalNotification[];
  /** In order of delivery. */
  delivered: LocalNotification[];
}

export interface NotificationCenter {
  notifier: Notifier;
  notifications: Observable<NotificationLists>;
  pressNotification: (id: string) => void;
}

function omitNotification(notifications: LocalNotification[], id: string): LocalNotification[] {
  return notifications.filter(notification => notification.id !== id);
}

export function createNotificationCenter(
  settings: PersistentState<DeviceSettings>,
  clock: Clock
): NotificationCenter {
  const notifications = createPersistentState<NotificationLists>('device:notifications', {
    pending: [],
    delivered: [],
  });
  const presses = createBufferedEmitter<string>();

  function deliverDueNotifications(): void {
    const { pending, delivered } = notifications.getValue();
    const due = pending.filter(({ at }) => at <= clock.now().getTime());
    if (due.length === 0) return;
    const isPermitted = settings.getValue().notifications === 'granted';
    notifications.updateValue({
      pending: pending.slice(due.length),
      delivered: isPermitted ? [...delivered, ...due] : delivered,
    });
  }

  function updateLists(patch: Partial<NotificationLists>): Promise<void> {
    notifications.updateValue(patch);
    deliverDueNotifications();
    return Promise.resolve();
  }

  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);
  settings.subscribe(deliverDueNotifications);

  return {
    notifications,
    pressNotification: id => {
      notifications.updateValue({
        delivered: omitNotification(notifications.getValue().delivered, id),
      });
      presses.emit(id);
    },
    notifier: {
      presses,
      schedule: (id, at, title, body) => {
        const others = omitNotification(notifications.getValue().pending, id);
        const pending = [...others, { id, at: at.getTime(), title, body }];
        return updateLists({ pending: pending.sort((left, right) => left.at - right.at) });
      },
      cancel: id =>
        updateLists({ pending: omitNotification(notifications.getValue().pending, id) }),
      cancelAll: () => updateLists({ pending: [], delivered: [] }),
      listPendingIds: () => Promise.resolve(notifications.getValue().pending.map(({ id }) => id)),
      permission: () => Promise.resolve(settings.getValue().notifications),
      requestPermission: () => requestPermission(settings, 'notifications'),
    },
  };
}
