import type {
  Action,
  CalendarDate,
  ChatContext,
  DataQuery,
  MessageKey,
  QUESTION_KEYS,
  TemplateReply,
} from '@homnay/contracts';

import type { Phrase } from './text';

export interface ParserContext extends ChatContext {
  today: CalendarDate;
}

export interface ClauseContext extends ParserContext {
  /** Actions of the same message, from which a clause takes the day that it leaves out. */
  earlierActions: readonly Action[];
  /** The message before, to which `another one` refers. */
  getPreviousTurn: () => Turn;
}

export interface Question {
  kind: 'question';
  reply: TemplateReply;
  /** False when the intent is a guess, so that a model should read the message instead. */
  isCertain: boolean;
  /** Continues the pending action, or returns null when `answer` is a new request. */
  readAnswer(answer: Phrase): Interpretation | null;
}

/** What one clause means. Null in its place means that the parser does not understand it. */
export type Interpretation =
  | Question
  | { kind: 'actions'; actions: Action[] }
  | { kind: 'query'; query: DataQuery; isCertain: boolean }
  | { kind: 'reply'; messageKey: MessageKey; isCertain: boolean };

/** What one message of the user means. */
export type Turn = readonly Interpretation[];

export function createQuestion(
  messageKey: (typeof QUESTION_KEYS)[number],
  readAnswer: Question['readAnswer'],
  parameters: TemplateReply['parameters'] = {}
): Question {
  return { kind: 'question', reply: { messageKey, parameters }, isCertain: true, readAnswer };
}

export function listActions(turn: Turn): Action[] {
  return turn.flatMap(interpretation =>
    interpretation.kind === 'actions' ? interpretation.actions : []
  );
}

export function listQuestions(turn: Turn): Question[] {
  return turn.filter(interpretation => interpretation.kind === 'question');
}

/** Returns the reply to a turn that asks, writes or reads something. */
export function selectReply(turn: Turn): TemplateReply {
  const messageKey = listActions(turn).length > 0 ? 'actionsDone' : 'queryAnswered';
  return listQuestions(turn)[0]?.reply ?? { messageKey, parameters: {} };
}
