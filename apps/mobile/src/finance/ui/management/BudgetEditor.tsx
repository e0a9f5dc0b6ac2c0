import type { Payload, YearMonth } from '@homnay/contracts';
import { formatAmountInput, isTransferCategory } from '@homnay/core';
import { StatusLine } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../../../components';
import {
  DeleteButton,
  EditorScreen,
  SelectField,
  useField,
  useValidatedForm,
} from '../../../forms';
import { useFormatters } from '../../../i18n';
import { useProfile } from '../../../profile';
import { useSession } from '../../../state';
import { saveBudget, type BudgetStatus } from '../../budgets';
import { createBudgetFormSchema } from '../../managementForms';
import { FormAmountField, useCategoryOptions } from '../fields';

interface BudgetEditorProps {
  title: string;
  month: YearMonth;
  /** Absent for a new budget. */
  categoryId?: string;
  /** The budgets of `month`. */
  budgets: BudgetStatus[];
}

export function BudgetEditor({
  title,
  month,
  categoryId,
  budgets,
}: BudgetEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { store } = useSession();
  const { baseCurrency: currency } = useProfile();
  // Saving changes `budgets` while the screen is still closing.
  const [limits] = useState(
    () => new Map(budgets.map(budget => [budget.categoryId, budget.limitMinor]))
  );
  const amountMinor = categoryId === undefined ? undefined : limits.get(categoryId);
  const form = useValidatedForm(createBudgetFormSchema(t, currency), {
    categoryId: categoryId ?? null,
    limit: amountMinor ? formatAmountInput({ amountMinor, currency }) : '',
  });
  const category = useField(form.control, 'categoryId');
  const options = useCategoryOptions('expense', null).filter(
    ({ value }) => !limits.has(value) && !isTransferCategory(value)
  );
  const { mutate, status } = useSaveMutation((budget: Omit<Payload<'budget'>, 'month'>) =>
    saveBudget(store, { ...budget, month })
  );

  return (
    <EditorScreen
      {...{ title, form, status }}
      onSubmit={mutate}
      actions={
        categoryId !== undefined && (
          <DeleteButton
            title={t('finance.budgets.deleteTitle')}
            message={t('finance.budgets.deleteMessage')}
            onConfirm={() => mutate({ categoryId, currency, limitMinor: null })}
          />
        )
      }
    >
      {categoryId === undefined && (
        <SelectField
          {...category}
          label={t('finance.fields.category')}
          placeholder={t('finance.transactions.chooseCategory')}
          options={options}
        />
      )}
      <FormAmountField
        control={form.control}
        name="limit"
        label={t('finance.budgets.limit')}
        currency={currency}
        suffix={currency}
      />
      <StatusLine message={t('finance.budgets.appliesFrom', { month: formatMonth(month) })} />
    </EditorScreen>
  );
}
