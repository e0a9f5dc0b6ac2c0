import type { ReactElement } from 'react';

import { useQuoteRate } from '../../../finance';
import { RateField } from '../../../finance/ui';
import type { TransactionDraftView } from '../../readDraft';
import { useScanCommands } from '../useScanCommands';

export function DraftRateField({ draft }: { draft: TransactionDraftView }): ReactElement | null {
  const quoteRate = useQuoteRate();
  const { applyEdits } = useScanCommands(draft.scan);
  const currency = draft.currency.value;
  if (draft.total.value === null) return null;
  return (
    <RateField
      compact
      amountMinor={draft.total.value}
      currency={currency}
      value={quoteRate({ currency, date: draft.date.value, rate: draft.scan.edits.rate })}
      onChange={rate => applyEdits({ rate })}
    />
  );
}
