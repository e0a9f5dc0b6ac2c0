import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Returns a press handler that validates `form` and calls `onSubmit`, unless `isBusy`. Disabling the
 * button is not enough: both taps of a double tap can arrive before the next render.
 */
export function useSubmitHandler<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => void,
  isBusy: boolean
): () => void {
  const isBlockedRef = useRef(isBusy);
  const { submitCount } = form.formState;
  useEffect(() => {
    isBlockedRef.current = isBusy;
  }, [isBusy, submitCount]);

  function submitValues(values: Output): void {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    onSubmit(values);
  }

  return () => void form.handleSubmit(submitValues)();
}
