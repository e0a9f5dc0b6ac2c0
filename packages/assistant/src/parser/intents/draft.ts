import { LIMITS, type DraftEdits, type DraftUpdate, type OpenDraft } from '@homnay/contracts';

import type { ParserContext } from '../interpretation';
import { countWords, describePhrase, findPrices, formatDescription } from '../slots';
import { extractWord, getSourceText, hasMatch, pattern, removeMatches, type Phrase } from '../text';
import {
  AFFIRMATION,
  DRAFT_COMMANDS,
  DRAFT_REFERENCE,
  DRINK_VERB,
  LEADING_FILLER,
  PLACE_PREPOSITION,
  QUESTION,
  REJECTED_VALUE,
  REMINDER_REQUEST,
} from '../vocabulary';
import { describeLeftover, readDraftEdits, type DraftReading } from './draftEdits';
import { consistsOf } from './smallTalk';

/** The length of a category keyword or a shop's name. */
const MAX_LEFTOVER_WORD_COUNT = 3;

const OPEN_QUESTION = pattern`(?!^(?:(?:can|could|would|will) you |do (?:it|not)))${QUESTION}`;
const OTHER_REQUEST = pattern`${OPEN_QUESTION}|${REMINDER_REQUEST}|${DRINK_VERB}(?!$)|another|also|bought|spent`;
const LEADING_REFERENCE = pattern`^(?:\S+ ){0,2}${DRAFT_REFERENCE}(?= .*\w)`;
const CAPTION_FILLER = pattern`this|paid|(?:scan|log|add|save|receipt|quét|lưu|ghi)(?: this)?|${LEADING_FILLER}`;

/** True for a message that is nothing but a word such as `taxi` or `ăn uống`. */
function isCategoryKeyword({ edits, rest }: DraftReading, leftover: string): boolean {
  return (
    edits.categoryId !== undefined && countWords(leftover) <= 2 && getSourceText(rest) === leftover
  );
}

/** Reads the `Highlands` of `it was at Highlands`, and the `coffee` of `that's coffee`. */
function applyLeftover({ edits, rest }: DraftReading, draft: OpenDraft): DraftEdits | null {
  const leftover = describeLeftover(rest);
  if (leftover === '') return edits;
  // A number that set no field is the price of something new, as in `phở 45`.
  if (findPrices(rest).length > 0) return null;
  if (isCategoryKeyword({ edits, rest }, leftover)) return edits;
  const isValue =
    draft.kind === 'transaction' &&
    hasMatch(rest, LEADING_REFERENCE) &&
    countWords(leftover) <= MAX_LEFTOVER_WORD_COUNT &&
    getSourceText(rest).includes(leftover);
  if (!isValue) return null;

  const { categoryId, ...otherEdits } = edits;
  const isName =
    (/^\p{Lu}/u.test(leftover) && /\p{Ll}/u.test(getSourceText(rest))) ||
    hasMatch(rest, PLACE_PREPOSITION);
  if (isName) return { ...otherEdits, merchant: formatDescription(leftover, LIMITS.titleLength) };
  return categoryId ? edits : null;
}

/** Returns null for a message that is not about `draft`, such as `coffee 30k`. */
export function interpretCorrection(
  message: Phrase,
  draft: OpenDraft,
  context: ParserContext
): DraftUpdate | null {
  if (consistsOf(message, AFFIRMATION) && !message.text.includes('?')) {
    return { edits: {}, command: 'confirm' };
  }
  if (hasMatch(message, OTHER_REQUEST)) return null;

  const { edits: statedEdits, rest } = readDraftEdits(
    removeMatches(message, REJECTED_VALUE),
    draft,
    context
  );
  const command = extractWord(rest, DRAFT_COMMANDS);
  const edits = applyLeftover({ edits: statedEdits, rest: command.rest }, draft);
  if (!edits) return null;

  const isNewPurchase =
    edits.amountMinor && edits.categoryId && !hasMatch(message, DRAFT_REFERENCE);
  if (isNewPurchase) return null;

  const hasEdits = Object.keys(edits).length > 0;
  // `delete yesterday's 50k` is about a saved record.
  if (command.value === 'discard' && hasEdits) return null;
  return hasEdits || command.value ? { edits, command: command.value } : null;
}

/** Words of a caption that set no field become the transaction's note. */
export function interpretCaption(
  caption: Phrase,
  draft: OpenDraft,
  context: ParserContext
): DraftEdits {
  if (hasMatch(caption, OPEN_QUESTION)) return {};
  const { edits, rest } = readDraftEdits(caption, draft, context);
  if (draft.kind === 'event' || describeLeftover(rest) === '') return edits;
  return {
    note: formatDescription(describePhrase(rest, CAPTION_FILLER), LIMITS.noteLength),
    ...edits,
  };
}
