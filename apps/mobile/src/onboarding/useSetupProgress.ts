import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSaveMutation } from '../components';
import { useSession } from '../state';
import { listRemainingSteps, saveRemainingSteps, type SetupStep } from './setupSteps';

interface SetupProgress {
  remainingSteps: UseQueryResult<SetupStep[]>;
  completeStep: () => void;
}

/** Call after the first pull, which tells a new user from a returning one. */
export function useSetupProgress(): SetupProgress {
  const { notifier, store } = useSession();
  // Not a store query: saving the profile must not turn a new user into a returning one.
  const remainingSteps = useQuery({
    queryKey: ['setupSteps'],
    queryFn: () => listRemainingSteps(store.db, notifier),
  });
  const { mutate } = useSaveMutation(async () => {
    await saveRemainingSteps(store, remainingSteps.data?.slice(1) ?? []);
    await remainingSteps.refetch();
  });
  return { remainingSteps, completeStep: () => mutate() };
}
