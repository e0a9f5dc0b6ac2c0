import type { CalendarDate, ScanContext } from '@homnay/contracts';

import { parseDocument, type Document } from './document';
import type { TextRow } from './layout';
import { inferLocale, type Locale } from './locale';
import { findPrices, type Price } from './prices';

/** What is known about an image before its kind is. */
export interface Analysis {
  document: Document;
  locale: Locale;
  prices: Price[];
  today: CalendarDate;
}

export function analyzeRows(textRows: readonly TextRow[], context: ScanContext): Analysis {
  const document = parseDocument(textRows, context.today);
  const locale = inferLocale(document, context);
  return {
    document,
    locale,
    prices: findPrices(document, locale.currency.value),
    today: context.today,
  };
}
