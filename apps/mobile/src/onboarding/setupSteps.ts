import { z } from 'zod';

import { defineLocalValue, type DatabaseReader, type Store } from '../database';
import type { Notifier } from '../native';
import { readProfile } from '../profile';

const setupStepSchema = z.enum(['profile', 'notifications', 'consents']);
export type SetupStep = z.infer<typeof setupStepSchema>;

export interface SetupStepProps {
  /** The position in the onboarding, such as "Step 2 of 3". */
  progressLabel?: string;
  onComplete: () => void;
}

// Stored, so that an interrupted onboarding resumes at the same step.
const remainingSteps = defineLocalValue('remainingSetupSteps', z.array(setupStepSchema));

/** A returning user is asked only for this phone's notification permission. */
export async function listRemainingSteps(
  db: DatabaseReader,
  notifier: Notifier
): Promise<SetupStep[]> {
  const storedSteps = await remainingSteps.readValue(db);
  if (storedSteps) return storedSteps;
  if (!(await readProfile(db))) return setupStepSchema.options;
  return (await notifier.permission()) === 'undetermined' ? ['notifications'] : [];
}

/** Returns null for a returning user, whose only step is not part of the full sequence. */
export function getSetupPosition(
  steps: SetupStep[]
): { stepNumber: number; stepCount: number } | null {
  const allSteps = setupStepSchema.options;
  if (steps.at(-1) !== allSteps.at(-1)) return null;
  return { stepNumber: allSteps.length - steps.length + 1, stepCount: allSteps.length };
}

export function saveRemainingSteps(store: Store, steps: SetupStep[]): Promise<void> {
  return store.runTransaction(({ db }) => remainingSteps.writeValue(db, steps));
}
