import {
  calendarDateSchema,
  consentSchema,
  emailSchema,
  entitySchema,
  idSchema,
  profileSchema,
} from '@homnay/contracts';
import { z } from 'zod';

/** `timeout` answers 504 after a second, and `stall` waits for the deadline or a cancellation. */
const ASSISTANT_MODES = [
  'off',
  'canned',
  'insufficient_credits',
  'timeout',
  'server_error',
  'stall',
] as const;
export type AssistantMode = (typeof ASSISTANT_MODES)[number];

export interface InboxMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  link: string;
  token: string;
  receivedAt: number;
}

/** Records by entity, each a payload with its `id`. */
const recordSetSchema = z.partialRecord(entitySchema, z.array(z.looseObject({ id: idSchema })));
export type RecordSet = z.infer<typeof recordSetSchema>;

const userRequestSchema = z.object({ email: emailSchema });
const creditsSchema = z.int().min(0).max(1_000_000);

export const testLoginRequestSchema = userRequestSchema.extend({
  /** Merged over the user's profile, or a default one. Without it a new user sees onboarding. */
  profile: profileSchema.partial().optional(),
  consents: z.partialRecord(consentSchema, z.boolean()).default({}),
  credits: creditsSchema.optional(),
  records: recordSetSchema.default({}),
});
export type TestLoginRequest = z.input<typeof testLoginRequestSchema>;

export const creditsRequestSchema = userRequestSchema.extend({ credits: creditsSchema });

export const assistantModeRequestSchema = userRequestSchema.extend({
  mode: z.enum(ASSISTANT_MODES),
});

export const sampleDataRequestSchema = userRequestSchema.extend({ today: calendarDateSchema });
