import { createEmitter, type Notifier, type PermissionStatus } from '../../apps/mobile/src/native';

/** Records its calls, and reports `permission` as the notification permission. */
export function createFakeNotifier(permission: PermissionStatus = 'granted') {
  const pending = new Map<string, { at: Date; title: string; body: string }>();
  const calls: { method: 'schedule' | 'cancel'; id: string }[] = [];
  const notifier: Notifier = {
    async schedule(id, at, title, body) {
      calls.push({ method: 'schedule', id });
      pending.set(id, { at, title, body });
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      pending.delete(id);
    },
    cancelAll: async () => pending.clear(),
    listPendingIds: async () => [...pending.keys()],
    permission: async () => permission,
    requestPermission: async () => permission,
    presses: createEmitter(),
  };
  return { ...notifier, pending, calls };
}
