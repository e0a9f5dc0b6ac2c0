import { ENTITIES, type Entity } from '@homnay/contracts';

/** Keeps the widest table's statement below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

/** Splits `items` into batches that each fit one statement on one entity's table. */
export function* batchByEntity<Item extends { entity: Entity }>(
  items: readonly Item[]
): Generator<[Entity, Item[]]> {
  for (const entity of ENTITIES) {
    const entityItems = items.filter(item => item.entity === entity);
    for (let offset = 0; offset < entityItems.length; offset += BATCH_SIZE) {
      yield [entity, entityItems.slice(offset, offset + BATCH_SIZE)];
    }
  }
}
