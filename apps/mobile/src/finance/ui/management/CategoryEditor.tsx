import type { Category, TransactionType } from '@homnay/contracts';
import { StatusLine, SwitchRow } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildUpsert } from '../../../database';
import { EditorScreen, FormTextField, useField, useValidatedForm } from '../../../forms';
import { useSession } from '../../../state';
import { getCategoryName } from '../../categories';
import { createCategoryFormSchema, type CategoryFormValues } from '../../managementForms';
import { useCategoryOptions } from '../fields';
import { useWriteMutation } from '../useWriteMutation';
import { IconPicker } from './IconPicker';
import { RemoveButton } from './RemoveButton';

const EMPTY_CATEGORY = { name: '', icon: 'other', defaultKey: null, archived: false };

interface CategoryEditorProps {
  title: string;
  kind: TransactionType;
  /** Absent for a new category. */
  categoryId?: string;
  categories: Category[];
}

export function CategoryEditor({
  title,
  kind,
  categoryId,
  categories,
}: CategoryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { generateId, store } = useSession();
  const [category] = useState<Category>(
    () =>
      categories.find(item => item.id === categoryId) ?? {
        ...EMPTY_CATEGORY,
        id: generateId(),
        kind,
      }
  );
  const currentName = getCategoryName(t, category);
  const names = categories.filter(item => item.kind === kind).map(item => getCategoryName(t, item));
  const form = useValidatedForm(createCategoryFormSchema(t, { names, currentName }), {
    name: currentName,
    icon: category.icon,
    archived: category.archived,
  });
  const icon = useField(form.control, 'icon');
  const archived = useField(form.control, 'archived');
  const options = useCategoryOptions(kind, null);
  const { mutate, status } = useWriteMutation();
  const isFallback = category.defaultKey === 'other';
  const isRemovable = categoryId !== undefined && !isFallback;

  function saveCategory(values: CategoryFormValues): void {
    // A default category that is not renamed keeps following the language.
    const name = values.name === currentName ? category.name : values.name;
    mutate(() => store.writeRecords([buildUpsert('category', { ...category, ...values, name })]));
  }

  return (
    <EditorScreen
      {...{ title, form, status }}
      onSubmit={saveCategory}
      actions={
        isRemovable && (
          <RemoveButton
            record={{ entity: 'category', id: category.id }}
            name={currentName}
            options={options}
            onRemove={mutate}
          />
        )
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('finance.fields.name')}
        autoFocus={!categoryId}
      />
      <IconPicker {...icon} />
      {isRemovable && (
        <SwitchRow
          {...archived}
          label={t('finance.archived')}
          description={t('finance.removal.archiveHint')}
        />
      )}
      {isFallback && <StatusLine message={t('finance.categories.fallbackHint')} />}
    </EditorScreen>
  );
}
