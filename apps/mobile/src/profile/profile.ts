import { SINGLETON_IDS, type Payload, type Profile } from '@homnay/contracts';

import { buildUpsert, findRecord, type DatabaseReader, type Store } from '../database';

/** Resolves with null until the user has completed the profile step of onboarding. */
export function readProfile(db: DatabaseReader): Promise<Profile | null> {
  return findRecord(db, 'profile', SINGLETON_IDS.profile);
}

export function saveProfile(store: Store, profile: Payload<'profile'>): Promise<void> {
  return store.writeRecords([buildUpsert('profile', { ...profile, id: SINGLETON_IDS.profile })]);
}
