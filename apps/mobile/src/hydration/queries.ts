import {
  SINGLETON_IDS,
  type CalendarDate,
  type DrinkLog,
  type WaterSettings,
} from '@homnay/contracts';
import {
  calculateWaterGoal,
  fromEpochDay,
  joinDateTime,
  toEpochDay,
  type WaterSchedule,
} from '@homnay/core';
import { sql } from 'kysely';

import { findRecord, selectRecords, type DatabaseReader } from '../database';
import { readProfile } from '../profile';

const DEFAULT_WATER_SETTINGS: WaterSettings = {
  id: SINGLETON_IDS.waterSettings,
  goalMl: null,
  remindersEnabled: true,
  remindEveryMin: 120,
  quietFromSleep: true,
};

const ZERO_INTAKE = { hydrationMl: 0, caffeineMg: 0, alcoholUnits: 0 };

export interface DailyIntake {
  date: CalendarDate;
  /** The sum of each volume times its hydration factor. */
  hydrationMl: number;
  caffeineMg: number;
  alcoholUnits: number;
}

export interface WaterProgress extends DailyIntake {
  goalMl: number;
}

export async function readWaterSettings(db: DatabaseReader): Promise<WaterSettings> {
  return (
    (await findRecord(db, 'waterSettings', SINGLETON_IDS.waterSettings)) ?? DEFAULT_WATER_SETTINGS
  );
}

async function readWaterGoal(db: DatabaseReader): Promise<number> {
  const { goalMl } = await readWaterSettings(db);
  return (
    goalMl ?? calculateWaterGoal((await readProfile(db)) ?? { weightKg: null, activity: 'low' })
  );
}

/** Lists the `dayCount` days that end on `lastDate`, oldest first. */
export async function listDailyIntake(
  db: DatabaseReader,
  lastDate: CalendarDate,
  dayCount: number
): Promise<DailyIntake[]> {
  const firstDay = toEpochDay(lastDate) - dayCount + 1;
  const rows = await db
    .selectFrom('drinkLog')
    .select(({ fn }) => [
      sql<CalendarDate>`substr(loggedAt, 1, 10)`.as('date'),
      sql<number>`round(sum(volumeMl * hydrationFactor))`.as('hydrationMl'),
      fn.sum<number>('caffeineMg').as('caffeineMg'),
      fn.sum<number>('alcoholUnits').as('alcoholUnits'),
    ])
    .where('loggedAt', '>=', fromEpochDay(firstDay))
    .where('loggedAt', '<=', joinDateTime(lastDate, '23:59'))
    .groupBy('date')
    .execute();
  return Array.from({ length: dayCount }, (_, index) => {
    const date = fromEpochDay(firstDay + index);
    return rows.find(row => row.date === date) ?? { date, ...ZERO_INTAKE };
  });
}

export async function readWaterProgress(
  db: DatabaseReader,
  date: CalendarDate
): Promise<WaterProgress> {
  const [intake = ZERO_INTAKE] = await listDailyIntake(db, date, 1);
  return { ...intake, date, goalMl: await readWaterGoal(db) };
}

/** Lists the drinks of `date`, latest first. */
export function listDrinks(db: DatabaseReader, date: CalendarDate): Promise<DrinkLog[]> {
  return selectRecords(db, 'drinkLog')
    .where('loggedAt', '>=', date)
    .where('loggedAt', '<=', joinDateTime(date, '23:59'))
    .orderBy('loggedAt', 'desc')
    .orderBy('updatedAt', 'desc')
    .execute();
}

/** Resolves with null while water reminders are off. */
export async function readWaterSchedule(
  db: DatabaseReader,
  today: CalendarDate
): Promise<WaterSchedule | null> {
  const profile = await readProfile(db);
  const settings = await readWaterSettings(db);
  if (!profile || !settings.remindersEnabled) return null;
  const goalMl = await readWaterGoal(db);
  const recentDays = await listDailyIntake(db, today, 2);
  const goalMetDay = recentDays.filter(day => day.hydrationMl >= goalMl).pop();
  return { ...profile, ...settings, goalMetDate: goalMetDay?.date ?? null };
}
