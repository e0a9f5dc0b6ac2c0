export { buildDrinkLog } from './drinkLog';
export { readWaterProgress, readWaterSchedule, readWaterSettings } from './queries';
