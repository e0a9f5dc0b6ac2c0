import {
  QUESTION_KEYS,
  type Action,
  type AssistantOutput,
  type ChatContext,
} from '@homnay/contracts';
import { getDatePart } from '@homnay/core';

import type { EvalCase } from './cases';

/** An action in the field names of the cases. */
type PredictedAction = Record<string, unknown>;

export interface Prediction {
  outcome: 'actions' | 'clarify' | 'query' | 'none';
  actions: PredictedAction[];
}

function toPredictedAction(action: Action, { categories, wallets }: ChatContext): PredictedAction {
  switch (action.type) {
    case 'add_transaction': {
      const { categoryId, walletId, ...fields } = action;
      // The app files an action without a category under "other", in the default wallet.
      const category = categories.find(({ id }) => id === categoryId)?.defaultKey ?? 'other';
      const wallet = wallets.find(({ id }) => id === walletId) ?? wallets[0];
      return { ...fields, category, wallet: wallet?.name };
    }
    case 'add_event':
    case 'set_reminder':
      return { ...action, start: action.allDay ? getDatePart(action.start) : action.start };
    default:
      return action;
  }
}

function getOutcome({ actions, query, reply }: AssistantOutput): Prediction['outcome'] {
  if (actions.length > 0) return 'actions';
  if (query) return 'query';
  const isQuestion =
    'text' in reply
      ? reply.text.includes('?')
      : QUESTION_KEYS.some(key => key === reply.messageKey);
  return isQuestion ? 'clarify' : 'none';
}

export function toPrediction(output: AssistantOutput, context: ChatContext): Prediction {
  return {
    outcome: getOutcome(output),
    actions: output.actions.map(action => toPredictedAction(action, context)),
  };
}

function normalizeTitle(title: unknown): string {
  return String(title).normalize('NFC').toLowerCase();
}

function matchesField(action: PredictedAction, field: string, expected: unknown): boolean {
  return [expected]
    .flat()
    .some(value =>
      field === 'titleContains'
        ? normalizeTitle(action.title ?? '').includes(normalizeTitle(value))
        : action[field] === value
    );
}

export function isPass({ outcome, actions }: Prediction, expected: EvalCase['expected']): boolean {
  return (
    [expected.outcome].flat().includes(outcome) &&
    actions.length === expected.actions.length &&
    actions.every((action, index) =>
      Object.entries(expected.actions[index] ?? {}).every(([field, value]) =>
        matchesField(action, field, value)
      )
    )
  );
}
