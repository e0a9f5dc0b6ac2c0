import { useToast } from '@homnay/design';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api';

/** A mutation that tells the user when it fails. */
export function useSaveMutation<Result, Input = void>(
  save: (input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const showToast = useToast();
  return useMutation({
    mutationFn: (input: Input) => save(input),
    onError: error => {
      const messageKey = error instanceof ApiError ? 'unreachable' : 'saveFailed';
      showToast({ message: t(`common.errors.${messageKey}`) });
    },
  });
}
