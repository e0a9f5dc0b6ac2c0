import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../apps/mobile/src/api';
import { openStore } from '../../apps/mobile/src/database';
import {
  createEmitter,
  createObservable,
  type LifecycleState,
  type Services,
} from '../../apps/mobile/src/native';
import type { Session } from '../../apps/mobile/src/state';
import { createFakeClock } from '../fakes/clock';
import { createFakeNotifier } from '../fakes/notifier';
import { createFakeKeyValueStore, createFakePhotoStore, createFakeSqlite } from '../fakes/storage';

export const dropRequest = () => Promise.reject(new TypeError('Network request failed'));

/** The services that code without a user interface uses. Without a `fetch`, every request fails. */
export function createTestServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  const fetch = overrides?.fetch ?? dropRequest;
  const photoStores: Record<string, ReturnType<typeof createFakePhotoStore>> = {};
  const services = {
    apiBaseUrl: 'http://localhost',
    appInfo: { platform: 'test', version: '0.0.0' },
    fetch,
    clock: createFakeClock('2027-03-10T14:30'),
    generateId: (): string => randomUUID(),
    getDeviceLocale: () => ({
      languageCodes: ['en'],
      region: 'VN',
      currency: 'VND',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    isOnline: createObservable(true),
    lifecycle: createObservable<LifecycleState>('active'),
    sqlite: createFakeSqlite(),
    preferences: createFakeKeyValueStore(),
    keychain: createFakeKeyValueStore(),
    openPhotoStore: (userId: string) => (photoStores[userId] ??= createFakePhotoStore(fetch)),
    notifier: createFakeNotifier(),
  };
  return { ...services, ...overrides } as typeof services & Overrides & Services;
}

/** A signed-in phone with a real SQLite store. Pass a session as `overrides` to restart its app. */
export async function createTestSession<
  Overrides extends Partial<Services> & { sessionToken?: string },
>(overrides?: Overrides) {
  const services = createTestServices(overrides);
  const userId = 'test-user';
  return {
    ...services,
    userId,
    store: await openStore(await services.sqlite.openDatabase(userId), services.clock),
    api: createApiClient(services),
    photoStore: services.openPhotoStore(userId),
    taskErrors: createEmitter<unknown>(),
  } satisfies Session;
}
