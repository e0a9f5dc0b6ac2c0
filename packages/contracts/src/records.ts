import { z } from 'zod';

import { eventSchema } from './calendar';
import { categorySchema } from './categories';
import { chatMessageSchema, conversationSummarySchema } from './conversation';
import { budgetSchema, transactionSchema, walletSchema } from './finance';
import { drinkLogSchema, waterSettingsSchema } from './hydration';
import { profileSchema } from './profile';
import { memorySchema, relationshipSchema } from './relationship';

/** The payload schema of each synced entity. */
export const PAYLOAD_SCHEMAS = {
  profile: profileSchema,
  wallet: walletSchema,
  category: categorySchema,
  transaction: transactionSchema,
  budget: budgetSchema,
  drinkLog: drinkLogSchema,
  waterSettings: waterSettingsSchema,
  event: eventSchema,
  relationship: relationshipSchema,
  memory: memorySchema,
  chatMessage: chatMessageSchema,
  conversationSummary: conversationSummarySchema,
} as const;

export const entitySchema = z.object(PAYLOAD_SCHEMAS).keyof();
export type Entity = z.infer<typeof entitySchema>;
export const ENTITIES = entitySchema.options;

/** Ids of the entities that have one record per user. */
export const SINGLETON_IDS = {
  profile: 'profile',
  waterSettings: 'waterSettings',
  relationship: 'relationship',
  conversationSummary: 'conversationSummary',
} as const satisfies Partial<Record<Entity, string>>;

export type Payload<E extends Entity> = z.infer<(typeof PAYLOAD_SCHEMAS)[E]>;
export type EntityRecord<E extends Entity> = Payload<E> & { id: string };

export type Profile = EntityRecord<'profile'>;
export type Wallet = EntityRecord<'wallet'>;
export type Category = EntityRecord<'category'>;
export type Transaction = EntityRecord<'transaction'>;
export type Budget = EntityRecord<'budget'>;
export type DrinkLog = EntityRecord<'drinkLog'>;
export type WaterSettings = EntityRecord<'waterSettings'>;
export type CalendarEvent = EntityRecord<'event'>;
export type Relationship = EntityRecord<'relationship'>;
export type Memory = EntityRecord<'memory'>;
export type ChatMessage = EntityRecord<'chatMessage'>;
