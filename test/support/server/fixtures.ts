import { randomUUID } from 'node:crypto';

import type { Change, ChatRequest, CrashReport, Transaction } from '@homnay/contracts';
import type { ChatAnswer } from '@homnay/server';
import sharp from 'sharp';

import { buildTestTransaction } from '../records';

export const CRASH_REPORT: CrashReport = {
  errorName: 'TypeError',
  stackFrames: ['HomeScreen (index.bundle:1:2345)'],
  platform: 'ios',
  appVersion: '0.1.0',
};

export const TEXT_ANSWER: ChatAnswer = {
  reply: { text: 'Hello' },
  actions: [],
  query: null,
  draft: null,
  draftUpdate: null,
  summary: null,
};

export function buildChatRequest(overrides: Partial<ChatRequest> = {}): ChatRequest {
  return {
    requestId: randomUUID(),
    text: 'coffee 30k this morning',
    inputMode: 'typed',
    history: [],
    summary: '',
    shouldRefreshSummary: false,
    context: {
      now: '2027-01-07T12:00',
      language: 'en',
      region: 'VN',
      baseCurrency: 'VND',
      personality: 'friendly',
      wallets: [{ id: 'cash', name: 'Cash' }],
      categories: [{ id: 'expense:food', name: 'Food', kind: 'expense', defaultKey: 'food' }],
      openDraft: null,
    },
    ...overrides,
  };
}

export function buildTransactionChange({
  updatedAt = 1000,
  ...overrides
}: Partial<Transaction & Pick<Change, 'updatedAt'>> = {}): Change {
  const { id, ...payload } = buildTestTransaction({ id: randomUUID(), ...overrides });
  return { entity: 'transaction', id, updatedAt, deletedAt: null, payload };
}

export function buildTombstone({ entity, id }: Change, updatedAt = 2000): Change {
  return { entity, id, updatedAt, deletedAt: updatedAt, payload: null };
}

export function createBlankImage(width = 300, height = 200) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function buildList<Item>(length: number, buildItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => buildItem(index));
}
