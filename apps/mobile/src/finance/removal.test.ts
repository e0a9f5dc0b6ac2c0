import { expect, it } from 'vitest';

import { createFinanceSession } from '../../../../test/support/finance';
import { findRecord } from '../database';
import { countTransactions, deleteParentRecord } from './removal';

it.each([
  ['wallet', 'cash', 'bank'],
  ['category', 'expense:food', 'expense:other'],
] as const)(
  'deletes a used %s only together with a move of its transactions',
  async (entity, id, targetId) => {
    const { db, store, saveTransactions, saveWallets } = await createFinanceSession();
    await saveWallets({}, { id: 'bank' });
    await saveTransactions({}, {});

    await expect(deleteParentRecord(store, { entity, id }, null)).rejects.toThrow(
      'targetId is required'
    );
    expect(await findRecord(db, entity, id)).not.toBeNull();

    await deleteParentRecord(store, { entity, id }, targetId);
    expect(await findRecord(db, entity, id)).toBeNull();
    expect(await countTransactions(db, { entity, id: targetId })).toBe(2);
  }
);
