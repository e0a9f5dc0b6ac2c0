import { LIMITS, PERSONALITIES, type ChatResponse } from '@homnay/contracts';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import type { ChatSession } from '../../apps/mobile/src/chat/chatSession';
import { addOutgoingMessage } from '../../apps/mobile/src/chat/outgoingMessages';
import { sendMessage } from '../../apps/mobile/src/chat/sendMessage';
import { listTimeline } from '../../apps/mobile/src/chat/timeline';
import { buildUpsert, selectRecords } from '../../apps/mobile/src/database';
import { createFormatters, createI18n } from '../../apps/mobile/src/i18n';
import { buildDefaultProfile } from '../../apps/mobile/src/onboarding';
import { readAccount, saveProfile } from '../../apps/mobile/src/profile';
import { connectPhone, dropResponse, type ConnectedPhone } from '../support/connectPhone';
import { generateEmail, startTestServer, type TestServer } from '../support/server/testServer';

let server: TestServer;
let phone: ConnectedPhone & ChatSession;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  phone = {
    ...(await connectPhone(server, generateEmail())),
    language: 'en',
    t: createI18n('en').t,
    formatters: createFormatters('en', 'GB'),
  };
  phone.clock.set('2027-03-10T14:30');
  await selectPersonality('concise');
});

function selectPersonality(personality: (typeof PERSONALITIES)[number]) {
  return saveProfile(phone.store, {
    ...buildDefaultProfile('en', phone.getDeviceLocale()),
    personality,
  });
}

/** Resolves with the text of the reply. */
async function sendText(text: string) {
  phone.clock.advance(1000);
  await sendMessage(phone, await addOutgoingMessage(phone, { text, inputMode: 'typed' }));
  const reply = await selectRecords(phone.store.db, 'chatMessage')
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return reply.text.replaceAll('\u00a0', ' ');
}

it.each([
  ['lunch 45k', 'transaction', { amountMinor: 45_000, categoryId: 'expense:food', source: 'chat' }],
  ['drank 300 ml of tea', 'drinkLog', { drinkType: 'tea', volumeMl: 300 }],
  ['dentist tomorrow at 3pm', 'event', { start: '2027-03-11T15:00', end: '2027-03-11T16:00' }],
  ['remind me to call Mum at 7pm', 'event', { start: '2027-03-10T19:00', reminderMin: 0 }],
  ['add a memory: our first trip on 14 February 2025', 'memory', { date: '2025-02-14' }],
] as const)('writes the record for "%s"', async (text, entity, expectedFields) => {
  await sendText(text);
  expect(await selectRecords(phone.store.db, entity).execute()).toMatchObject([expectedFields]);
});

it('creates one wallet for several expenses in a message', async () => {
  await sendText('lunch 45k and taxi 80k');
  expect(await selectRecords(phone.store.db, 'transaction').execute()).toHaveLength(2);
  expect(await selectRecords(phone.store.db, 'wallet').execute()).toMatchObject([{ name: 'Cash' }]);
});

it('completes an action with the answer to its question', async () => {
  expect(await sendText('phở 45')).toBe('45,000 ₫?');
  await sendText('yes');
  expect(await selectRecords(phone.store.db, 'transaction').execute()).toMatchObject([
    { amountMinor: 45_000 },
  ]);
});

it('saves nothing, and says why, when a currency has no rate', async () => {
  expect(await sendText('lunch $12')).toContain('could not convert the amount in USD');
  expect(await selectRecords(phone.store.db, 'transaction').execute()).toEqual([]);
});

it.each([
  ['how much did I spend this month?', 'March 2027: you spent 125,000 ₫.'],
  ['how much did I spend on food today?', '10 Mar 2027: you spent 45,000 ₫ on Food.'],
  ['how much is left in my food budget?', 'Food: 55,000 ₫ left of 100,000 ₫'],
  ['what is my balance?', 'Cash: −125,000 ₫'],
  ['how much water did I drink today?', '10 Mar 2027: 500 of 2,000 ml.'],
  ['what is on my schedule tomorrow?', '11 Mar 2027, 15:00 – 16:00'],
  ['how many days have we been together?', 'You and Minh have been together for 10 days.'],
])('answers "%s" from the local database', async (question, expectedAnswer) => {
  await phone.store.writeRecords([
    buildUpsert('budget', {
      id: 'food',
      categoryId: 'expense:food',
      month: '2027-03',
      limitMinor: 100_000,
      currency: 'VND',
    }),
    buildUpsert('relationship', {
      id: 'relationship',
      partnerName: 'Minh',
      startDate: '2027-03-01',
      notify: false,
    }),
  ]);
  for (const text of ['lunch 45k, taxi 80k', 'drank 500 ml water', 'dentist tomorrow at 3pm']) {
    await sendText(text);
  }
  expect(await sendText(question)).toContain(expectedAnswer);
});

it('says that a total is incomplete when a rate is missing', async () => {
  await sendText('lunch 45k');
  await saveProfile(phone.store, {
    ...buildDefaultProfile('en', phone.getDeviceLocale()),
    baseCurrency: 'USD',
  });
  expect(await sendText('how much did I spend today?')).toContain(
    phone.t('finance.rate.incompleteTotals')
  );
});

it('renders a different reply for each personality', async () => {
  const replies = new Set<string>();
  for (const personality of PERSONALITIES) {
    await selectPersonality(personality);
    replies.add(await sendText('lunch 45k'));
  }
  expect(replies.size).toBe(PERSONALITIES.length);
});

it('charges and writes once when a message is retried after a lost response', async () => {
  const message = await addOutgoingMessage(phone, { text: 'lunch 45k', inputMode: 'typed' });
  phone.interceptors.set('/chat', dropResponse);
  await expect(sendMessage(phone, message)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await listTimeline(phone.store.db, 10)).toMatchObject([{ kind: 'outgoing' }]);

  await Promise.all([sendMessage(phone, message), sendMessage(phone, message)]);

  expect(await listTimeline(phone.store.db, 10)).toMatchObject([
    { role: 'assistant' },
    { role: 'user' },
  ]);
  expect(await selectRecords(phone.store.db, 'transaction').execute()).toHaveLength(1);
  expect(await readAccount(phone.store.db)).toMatchObject({ credits: 29 });
});

it('sends the last 20 messages and refreshes the summary every 20 messages', async () => {
  const { sendChatRequest } = phone.api;
  const spy = vi
    .spyOn(phone.api, 'sendChatRequest')
    .mockImplementation(async (request): Promise<ChatResponse> => ({
      ...(await sendChatRequest(request)),
      summary: request.shouldRefreshSummary ? 'Often says hello.' : null,
    }));

  for (let turnIndex = 0; turnIndex <= 20; turnIndex++) await sendText('hello');

  const requests = spy.mock.calls.map(([request]) => request);
  expect(requests.flatMap((request, index) => (request.shouldRefreshSummary ? index : []))).toEqual(
    [10, 20]
  );
  expect(requests[20].history).toHaveLength(LIMITS.contextMessageCount);
  expect(requests[20].summary).toBe('Often says hello.');
});
