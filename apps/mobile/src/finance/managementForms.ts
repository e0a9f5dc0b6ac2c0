import {
  categorySchema,
  nameSchema,
  walletSchema,
  type CurrencyCode,
  type Payload,
} from '@homnay/contracts';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseAmountField, parseBalanceField, rejectField } from './amountInput';

type WalletFormValues = Omit<Payload<'wallet'>, 'openingBalanceMinor'> & { openingBalance: string };

export type CategoryFormValues = Pick<Payload<'category'>, 'icon' | 'archived'> & { name: string };

interface NameRules {
  /** The names in use. Pickers and the assistant tell records apart by name alone. */
  names: string[];
  /** Always accepted, because two phones can each have created a record with it. */
  currentName: string;
}

function createNameSchema(t: TFunction, { names, currentName }: NameRules): z.ZodString {
  const takenNames = new Set(names.map(name => name.toLowerCase()));
  takenNames.delete(currentName.toLowerCase());
  return nameSchema.refine(
    name => !takenNames.has(name.toLowerCase()),
    t('finance.fields.nameTaken')
  );
}

export function createWalletFormSchema(
  t: TFunction,
  nameRules: NameRules
): z.ZodType<Payload<'wallet'>, WalletFormValues> {
  return walletSchema
    .pick({ currency: true, archived: true })
    .extend({ name: createNameSchema(t, nameRules), openingBalance: z.string() })
    .transform(({ openingBalance, ...values }, context) => {
      const balance = parseBalanceField(t, openingBalance, values.currency);
      if (balance.isValid) return { ...values, openingBalanceMinor: balance.value };
      rejectField(context, 'openingBalance', balance.error);
      return z.NEVER;
    });
}

export function createCategoryFormSchema(
  t: TFunction,
  nameRules: NameRules
): z.ZodType<CategoryFormValues, CategoryFormValues> {
  return categorySchema
    .pick({ icon: true, archived: true })
    .extend({ name: createNameSchema(t, nameRules) });
}

export function createBudgetFormSchema(
  t: TFunction,
  currency: CurrencyCode
): z.ZodType<Omit<Payload<'budget'>, 'month'>, { categoryId: string | null; limit: string }> {
  return z
    .object({ categoryId: z.string().nullable(), limit: z.string() })
    .transform(({ categoryId, limit: limitText }, context) => {
      const limit = parseAmountField(t, limitText, currency);
      if (!limit.isValid) rejectField(context, 'limit', limit.error);
      if (!categoryId) rejectField(context, 'categoryId', t('common.validation.required'));
      if (limit.isValid && categoryId) return { categoryId, limitMinor: limit.value, currency };
      return z.NEVER;
    });
}
