import type { ApiClient } from '../api';
import type { Store } from '../database';
import type { Emitter, PhotoStore, Services } from '../native';

/** The services, and the resources of the signed-in user. */
export interface Session extends Services {
  userId: string;
  store: Store;
  api: ApiClient;
  photoStore: PhotoStore;
  /** Errors of background work, which no screen shows. They become crash reports. */
  taskErrors: Emitter<unknown>;
}
