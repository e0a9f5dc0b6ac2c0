import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSaveMutation } from '../../components';
import { useSession } from '../../state';
import { listRemainingSteps, saveRemainingSteps, type SetupStep } from '../setupSteps';

interface SetupProgress {
  remainingSteps: UseQueryResult<SetupStep[]>;
  /** Idempotent, so that a double tap cannot complete the next step too. */
  completeStep: (step: SetupStep) => void;
}

/** Call after the first pull, which tells a new user from a returning one. */
export function useSetupProgress(): SetupProgress {
  const { notifier, store } = useSession();
  // Not a store query: saving the profile must not turn a new user into a returning one.
  const remainingSteps = useQuery({
    queryKey: ['setupSteps'],
    queryFn: () => listRemainingSteps(store.db, notifier),
  });
  const { mutate: completeStep } = useSaveMutation(async (completedStep: SetupStep) => {
    const steps = remainingSteps.data?.filter(step => step !== completedStep) ?? [];
    await saveRemainingSteps(store, steps);
    await remainingSteps.refetch();
  });
  return { remainingSteps, completeStep };
}
