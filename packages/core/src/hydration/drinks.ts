import type { DrinkLog, DrinkType } from '@homnay/contracts';

const CAFFEINE_SERVING_ML = 240;

/** A day's caffeine above this amount gets a notice. */
export const CAFFEINE_LIMIT_MG = 400;

interface DrinkProperties {
  defaultVolumeMl: number;
  hydrationFactor: number;
  caffeinePerServingMg?: number;
  alcoholPercent?: number;
}

const DRINKS: Record<DrinkType, DrinkProperties> = {
  water: { defaultVolumeMl: 250, hydrationFactor: 1 },
  tea: { defaultVolumeMl: 240, hydrationFactor: 0.9, caffeinePerServingMg: 47 },
  coffee: { defaultVolumeMl: 240, hydrationFactor: 0.8, caffeinePerServingMg: 95 },
  juice: { defaultVolumeMl: 250, hydrationFactor: 0.9 },
  milk: { defaultVolumeMl: 250, hydrationFactor: 0.9 },
  soda: { defaultVolumeMl: 330, hydrationFactor: 0.9, caffeinePerServingMg: 34 },
  sports_drink: { defaultVolumeMl: 500, hydrationFactor: 1 },
  beer: { defaultVolumeMl: 330, hydrationFactor: 0.6, alcoholPercent: 5 },
  wine: { defaultVolumeMl: 150, hydrationFactor: 0.3, alcoholPercent: 12 },
  other: { defaultVolumeMl: 250, hydrationFactor: 1 },
};

export function getDefaultVolumeMl(drinkType: DrinkType): number {
  return DRINKS[drinkType].defaultVolumeMl;
}

export function calculateDrinkContent(
  drinkType: DrinkType,
  volumeMl: number
): Pick<DrinkLog, 'hydrationFactor' | 'caffeineMg' | 'alcoholUnits'> {
  const { hydrationFactor, caffeinePerServingMg = 0, alcoholPercent = 0 } = DRINKS[drinkType];
  return {
    hydrationFactor,
    caffeineMg: Math.round((volumeMl * caffeinePerServingMg) / CAFFEINE_SERVING_ML),
    alcoholUnits: (volumeMl * alcoholPercent) / 1000,
  };
}
