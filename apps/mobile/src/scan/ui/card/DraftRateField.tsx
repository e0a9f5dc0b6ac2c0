import { sumAmounts } from '@homnay/core';
import type { ReactElement } from 'react';

import { useQuoteRate } from '../../../finance';
import { RateField } from '../../../finance/ui';
import type { TransactionDraftView } from '../../readDraft';
import { useScanCommands } from '../useScanCommands';

/** Converts the amount that Confirm saves, which omits the excluded items of a split. */
export function DraftRateField({ draft }: { draft: TransactionDraftView }): ReactElement | null {
  const quoteRate = useQuoteRate();
  const { applyEdits } = useScanCommands(draft.scan);
  const currency = draft.currency.value;
  if (draft.parts.length === 0) return null;
  return (
    <RateField
      compact
      amountMinor={sumAmounts(draft.parts)}
      currency={currency}
      value={quoteRate({ currency, date: draft.date.value, rate: draft.scan.edits.rate })}
      onChange={rate => applyEdits({ rate })}
    />
  );
}
