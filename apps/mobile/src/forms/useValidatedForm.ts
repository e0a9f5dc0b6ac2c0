import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (!issue.input) return t('common.validation.required');
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('common.validation.tooLong', { max: Number(issue.maximum) });
  }
  const isEmail = issue.code === 'invalid_format' && issue.format === 'email';
  return t(isEmail ? 'common.validation.email' : 'common.validation.invalid');
}

/** A form whose issues are translated, unless `schema` gives a message of its own. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input & DefaultValues<Input>>
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: issue => translateIssue(t, issue) }),
    defaultValues,
  });
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** Returns the props that connect a controlled input to one field of a form. */
export function useField<Input extends FieldValues, Name extends FieldPath<Input>, Output>(
  control: Control<Input, unknown, Output>,
  name: Name
): FieldBinding<FieldPathValue<Input, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
