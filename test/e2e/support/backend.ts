import type { Entity, EntityRecord } from '@homnay/contracts';

import { createApiClient } from '../../../apps/mobile/src/api';
import { createDevClient } from '../../../dev/server/client';

export type RecordsByEntity = { [E in Entity]?: EntityRecord<E>[] };

export type Backend = ReturnType<typeof createBackend>;

/** The server's dev routes (inbox, credits, canned assistant), and each user's synced records. */
export function createBackend(apiBaseUrl: string) {
  const devClient = createDevClient(apiBaseUrl);

  async function pullChanges(email: string) {
    const { token } = await devClient.createTestLogin({ email });
    const { sessionToken } = await createApiClient({ apiBaseUrl, fetch }).verifySignInLink({
      token,
    });
    const client = createApiClient({ apiBaseUrl, fetch, sessionToken });
    let page = await client.pullChanges(0);
    const changes = page.changes;
    while (page.cursor < page.latestRevision) {
      page = await client.pullChanges(page.cursor);
      changes.push(...page.changes);
    }
    return changes;
  }

  return {
    ...devClient,

    /** Stores `records` as if another phone had pushed them. */
    async pushRecords(email: string, records: RecordsByEntity) {
      await devClient.createTestLogin({ email, records });
    },

    /** Resolves with the live records of `entity` that PostgreSQL holds for `email`. */
    async pullRecords<E extends Entity>(email: string, entity: E) {
      return (await pullChanges(email))
        .filter(change => change.entity === entity && change.deletedAt === null)
        .map(({ id, payload }) => ({ id, ...payload }) as EntityRecord<E>);
    },
  };
}
