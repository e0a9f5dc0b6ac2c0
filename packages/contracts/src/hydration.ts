import { z } from 'zod';

import { RANGES } from './limits';
import { createIntegerSchema, localDateTimeSchema } from './primitives';

export const DRINK_TYPES = [
  'water',
  'tea',
  'coffee',
  'juice',
  'milk',
  'soda',
  'sports_drink',
  'beer',
  'wine',
  'other',
] as const;
export type DrinkType = (typeof DRINK_TYPES)[number];

export const drinkLogSchema = z.object({
  drinkType: z.enum(DRINK_TYPES),
  volumeMl: createIntegerSchema(RANGES.volumeMl),
  hydrationFactor: z.number().min(0).max(1),
  caffeineMg: z.int().nonnegative(),
  alcoholUnits: z.number().nonnegative(),
  loggedAt: localDateTimeSchema,
});

export const waterSettingsSchema = z.object({
  /** Null derives the goal from the profile. */
  goalMl: createIntegerSchema(RANGES.goalMl).nullable(),
  remindersEnabled: z.boolean(),
  remindEveryMin: createIntegerSchema(RANGES.remindEveryMin),
  quietFromSleep: z.boolean(),
});
