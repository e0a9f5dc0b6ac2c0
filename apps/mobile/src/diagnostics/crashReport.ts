import { crashReportSchema, type CrashReport } from '@homnay/contracts';

import { ApiError } from '../api';
import type { Services } from '../native';
import { readAccount } from '../profile';
import type { Session } from '../state';

const MAX_FRAME_COUNT = 30;
const STACK_FRAME = /^\s+at .{1,280}$/gm;

function buildCrashReport(error: unknown, { platform, version }: Services['appInfo']): CrashReport {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  return crashReportSchema.parse({
    errorName: name,
    // A stack starts with the message, which can quote user data over several lines.
    stackFrames: stack.replace(message, '').match(STACK_FRAME)?.slice(0, MAX_FRAME_COUNT) ?? [],
    platform,
    appVersion: version,
  });
}

/** Sends nothing without the user's consent, or for a failed request. Never rejects. */
export async function reportCrash(
  { api, appInfo, store }: Pick<Session, 'api' | 'appInfo' | 'store'>,
  error: unknown
): Promise<void> {
  if (error instanceof ApiError) return;
  try {
    const account = await readAccount(store.db);
    if (account?.consents.diagnostics) await api.reportCrash(buildCrashReport(error, appInfo));
  } catch {
    // A report that cannot be sent is dropped, since its failure has nowhere to be reported.
  }
}
