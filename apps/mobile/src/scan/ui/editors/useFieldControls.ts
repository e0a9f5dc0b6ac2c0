import type { Box } from '@homnay/contracts';
import { useTranslation } from 'react-i18next';

import type { ScanEdits } from '../../../database';
import { useFormatDay, useFormatters } from '../../../i18n';
import { useToday } from '../../../state';
import { addDateSuggestions, listFieldValues, type Field } from '../../draft';
import type { DraftView } from '../../readDraft';

export type ScannedFieldName =
  'total' | 'merchant' | 'date' | 'currency' | 'transactionType' | 'title' | 'time';

/** A value that one tap gives to a field. */
export interface Choice {
  label: string;
  isSelected: boolean;
  edits: ScanEdits;
}

/** A field with its values formatted, so that chips, rows and the photo treat all fields alike. */
export interface FieldControl {
  name: ScannedFieldName;
  text: string | null;
  isUncertain: boolean;
  boxes: Box[];
  suggestions: Choice[];
  allChoices: Choice[];
  photoTargets: (Choice & { boxes: Box[] })[];
}

function buildControl<Value>(
  name: ScannedFieldName,
  field: Field<Value>,
  formatValue: (value: NonNullable<Value>) => string,
  buildEdits: (value: NonNullable<Value>) => ScanEdits
): FieldControl {
  const buildChoice = (value: NonNullable<Value>): Choice => ({
    label: formatValue(value),
    isSelected: value === field.value,
    edits: buildEdits(value),
  });
  return {
    name,
    text: field.value ? formatValue(field.value) : null,
    isUncertain: field.isUncertain,
    boxes: field.boxes,
    suggestions: field.suggestions.map(buildChoice),
    allChoices: listFieldValues(field).map(buildChoice),
    photoTargets: field.candidates.map(({ value, boxes }) => ({ ...buildChoice(value), boxes })),
  };
}

export function useFieldControls(draft: DraftView): FieldControl[] {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const dateControl = buildControl(
    'date',
    addDateSuggestions(draft, useToday()),
    formatDay,
    date => ({ date })
  );
  if (draft.kind === 'event') {
    return [
      buildControl('title', draft.title, String, title => ({ title })),
      dateControl,
      buildControl('time', draft.time, formatTime, time => ({ time })),
    ];
  }
  const currency = draft.currency.value;
  return [
    buildControl(
      'total',
      draft.total,
      amountMinor => formatMoney(amountMinor, currency),
      amountMinor => ({ total: { amountMinor, currency } })
    ),
    buildControl('merchant', draft.merchant, String, merchant => ({ merchant })),
    dateControl,
    buildControl('currency', draft.currency, String, code => ({ currency: code })),
    buildControl(
      'transactionType',
      draft.transactionType,
      type => t(`finance.types.${type}`),
      transactionType => ({ transactionType })
    ),
  ];
}
