import { DRINK_TYPES, drinkLogSchema, RANGES, type DrinkLog } from '@homnay/contracts';
import { Button, Sheet, StatusLine } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormTextField,
  SelectField,
  useField,
  useSubmitHandler,
  useValidatedForm,
} from '../../forms';
import { VOLUME_UNITS } from '../unitInput';
import { DRINK_ICONS } from './drinkIcons';
import { createQuantitySchema } from './quantitySchema';
import { useSaveDrink } from './useSaveDrink';

interface DrinkFormProps {
  /** Omit it to add a drink. */
  drink?: DrinkLog;
  onClose: () => void;
}

interface DrinkSheetProps extends DrinkFormProps {
  visible: boolean;
  closeLabel: string;
}

export function DrinkSheet({ drink, ...sheetProps }: DrinkSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t(drink ? 'hydration.editDrink' : 'hydration.addDrink')}>
      <DrinkForm drink={drink} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function DrinkForm({ drink, onClose }: DrinkFormProps): ReactElement {
  const { t } = useTranslation();
  const volumeMl = createQuantitySchema(
    drinkLogSchema.shape.volumeMl,
    RANGES.volumeMl,
    VOLUME_UNITS,
    t('hydration.volumeRange', RANGES.volumeMl)
  );
  const form = useValidatedForm(drinkLogSchema.pick({ drinkType: true }).extend({ volumeMl }), {
    drinkType: drink?.drinkType ?? 'water',
    volumeMl: String(drink?.volumeMl ?? ''),
  });
  const drinkType = useField(form.control, 'drinkType');
  const mutation = useSaveDrink();
  const submitForm = useSubmitHandler(
    form,
    values => mutation.mutate({ ...drink, ...values }, { onSuccess: onClose }),
    mutation.isPending || mutation.isSuccess
  );

  return (
    <>
      <SelectField
        {...drinkType}
        label={t('hydration.drinkLabel')}
        options={DRINK_TYPES.map(value => ({
          value,
          icon: DRINK_ICONS[value],
          label: t(`hydration.drinks.${value}`),
        }))}
      />
      <FormTextField
        control={form.control}
        name="volumeMl"
        label={t('hydration.volumeLabel')}
        suffix={t('hydration.volumeUnit')}
        inputMode="numeric"
        autoFocus={!drink}
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {mutation.isError && <StatusLine tone="danger" message={t('common.errors.saveFailed')} />}
      <Button label={t('common.save')} loading={mutation.isPending} onPress={submitForm} />
    </>
  );
}
