import { expect, it } from 'vitest';

import { TEST_PROFILE } from '../../../../test/support/dailyLife';
import { createTestSession } from '../../../../test/support/phone';
import { buildUpsert } from '../database';
import { buildDrinkLog, type DrinkFields } from './drinkLog';
import { listDailyIntake, readWaterProgress, readWaterSettings } from './queries';

it('sums each calendar day and fills days without drinks with zero', async () => {
  const session = await createTestSession();
  const drinks: DrinkFields[] = [
    { drinkType: 'water', loggedAt: '2027-03-07T23:59' },
    { drinkType: 'coffee', loggedAt: '2027-03-08T00:00' },
    { drinkType: 'wine', loggedAt: '2027-03-10T23:59' },
    { drinkType: 'tea', volumeMl: 333 },
    { drinkType: 'water', loggedAt: '2027-03-11T00:00' },
  ];
  await session.store.writeRecords(
    drinks.map(drink => buildUpsert('drinkLog', buildDrinkLog(session, drink)))
  );

  expect(await listDailyIntake(session.store.db, '2027-03-10', 3)).toEqual([
    { date: '2027-03-08', hydrationMl: 192, caffeineMg: 95, alcoholUnits: 0 },
    { date: '2027-03-09', hydrationMl: 0, caffeineMg: 0, alcoholUnits: 0 },
    { date: '2027-03-10', hydrationMl: 345, caffeineMg: 65, alcoholUnits: 1.8 },
  ]);
});

it.each([
  [null, 2300],
  [3000, 3000],
])('resolves the goalMl setting %s to %i', async (goalMl, expectedGoalMl) => {
  const { store } = await createTestSession();
  await store.writeRecords([
    buildUpsert('profile', { ...TEST_PROFILE, weightKg: 70 }),
    buildUpsert('waterSettings', { ...(await readWaterSettings(store.db)), goalMl }),
  ]);
  expect(await readWaterProgress(store.db, '2027-03-10')).toMatchObject({
    hydrationMl: 0,
    goalMl: expectedGoalMl,
  });
});
