import { TRANSACTION_TYPES } from '@homnay/contracts';
import { Chip, SegmentedControl } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../components';
import { CurrencySheet } from '../../../forms';
import { useProfile } from '../../../profile';
import type { TransactionDraftView } from '../../readDraft';
import { useScanCommands } from '../useScanCommands';
import { ChipRow } from './ChoiceChips';
import type { EditorProps } from './editorProps';
import { AmountForm } from './ValueForms';
import { ValueSheet } from './ValueSheets';

/** Both apply at once and leave the sheet open, so that a typed amount is not lost. */
function TypeAndCurrency({ draft }: { draft: TransactionDraftView }): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useProfile();
  const { applyEdits } = useScanCommands(draft.scan);
  const currencySheet = useDisclosure();
  const { suggestions, value: selectedCurrency } = draft.currency;
  const currencies = [...new Set([...suggestions, baseCurrency, selectedCurrency])];
  return (
    <>
      <SegmentedControl
        label={t('scan.fields.transactionType')}
        options={TRANSACTION_TYPES.map(value => ({ value, label: t(`finance.types.${value}`) }))}
        value={draft.transactionType.value}
        onChange={transactionType => applyEdits({ transactionType })}
      />
      <ChipRow>
        {currencies.map(currency => (
          <Chip
            key={currency}
            label={currency}
            selected={currency === selectedCurrency}
            onPress={() => applyEdits({ currency })}
          />
        ))}
        <Chip label={t('scan.prompts.other')} onPress={currencySheet.open} />
      </ChipRow>
      <CurrencySheet
        {...currencySheet.overlayProps}
        title={t('scan.fields.currency')}
        value={selectedCurrency}
        onSelect={currency => applyEdits({ currency })}
      />
    </>
  );
}

/** Edits all that the amount on a card shows: its sign, its currency and its number. */
export function TotalSheet(props: EditorProps<TransactionDraftView>): ReactElement {
  const { draft, onEdit } = props;
  return (
    <ValueSheet {...props} header={<TypeAndCurrency draft={draft} />}>
      <AmountForm
        amountMinor={draft.total.value}
        currency={draft.currency.value}
        onSubmit={total => onEdit({ total })}
      />
    </ValueSheet>
  );
}
