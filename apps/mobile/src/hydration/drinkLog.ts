import type { DrinkLog, DrinkType, LocalDateTime } from '@homnay/contracts';
import { calculateDrinkContent, getDefaultVolumeMl, toLocalDateTime } from '@homnay/core';

import type { Services } from '../native';

export interface DrinkFields {
  id?: string;
  drinkType: DrinkType;
  volumeMl?: number | null;
  loggedAt?: LocalDateTime | null;
}

/** Defaults to a new id, the drink's usual volume and the current time. */
export function buildDrinkLog(
  { clock, generateId }: Pick<Services, 'clock' | 'generateId'>,
  fields: DrinkFields
): DrinkLog {
  const { drinkType } = fields;
  const volumeMl = fields.volumeMl ?? getDefaultVolumeMl(drinkType);
  return {
    id: fields.id ?? generateId(),
    drinkType,
    volumeMl,
    loggedAt: fields.loggedAt ?? toLocalDateTime(clock.now()),
    ...calculateDrinkContent(drinkType, volumeMl),
  };
}
