import type { UseMutationResult } from '@tanstack/react-query';

import { useSaveMutation } from '../../components';

type Write = () => Promise<void>;

/** One mutation for an editor's Save and Delete, so that either one closes the screen. */
export function useWriteMutation(): UseMutationResult<void, Error, Write> {
  return useSaveMutation((write: Write) => write());
}
