export { CAFFEINE_LIMIT_MG, calculateDrinkContent, getDefaultVolumeMl } from './drinks';
export { calculateWaterGoal } from './goal';
