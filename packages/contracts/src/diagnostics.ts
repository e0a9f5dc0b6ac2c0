import { z } from 'zod';

import { createTextSchema } from './primitives';

/**
 * Body of `POST /diagnostics/crashes`, which responds with 204. It has no field for the error's
 * message, which can quote user data.
 */
export const crashReportSchema = z.object({
  errorName: createTextSchema(100),
  stackFrames: z.array(createTextSchema(300)).max(50),
  platform: createTextSchema(20),
  appVersion: createTextSchema(20),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
