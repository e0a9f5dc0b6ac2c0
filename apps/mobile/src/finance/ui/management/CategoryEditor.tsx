import type { Category, TransactionType } from '@homnay/contracts';
import { StatusLine } from '@homnay/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildUpsert, type RecordWrite } from '../../../database';
import { FormTextField, useField, useValidatedForm } from '../../../forms';
import { useSession } from '../../../state';
import { getCategoryName, useCategories } from '../../categories';
import { createCategoryFormSchema, type CategoryFormValues } from '../../managementForms';
import { useCategoryOptions } from '../fields';
import { ArchiveField } from './ArchiveField';
import { IconPicker } from './IconPicker';
import { ParentEditorScreen } from './ParentEditorScreen';

const EMPTY_CATEGORY = { name: '', icon: 'other', defaultKey: null, archived: false };

interface CategoryEditorProps {
  title: string;
  kind: TransactionType;
  /** Null for a new category. */
  stored: Category | null;
}

export function CategoryEditor({ title, kind, stored }: CategoryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useSession();
  const { data: categories = [] } = useCategories();
  const [category] = useState(() => stored ?? { ...EMPTY_CATEGORY, id: generateId(), kind });
  const { id, defaultKey } = category;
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
  const isFallback = defaultKey === 'other';
  // No category that the user creates can take over the role of these two.
  const isDeletable = stored !== null && !isFallback && defaultKey !== 'transfer';

  function buildWrite(values: CategoryFormValues): RecordWrite {
    // A default category that is not renamed keeps following the language.
    const name = values.name === currentName ? category.name : values.name;
    return buildUpsert('category', { ...category, ...values, name });
  }

  return (
    <ParentEditorScreen
      {...{ title, form, buildWrite }}
      removal={
        isDeletable ? { record: { entity: 'category', id }, name: currentName, options } : null
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('finance.fields.name')}
        autoFocus={!stored}
      />
      <IconPicker {...icon} />
      {stored && !isFallback && <ArchiveField {...archived} />}
      {isFallback && <StatusLine message={t('finance.categories.fallbackHint')} />}
    </ParentEditorScreen>
  );
}
