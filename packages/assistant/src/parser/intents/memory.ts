import { LIMITS } from '@homnay/contracts';

import { createQuestion, type Interpretation, type ParserContext } from '../interpretation';
import {
  countWords,
  describePhrase,
  extractDate,
  extractVolumeMl,
  formatDescription,
  hasMarkedPrice,
  resolvePastDate,
  type DateResolver,
} from '../slots';
import { hasMatch, removeMatches, type Phrase } from '../text';
import { MEMORY_WORD, MILESTONE, MILESTONE_NOUN, REMINDER_REQUEST } from '../vocabulary';

interface MemorySlots {
  description: string;
  resolveDate: DateResolver | null;
  milestone: boolean;
}

function extractSlots(clause: Phrase, context: ParserContext): MemorySlots {
  const date = extractDate(clause, context);
  const description = describePhrase(removeMatches(date.rest, MEMORY_WORD));
  return {
    description: countWords(description) > 0 ? description : '',
    resolveDate: date.value,
    milestone: hasMatch(clause, MILESTONE) || hasMatch(clause, MILESTONE_NOUN),
  };
}

function readAnswer(
  pending: MemorySlots,
  answer: Phrase,
  context: ParserContext
): Interpretation | null {
  const slots = extractSlots(answer, context);
  const isNewRequest =
    hasMatch(answer, REMINDER_REQUEST) ||
    extractVolumeMl(answer).value !== null ||
    hasMarkedPrice(answer) ||
    (pending.description !== '' && (slots.description !== '' || !slots.resolveDate));
  if (isNewRequest) return null;

  const mergedSlots = {
    description: pending.description || slots.description,
    resolveDate: slots.resolveDate ?? pending.resolveDate,
    milestone: pending.milestone || slots.milestone,
  };
  return completeMemory(mergedSlots, context);
}

function completeMemory(slots: MemorySlots, context: ParserContext): Interpretation {
  const { description, resolveDate, milestone } = slots;
  const handleAnswer = (answer: Phrase): Interpretation | null =>
    readAnswer(slots, answer, context);
  if (description === '') return createQuestion('askTitle', handleAnswer);

  const date = resolveDate && resolvePastDate(resolveDate, context.today);
  if (!date || date > context.today) return createQuestion('askDate', handleAnswer);

  const title = formatDescription(description, LIMITS.titleLength);
  const note =
    description.length > LIMITS.titleLength
      ? formatDescription(description, LIMITS.noteLength)
      : '';
  return { kind: 'actions', actions: [{ type: 'add_memory', title, date, note, milestone }] };
}

export function interpretMemory(clause: Phrase, context: ParserContext): Interpretation {
  return completeMemory(extractSlots(clause, context), context);
}
