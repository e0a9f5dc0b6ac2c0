import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type { Notifier } from '../notifier';
import { createBufferedEmitter, type EventSource } from '../observable';
import type { PermissionStatus } from '../permissions';
import { preferences } from './storage';

const ANDROID_CHANNEL = {
  id: 'reminders',
  name: 'Homnay',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const PERMISSION_REQUESTED_KEY = 'notifier:permissionRequested';

/** The library throws on a past timestamp, and iOS truncates a trigger to whole seconds. */
const MIN_TRIGGER_DELAY_MS = 2000;

async function scheduleNotification(
  id: string,
  at: Date,
  title: string,
  body: string
): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  const notification: Notification = {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: { channelId: ANDROID_CHANNEL.id, smallIcon: 'ic_notification' },
    ios: { sound: 'default' },
  };
  const timestamp = at.getTime();
  if (timestamp - Date.now() >= MIN_TRIGGER_DELAY_MS) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
    });
  } else {
    await notifee.cancelTriggerNotification(id);
    await notifee.displayNotification(notification);
  }
}

/** On Android the library parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  // Android reports DENIED before the first prompt too.
  const wasRequested = (await preferences.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return wasRequested && authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'undetermined';
}

function observePresses(): EventSource<string> {
  const presses = createBufferedEmitter<string>();
  const emitPress = (notification?: Notification): void => {
    if (notification?.id) presses.emit(notification.id);
  };
  const handleEvent = ({ type, detail }: Event): void => {
    if (type === EventType.PRESS) emitPress(detail.notification);
  };
  notifee.onBackgroundEvent(event => Promise.resolve(event).then(handleEvent));
  notifee.onForegroundEvent(handleEvent);
  // iOS delivers the press that launched the app as an event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => emitPress(initial?.notification));
  }
  return presses;
}

export function createNotifier(): Notifier {
  return {
    schedule: scheduleNotification,
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    permission: getPermissionStatus,
    requestPermission: async () => {
      await notifee.requestPermission();
      await preferences.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermissionStatus();
    },
    presses: observePresses(),
  };
}
