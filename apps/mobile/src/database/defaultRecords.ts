import {
  DEFAULT_CATEGORY_KEYS,
  getDefaultCategoryId,
  TRANSACTION_TYPES,
  type Change,
} from '@homnay/contracts';

/** Every phone seeds these and queues none. With `updatedAt` 0, any edit replaces them. */
export const DEFAULT_RECORDS: readonly Change[] = TRANSACTION_TYPES.flatMap(kind =>
  DEFAULT_CATEGORY_KEYS[kind].map(defaultKey => ({
    entity: 'category',
    id: getDefaultCategoryId(kind, defaultKey),
    updatedAt: 0,
    deletedAt: null,
    payload: { name: null, kind, icon: defaultKey, defaultKey, archived: false },
  }))
);
