import type { CalendarDate, OcrLine, ScanContext } from '@homnay/contracts';

import { parseDocument, type Document } from './document';
import { inferLocale, type Locale } from './locale';
import { findPrices, type Price } from './prices';

/** What is known about an image before its kind is. */
export interface Analysis {
  document: Document;
  locale: Locale;
  prices: Price[];
  today: CalendarDate;
}

export function analyzeLines(lines: readonly OcrLine[], context: ScanContext): Analysis {
  const document = parseDocument(lines, context.today);
  const locale = inferLocale(document, context);
  return {
    document,
    locale,
    prices: findPrices(document, locale.currency.value),
    today: context.today,
  };
}
