import {
  assistantOutputSchema,
  type AssistantOutput,
  type ChatContext,
  type TransactionType,
} from '@homnay/contracts';
import { resolveAmount } from '@homnay/core';

import { omitNulls } from '../output';
import { modelOutputSchema, type ModelOutput } from './outputSchema';

interface References {
  walletId?: string | null;
  categoryId?: string | null;
  transactionType?: TransactionType | null;
}

/** Returns NaN, which fails validation, for an amount that `currency` cannot hold. */
function toMinorUnits(amount: string, currency: string): number {
  const result = resolveAmount({ literal: amount, readings: [amount], sign: null }, currency);
  return result.isValid ? result.value : NaN;
}

function parseJson(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch {
    return null;
  }
}

function hasValidReferences(
  { walletId, categoryId, transactionType }: References,
  { wallets, categories }: ChatContext
): boolean {
  return (
    (!walletId || wallets.some(({ id }) => id === walletId)) &&
    (!categoryId ||
      categories.some(({ id, kind }) => id === categoryId && kind === (transactionType ?? kind)))
  );
}

function toAction(action: ModelOutput['actions'][number]): object {
  if (action.type !== 'add_transaction') return action;
  return { ...action, amountMinor: toMinorUnits(action.amount, action.currency) };
}

function toDraftUpdate(
  update: ModelOutput['draftUpdate'],
  { openDraft }: ChatContext
): { edits: object; command: string | null } | null {
  if (!update || !openDraft) return null;
  const { command, title, time, amount, ...edits } = update;
  if (openDraft.kind === 'event') {
    return { command, edits: omitNulls({ title, time, date: edits.date }) };
  }
  const amountMinor = amount && toMinorUnits(amount, edits.currency ?? openDraft.currency);
  return { command, edits: { ...omitNulls(edits), ...(amount && { amountMinor }) } };
}

/** Returns null unless all of `content` is valid, so that a message is never half executed. */
export function parseModelOutput(content: string, context: ChatContext): AssistantOutput | null {
  const { data } = modelOutputSchema.safeParse(parseJson(content));
  if (!data) return null;

  const draftUpdate = toDraftUpdate(data.draftUpdate, context);
  const referrers: object[] = [
    ...data.actions,
    { ...data.query },
    { ...context.openDraft, ...draftUpdate?.edits },
  ];
  if (!referrers.every(referrer => hasValidReferences(referrer, context))) return null;

  const output = assistantOutputSchema.safeParse({
    reply: { text: data.reply },
    actions: data.actions.map(toAction),
    query: data.query,
    draftUpdate,
    summary: null,
  });
  return output.data ?? null;
}
