import type { ActivityLevel, Profile } from '@homnay/contracts';

const DEFAULT_GOAL_ML = 2000;
const GOAL_ML_PER_KG = 33;
const GOAL_STEP_ML = 50;
const ACTIVITY_INCREMENTS_ML: Record<ActivityLevel, number> = { low: 0, medium: 250, high: 500 };

export function calculateWaterGoal({
  weightKg,
  activity,
}: Pick<Profile, 'weightKg' | 'activity'>): number {
  if (weightKg === null) return DEFAULT_GOAL_ML;
  const goalMl = weightKg * GOAL_ML_PER_KG + ACTIVITY_INCREMENTS_ML[activity];
  return Math.round(goalMl / GOAL_STEP_ML) * GOAL_STEP_ML;
}
