import type { Action, ActionOf, ActionResult, EntityRecord } from '@homnay/contracts';
import type { TFunction } from 'i18next';

import { buildEvent } from '../calendar';
import { buildUpsert, type StoreTransaction } from '../database';
import { buildTransaction, resolveWallet } from '../finance';
import { buildDrinkLog } from '../hydration';
import type { Services } from '../native';
import { buildMemory } from '../relationship';

type ActionServices = Pick<Services, 'clock' | 'generateId' | 'isOnline'> & { t: TFunction };

/** Rejects with a `ConversionError` when a transaction's currency cannot be converted. */
export function executeAction(
  transaction: StoreTransaction,
  services: ActionServices,
  action: Action
): Promise<ActionResult> {
  async function addRecord<E extends ActionResult['entity']>(
    entity: E,
    record: EntityRecord<E>,
    createdWalletId: string | null = null
  ): Promise<ActionResult> {
    await transaction.writeRecords([buildUpsert(entity, record)]);
    const executedAt = services.clock.now().getTime();
    return { entity, recordIds: [record.id], createdWalletId, executedAt };
  }

  async function addTransaction(fields: ActionOf<'add_transaction'>): Promise<ActionResult> {
    const { wallet, isCreated } = await resolveWallet(transaction, services, fields);
    const record = await buildTransaction(transaction.db, services, {
      ...fields,
      type: fields.transactionType,
      walletId: wallet.id,
      source: 'chat',
    });
    return addRecord('transaction', record, isCreated ? wallet.id : null);
  }

  switch (action.type) {
    case 'add_transaction':
      return addTransaction(action);
    case 'add_drink':
      return addRecord('drinkLog', buildDrinkLog(services, action));
    case 'add_event':
      return addRecord('event', buildEvent(services, action));
    case 'set_reminder':
      return addRecord(
        'event',
        buildEvent(services, { ...action, end: action.start, reminderMin: 0 })
      );
    case 'add_memory':
      return addRecord('memory', buildMemory(services, action));
  }
}
