import { titleSchema, type CurrencyCode } from '@homnay/contracts';
import { formatAmountInput } from '@homnay/core';
import { Button, Row, Sheet } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DraftItem } from '../../../database';
import { parseBalanceField } from '../../../finance';
import { AmountField } from '../../../finance/ui';
import { FormTextField, useField, useValidatedForm } from '../../../forms';
import { createAmountSchema } from './amountSchema';

const NEW_ITEM = { quantity: null, categoryId: null, isExcluded: false };

interface ItemSheetProps {
  /** Absent for a new item. */
  item: DraftItem | undefined;
  currency: CurrencyCode;
  /** Receives null to remove the item. */
  onSubmit: (item: DraftItem | null) => void;
  onClose: () => void;
}

export function ItemSheet({ item, currency, onSubmit, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(
    z.object({
      name: titleSchema,
      amount: createAmountSchema(text => parseBalanceField(t, text, currency)),
    }),
    { name: item?.name ?? '', amount: item ? formatAmountInput({ ...item, currency }) : '' }
  );
  const submitForm = handleSubmit(({ name, amount }) =>
    onSubmit({ ...NEW_ITEM, ...item, name, amountMinor: amount })
  );
  return (
    <Sheet
      visible
      title={t(item ? 'scan.items.edit' : 'scan.items.add')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('finance.fields.name')} />
      <AmountField
        {...useField(control, 'amount')}
        label={t('finance.fields.amount')}
        currency={currency}
        suffix={currency}
        signed
        selectTextOnFocus
      />
      <Row gap="sm" align="stretch">
        {item && (
          <Button
            variant="secondary"
            label={t('common.remove')}
            flex={1}
            onPress={() => onSubmit(null)}
          />
        )}
        <Button label={t('common.done')} flex={2} onPress={() => void submitForm()} />
      </Row>
    </Sheet>
  );
}
