import type { Account, Profile } from '@homnay/contracts';

import { createRequiredContext } from '../state';

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');
