import {
  changeSchema,
  profileSchema,
  SINGLETON_IDS,
  type CalendarDate,
  type Payload,
} from '@homnay/contracts';
import {
  addCredits,
  deductCredits,
  findOrCreateUser,
  getAccount,
  issueSignInToken,
  parseInput,
  storeChanges,
  updateConsents,
  withUserLock,
  type Services,
} from '@homnay/server';
import type { z } from 'zod';

import type { RecordSet, testLoginRequestSchema } from './contracts';
import { buildSampleData } from './sampleData';

const DEFAULT_PROFILE: Payload<'profile'> = {
  language: 'en',
  baseCurrency: 'VND',
  weightKg: null,
  activity: 'medium',
  wakeTime: '07:00',
  sleepTime: '23:00',
  personality: 'friendly',
};

async function getUserId({ database, clock }: Services, email: string): Promise<string> {
  return (await findOrCreateUser(database, email, clock.now())).id;
}

async function getProfile({ database }: Services, userId: string): Promise<Payload<'profile'>> {
  const record = await database.syncRecord.findFirst({ where: { userId, entity: 'profile' } });
  return profileSchema.parse(record?.payload ?? DEFAULT_PROFILE);
}

async function storeRecords(
  { database, clock }: Services,
  userId: string,
  records: RecordSet
): Promise<void> {
  const updatedAt = clock.now().getTime();
  const changes = Object.entries(records).flatMap(([entity, entityRecords]) =>
    entityRecords.map(({ id, ...payload }) =>
      parseInput(changeSchema, { entity, id, payload, updatedAt, deletedAt: null })
    )
  );
  await storeChanges(database, userId, changes);
}

export async function setCreditBalance(
  services: Services,
  email: string,
  credits: number
): Promise<void> {
  const userId = await getUserId(services, email);
  const entry = { userId, reason: 'grant', createdAt: services.clock.now() } as const;
  await withUserLock(services.database, userId, async transaction => {
    const difference = credits - (await getAccount(transaction, userId, entry.createdAt)).credits;
    const changeCredits = difference > 0 ? addCredits : deductCredits;
    await changeCredits(transaction, { ...entry, creditCount: Math.abs(difference) });
  });
}

/** Prepares the account, and returns a sign-in token without sending a mail. */
export async function createTestLogin(
  services: Services,
  { email, profile, consents, credits, records }: z.output<typeof testLoginRequestSchema>
): Promise<string> {
  const userId = await getUserId(services, email);
  await updateConsents(services, userId, consents);
  if (credits !== undefined) await setCreditBalance(services, email, credits);

  const profileRecord = {
    id: SINGLETON_IDS.profile,
    ...(await getProfile(services, userId)),
    ...profile,
  };
  await storeRecords(services, userId, { profile: profile ? [profileRecord] : [], ...records });
  return issueSignInToken(services, email);
}

export async function storeSampleData(
  services: Services,
  email: string,
  today: CalendarDate
): Promise<void> {
  const userId = await getUserId(services, email);
  const profile = await getProfile(services, userId);
  await storeRecords(services, userId, buildSampleData({ ...profile, today }));
}
