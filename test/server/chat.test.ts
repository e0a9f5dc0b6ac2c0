import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { deleteExpiredData, withUserLock, type AnswerChatTurn } from '@homnay/server';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { buildList, TEXT_ANSWER } from '../support/server/fixtures';
import {
  startServerForFile,
  startServerForTest,
  startUpstreamForTest,
} from '../support/server/hooks';
import type { TestServer, TestUser } from '../support/server/testServer';

const answerChatTurn = vi.fn<AnswerChatTurn>();
const server = await startServerForFile({ answerChatTurn, logLevel: 'info' });
const image = Buffer.from('image');

beforeEach(() => {
  answerChatTurn
    .mockReset()
    .mockImplementation(async () => ({ ...TEXT_ANSWER, reply: { text: randomUUID() } }));
});

/** Delays every answer until `requestCount` requests have passed the balance check. */
function synchronizeAnswers(requestCount: number) {
  answerChatTurn.mockImplementation(async () => {
    await vi.waitUntil(() => answerChatTurn.mock.calls.length === requestCount, 20_000);
    return { ...TEXT_ANSWER, reply: { text: randomUUID() } };
  });
}

async function expectNothingStored({ services }: TestServer, user: TestUser) {
  const where = { userId: user.id };
  expect(await services.database.ledgerEntry.findMany({ where })).toEqual([]);
  expect(await services.database.chatReply.findMany({ where })).toEqual([]);
}

describe('charging', () => {
  it.each([
    ['chat', -1, {}],
    ['voice', -1, { inputMode: 'spoken' }],
    ['ocr', -2, { image }],
  ] as const)('records %s as %i', async (reason, delta, options) => {
    const user = await server.signIn();
    expect((await user.sendChat(options)).body.account.credits).toBe(30 + delta);
    const entries = await server.services.database.ledgerEntry.findMany({
      where: { userId: user.id },
    });
    expect(entries).toMatchObject([{ reason, delta }]);
  });

  it.each([
    [0, {}],
    [1, { image }],
  ])(
    'answers 402 before any work when the balance %i is below the cost',
    async (credits, options) => {
      const user = await server.signIn(undefined, { credits });
      expect((await user.sendChat(options)).status).toBe(402);
      expect(answerChatTurn).not.toHaveBeenCalled();
    }
  );

  it('answers 403 before any work without AI consent', async () => {
    const user = await server.signIn(undefined, { consents: { diagnostics: true } });
    expect((await user.sendChat()).body.error.code).toBe('consent_required');
    expect((await user.sendChat({ image })).body.error.code).toBe('consent_required');
    expect(answerChatTurn).not.toHaveBeenCalled();
  });

  it('gives one reply to 20 parallel requests with 1 credit', async () => {
    const user = await server.signIn(undefined, { credits: 1 });
    synchronizeAnswers(20);
    const responses = await Promise.all(buildList(20, () => user.sendChat()));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(402)]);
    expect((await user.getAccount()).credits).toBe(0);
    const where = { userId: user.id, reason: 'chat' } as const;
    expect(await server.services.database.ledgerEntry.count({ where })).toBe(1);
  });
});

describe('a repeated requestId', () => {
  it('returns the stored reply free of charge, even at a balance of 0', async () => {
    const user = await server.signIn(undefined, { credits: 1 });
    const requestId = randomUUID();
    const { body } = await user.sendChat({ requestId });

    expect(body.account.credits).toBe(0);
    expect((await user.sendChat({ requestId })).body).toEqual(body);
    expect(answerChatTurn).toHaveBeenCalledOnce();
  });

  it('is charged once when the repeats run concurrently', async () => {
    const user = await server.signIn();
    const requestId = randomUUID();
    synchronizeAnswers(5);
    const responses = await Promise.all(buildList(5, () => user.sendChat({ requestId })));

    expect(new Set(responses.map(({ body }) => body.reply.text)).size).toBe(1);
    expect((await user.getAccount()).credits).toBe(29);
  });

  it('is answered anew after 24 hours', async () => {
    const user = await server.signIn();
    const requestId = randomUUID();
    for (const [elapsedHours, expectedCallCount] of [
      [0, 1],
      [23, 1],
      [1, 2],
    ]) {
      server.clock.advance(elapsedHours * 60 * 60_000);
      await deleteExpiredData(server.services);
      await user.sendChat({ requestId });
      expect(answerChatTurn).toHaveBeenCalledTimes(expectedCallCount);
    }
  });
});

describe('the ledger stays unchanged', () => {
  it.each([
    ['an unexpected error', new Error('secret'), 500],
    ['a timeout of the OCR worker', new DOMException('secret', 'TimeoutError'), 504],
  ])('after %s', async (_name, error, expectedStatus) => {
    const user = await server.signIn();
    answerChatTurn.mockRejectedValue(error);
    const { status, bytes } = await user.sendChat();

    expect(status).toBe(expectedStatus);
    expect(bytes.toString()).not.toContain('secret');
    await expectNothingStored(server, user);
  });

  it('after an action that fails validation', async () => {
    const user = await server.signIn();
    const action = {
      type: 'add_drink',
      drinkType: 'water',
      volumeMl: 9000,
      loggedAt: null,
    } as const;
    answerChatTurn.mockResolvedValue({ ...TEXT_ANSWER, actions: [action] });

    expect((await user.sendChat()).status).toBe(500);
    await expectNothingStored(server, user);
  });

  it('when the client cancels between the answer and its commit', async () => {
    const user = await server.signIn();
    const controller = new AbortController();
    server.logLines.length = 0;

    await withUserLock(server.services.database, user.id, async () => {
      const response = user.sendChat({ signal: controller.signal });
      const [turn] = await vi.waitUntil(() => answerChatTurn.mock.lastCall, 20_000);
      const serverAbort = once(turn.signal, 'abort');
      controller.abort();
      await Promise.all([serverAbort, expect(response).rejects.toThrow()]);
    });

    await vi.waitUntil(
      () => server.logLines.some(line => line.includes('"route":"/chat"')),
      20_000
    );
    await expectNothingStored(server, user);
  });

  it.each([
    ['a 500 from the model', 500, 502],
    ['a model that stalls past the deadline', null, 504],
  ])('after %s', async (_name, modelStatus, expectedStatus) => {
    const baseUrl = await startUpstreamForTest((_request, response) => {
      if (modelStatus) response.writeHead(modelStatus).end();
    });
    const modelServer = await startServerForTest({
      model: { baseUrl, name: 'test' },
      chatTimeoutMs: modelStatus ? undefined : 300,
    });
    const user = await modelServer.signIn();

    const { status } = await user.sendChat({ text: 'Why is the sky blue?' });
    expect(status).toBe(expectedStatus);
    await expectNothingStored(modelServer, user);
  });
});

it('answers 410 when the account is deleted during the request', async () => {
  const user = await server.signIn();
  answerChatTurn.mockImplementation(() => user.send('DELETE /account').then(() => TEXT_ANSWER));
  expect((await user.sendChat()).status).toBe(410);
});
