import type { DraftField, TransactionType } from '@homnay/contracts';

import {
  countLetters,
  findLabelledNames,
  findTerm,
  hasTag,
  measureTermCoverage,
  readName,
  toNameCandidate,
  type Document,
  type Name,
  type Row,
} from '../document';
import { getTextSize } from '../layout';
import { buildField, isDecisive, rankCandidates, scoreFeatures } from '../ranking';

const SOURCE_SCORES = { label: 5, sentence: 3.5, row: 0 };
const WEIGHTS = {
  isBesideAmount: 2,
  isNearTop: 1,
  relativeSize: 1,
  isInCapitals: 1.5,
  isBusiness: 1,
  isOwnSide: -6,
  isBank: -2,
  isInterfaceText: -5,
  hasValue: -4,
  isItemOrQuote: -3,
  isFragment: -2,
};

const TOP_ROW_COUNT = 5;
const MAX_RELATIVE_SIZE = 1.5;
const MIN_SCORE = 1.5;
const CONFIDENCE = { minScore: 3.5, minMargin: 1.5 };

// Banks fill a transfer's memo with the sender's name in capitals.
const CAPITALIZED_NAME = /^\p{Lu}{2,}(?: \p{Lu}+(?!\p{L}))+/u;
const PROPER_NAME_AT_END = /(?: \p{Lu}\p{L}*){2,}$/u;

function findMemoNames(rows: readonly Row[]): Name[] {
  return findLabelledNames(rows, ['memo']).flatMap(({ row, span, text }) => {
    const nameEnd = span.start + (CAPITALIZED_NAME.exec(text)?.[0].length ?? 0);
    const verb = row.terms.find(
      ({ start, tags }) => start > span.start && tags.includes('transfer')
    );
    return readName(row, { start: span.start, end: Math.min(nameEnd, verb?.start ?? nameEnd) });
  });
}

/** Finds `Jon` in `Jon paid you` and in `You sent money to Jon`. */
function findNamesInSentences(rows: readonly Row[], verbTag: 'sent' | 'received'): Name[] {
  return rows.flatMap(row => {
    const verb = findTerm(row, [verbTag]);
    if (!verb) return [];
    const objectLength = PROPER_NAME_AT_END.exec(row.text.slice(verb.end))?.[0].length ?? 0;
    return [
      ...(verbTag === 'received' ? readName(row, { start: 0, end: verb.start }) : []),
      ...readName(row, { start: row.text.length - objectLength, end: row.text.length }),
    ];
  });
}

/** Finds who was paid in a payment screenshot, or who paid if it shows income. */
export function extractCounterparty(
  { rows, textSize }: Document,
  transactionType: TransactionType,
  amountRow: Row | undefined
): DraftField<string | null> {
  const isIncome = transactionType === 'income';
  const ownNames = findLabelledNames(rows, [isIncome ? 'payee' : 'payer']);
  const ownTexts = new Set(ownNames.flatMap(({ row, text }) => [text, row.text]));

  function scoreName({ row, span, text }: Name): number {
    const isBusiness = hasTag(row, ['legalForm', 'businessType'], span);
    return scoreFeatures(WEIGHTS, {
      isBesideAmount: Math.abs(row.index - (amountRow?.index ?? Infinity)) <= 1,
      isNearTop: row.index < TOP_ROW_COUNT,
      relativeSize: Math.min(MAX_RELATIVE_SIZE, getTextSize(row, span) / textSize),
      isInCapitals: CAPITALIZED_NAME.exec(text)?.[0] === text,
      isBusiness,
      isOwnSide: ownTexts.has(text),
      isBank: hasTag(row, ['bank'], span) || /bank\b/i.test(text),
      isInterfaceText:
        hasTag(row, ['paymentScreen', 'sent', 'received', 'memo'], span) ||
        (!isBusiness && measureTermCoverage(row, span) > 0.5),
      hasValue: /\d{3}|\d[.,:]\d/.test(text),
      isItemOrQuote: /^(?:\d+ ?[x×] |["“])/.test(row.text),
      isFragment: countLetters(text) < 3,
    });
  }

  const sources = [
    [SOURCE_SCORES.label, findLabelledNames(rows, [isIncome ? 'payer' : 'payee'])],
    [SOURCE_SCORES.sentence, isIncome ? findMemoNames(rows) : []],
    [SOURCE_SCORES.sentence, findNamesInSentences(rows, isIncome ? 'received' : 'sent')],
    [SOURCE_SCORES.row, rows.flatMap(row => readName(row))],
  ] as const;
  const candidates = sources.flatMap(([sourceScore, names]) =>
    names.map(name => ({ ...toNameCandidate(name), score: sourceScore + scoreName(name) }))
  );
  const ranked = rankCandidates(candidates).filter(({ score }) => score >= MIN_SCORE);
  return buildField(ranked, isDecisive(ranked, CONFIDENCE), null);
}
