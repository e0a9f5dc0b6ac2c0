import type { Change, ChatRequest, Consent, Entity, EntityRecord } from '@homnay/contracts';
import type { Generated, Kysely } from 'kysely';

import type { DerivedColumns } from './derivedColumns';
import type { FinanceTables } from './financeTables';
import type { JsonColumn } from './rowCodec';
import type { DraftTarget, ScanTables } from './scanTables';

/** One table per synced entity, named after it. A deleted record leaves only a tombstone. */
type RecordTables = {
  [E in Entity]: EntityRecord<E> & DerivedColumns<E> & { updatedAt: number };
};

export interface Tables extends RecordTables, FinanceTables, ScanTables {
  tombstone: { entity: Entity; id: string };
  pendingSync: {
    id: Generated<number>;
    entity: Entity;
    recordId: string;
    op: 'create' | 'update' | 'delete';
    payloadJson: JsonColumn<Change>;
    tries: Generated<number>;
    /** The server's reason. A rejected item is kept and not sent again. */
    rejection: string | null;
  };
  /** Photos taken on this phone that the server does not have. */
  pendingUpload: { mediaUrl: string; rejection: string | null };
  /** Consents that the user revoked and the server has not yet confirmed. */
  pendingRevocation: { id: Generated<number>; consent: Consent };
  /** A chat message that has no reply yet. Its `id` is the `requestId` of every attempt. */
  outgoingMessage: Pick<ChatRequest, 'text' | 'inputMode'> & {
    id: string;
    createdAt: number;
    draftTargetJson: JsonColumn<DraftTarget | null>;
  };
  localValue: { key: string; valueJson: JsonColumn<unknown> };
}

export type Database = Kysely<Tables>;

export type DatabaseReader = Pick<Database, 'selectFrom' | 'selectNoFrom' | 'with' | 'fn'>;
