import type { ChatContext, Language } from '@homnay/contracts';
import { toLocalDateTime } from '@homnay/core';
import type { TFunction } from 'i18next';

import { getCategoryName, listCategories, listWallets } from '../finance';
import { readProfile } from '../profile';
import type { Session } from '../state';

/** Collects what the assistant needs to resolve dates, amounts and names in a message. */
export async function readChatContext(
  { clock, getDeviceLocale, store }: Pick<Session, 'clock' | 'getDeviceLocale' | 'store'>,
  { language, t }: { language: Language; t: TFunction }
): Promise<ChatContext> {
  const profile = await readProfile(store.db);
  if (!profile) throw new Error('readChatContext requires a profile record');
  const wallets = await listWallets(store.db);
  const categories = await listCategories(store.db);
  return {
    now: toLocalDateTime(clock.now()),
    language,
    region: getDeviceLocale().region,
    baseCurrency: profile.baseCurrency,
    personality: profile.personality,
    wallets: wallets.filter(wallet => !wallet.archived).map(({ id, name }) => ({ id, name })),
    categories: categories
      .filter(category => !category.archived)
      .map(category => {
        const { id, kind, defaultKey } = category;
        return { id, kind, defaultKey, name: getCategoryName(t, category) };
      }),
    openDraft: null,
  };
}
