import { z } from 'zod';

import { RANGES } from './limits';
import { currencyCodeSchema, languageSchema, timeOfDaySchema } from './primitives';

export const ACTIVITY_LEVELS = ['low', 'medium', 'high'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export const PERSONALITIES = ['friendly', 'professional', 'playful', 'concise'] as const;
export type Personality = (typeof PERSONALITIES)[number];

export const profileSchema = z.object({
  language: languageSchema,
  baseCurrency: currencyCodeSchema,
  weightKg: z.number().min(RANGES.weightKg.min).max(RANGES.weightKg.max).nullable(),
  activity: z.enum(ACTIVITY_LEVELS),
  wakeTime: timeOfDaySchema,
  sleepTime: timeOfDaySchema,
  personality: z.enum(PERSONALITIES),
});
