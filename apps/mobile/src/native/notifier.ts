import type { EventSource } from './observable';
import type { PermissionStatus } from './permissions';

/** Local notifications. */
export interface Notifier {
  /** Replaces a pending notification with the same `id`. Shows it at once if `at` has passed. */
  schedule: (id: string, at: Date, title: string, body: string) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAll: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  permission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Ids of pressed notifications. The first subscriber receives the one that launched the app. */
  presses: EventSource<string>;
}
