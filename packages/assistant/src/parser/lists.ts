import type { TextSpan } from '@homnay/core';

import { outlinePurchase } from './intents';
import type { ParserContext } from './interpretation';
import { PRICE_EVIDENCE, findCategoryKey, findPrices, findVolumes, type PriceMatch } from './slots';
import { hasMatch, pattern, splitPhrase, type Phrase } from './text';
import { DRINK, LEADING_FILLER } from './vocabulary';

/** Beside a marked price, 4 is a price in `tea 4 bagel $3.50` and 55 is none in `sony 55 tv $500`. */
const MAX_PRICE_RATIO = 3;

const TERSE_ITEM = pattern`^(?!${LEADING_FILLER} )\w+(?: \w+)? \d+$`;

/** Splits after each of `values`, or else before each. Returns null unless every part is an item. */
function splitAtValues(
  clause: Phrase,
  values: readonly TextSpan[],
  isItem: (item: Phrase) => boolean
): Phrase[] | null {
  if (values.length < 2) return null;
  const separatorLists = [
    values.slice(0, -1).map(({ end }) => ({ start: end, end: end + 1 })),
    values.slice(1).map(({ start }) => ({ start: start - 1, end: start })),
  ];
  const splits = separatorLists.map(separators => splitPhrase(clause, separators));
  return splits.find(items => items.every(isItem)) ?? null;
}

function hasSimilarSize(first: PriceMatch, second: PriceMatch): boolean {
  const ratio = Number(first.readings[0]) / Number(second.readings[0]);
  return Math.max(ratio, 1 / ratio) <= MAX_PRICE_RATIO;
}

function splitPriceList(clause: Phrase, context: ParserContext): Phrase[] | null {
  const numbers = findPrices(clause, PRICE_EVIDENCE.listed);
  const markedPrices = numbers.filter(({ evidence }) => evidence === PRICE_EVIDENCE.marker);
  const formattedPrices = numbers.filter(({ evidence }) => evidence >= PRICE_EVIDENCE.format);
  const possiblePrices = numbers.filter(
    number =>
      number.evidence >= PRICE_EVIDENCE.position ||
      markedPrices.length === 0 ||
      markedPrices.some(price => hasSimilarSize(price, number))
  );

  function isItem(item: Phrase): boolean {
    const { hasPrice, hasNote, hasVerb } = outlinePurchase(item, context);
    if (!hasPrice || !hasNote) return false;
    if (findPrices(item, PRICE_EVIDENCE.format).length > 0) return true;
    // A terse item without a category is split off all the same, and then ends in a question.
    return hasMatch(item, TERSE_ITEM) && !hasVerb
      ? formattedPrices.length > 0 || findCategoryKey(clause, 'expense') !== null
      : markedPrices.length === 0 && findCategoryKey(item, 'expense') !== null;
  }

  return (
    splitAtValues(clause, possiblePrices, isItem) ?? splitAtValues(clause, formattedPrices, isItem)
  );
}

/** Splits a list without separators, such as `xoi 15k tra da 5k` or `500ml water 200ml tea`. */
export function splitList(clause: Phrase, context: ParserContext): Phrase[] {
  return (
    splitPriceList(clause, context) ??
    splitAtValues(clause, findVolumes(clause), item => hasMatch(item, DRINK)) ?? [clause]
  );
}
