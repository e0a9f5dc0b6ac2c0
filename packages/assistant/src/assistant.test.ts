import { PERSONALITIES } from '@homnay/contracts';
import { describe, expect, it } from 'vitest';

import { ModelError, createAssistant } from '.';
import { createContext, createRequest } from '../test/conversation';
import { formatCompletion, startModelServer } from '../test/modelServer';

const UNPARSED_TEXT = 'Ayer gasté cuarenta mil en un taxi';
const EXPENSE = {
  type: 'add_transaction',
  transactionType: 'expense',
  amount: '40000',
  currency: 'VND',
  date: '2027-03-09',
  categoryId: 'expense:transport',
  walletId: 'bank',
  paymentMethod: null,
  note: 'Taxi',
};
const EMPTY_DRAFT_UPDATE = Object.fromEntries(
  'transactionType amount currency date merchant categoryId walletId note title time command'
    .split(' ')
    .map(field => [field, null])
);

function formatOutput(fields = {}, finishReason) {
  const output = { actions: [], query: null, draftUpdate: null, reply: 'Hecho', ...fields };
  return formatCompletion({ content: JSON.stringify(output) }, finishReason);
}

async function startAssistant(respond, config = {}) {
  const { baseUrl, requests } = await startModelServer(respond);
  const assistant = createAssistant({ model: { baseUrl, name: 'test-model', ...config } });
  const sendRequest = (overrides = {}, signal = new AbortController().signal) =>
    assistant.answerMessage(
      { ...createRequest(UNPARSED_TEXT, createContext()), ...overrides },
      { signal }
    );
  return { requests, sendRequest };
}

function startWithBody(body, config) {
  return startAssistant(response => response.end(body), config);
}

describe('routing', () => {
  it.each(['coffee 30k', 'phở 45', 'I bought lunch', 'số dư'])(
    'answers %j without the model',
    async text => {
      const { requests, sendRequest } = await startWithBody(formatOutput());
      expect((await sendRequest({ text })).reply).toHaveProperty('messageKey');
      expect(requests).toEqual([]);
    }
  );

  it('writes no part of a message that it forwards to the model', async () => {
    const { sendRequest } = await startWithBody(formatOutput());
    expect(await sendRequest({ text: 'coffee 30k, who invented it?' })).toMatchObject({
      reply: { text: 'Hecho' },
      actions: [],
    });
  });

  it("forwards the answer to a model's question to the model, also with an open draft", async () => {
    const { sendRequest } = await startWithBody(formatOutput());
    const history = [{ role: 'assistant', text: 'Shall I log the taxi?', template: null }];
    const context = createContext({ openDraft: { kind: 'event' } });
    expect(await sendRequest({ text: 'yes', history, context })).toMatchObject({
      reply: { text: 'Hecho' },
      draftUpdate: null,
    });
  });

  it('rejects an empty baseUrl', () => {
    expect(() => createAssistant({ model: { baseUrl: '', name: 'test-model' } })).toThrow(
      'baseUrl'
    );
  });
});

describe('model request', () => {
  it('holds the history, the summary and the context', async () => {
    const { requests, sendRequest } = await startWithBody(formatOutput(), { apiKey: 'test-key' });
    const history = Array.from({ length: 20 }, (_, index) => ({
      role: index % 2 ? 'assistant' : 'user',
      text: `message ${index}`,
      template: null,
    }));
    await sendRequest({ history, summary: 'Lives in Huế' });

    const [{ url, headers, body }] = requests;
    expect([url, headers.authorization, body.model]).toEqual([
      '/v1/chat/completions',
      'Bearer test-key',
      'test-model',
    ]);
    expect(body.messages[0].content).toMatch(/2027-03-10T14:30.*"Bank".*Lives in Huế/s);
    expect(body.messages.slice(1).map(({ content }) => content)).toEqual([
      ...history.map(({ text }) => text),
      UNPARSED_TEXT,
    ]);
  });

  it('has no Authorization header without a key, and a schema that local servers accept', async () => {
    const { requests, sendRequest } = await startWithBody(formatOutput());
    await sendRequest();
    expect(requests[0].headers.authorization).toBeUndefined();
    const schema = JSON.stringify(requests[0].body.response_format.json_schema.schema);
    expect(schema).toContain('add_memory');
    expect(schema).not.toMatch(/"(?:pattern|maxLength|oneOf)"/);
  });

  it('differs by personality', async () => {
    const { requests, sendRequest } = await startWithBody(formatOutput());
    for (const personality of PERSONALITIES) {
      await sendRequest({ context: createContext({ personality }) });
    }
    expect(new Set(requests.map(({ body }) => body.messages[0].content)).size).toBe(4);
  });
});

describe('model output', () => {
  it.each([
    ['40000', 'VND', 40_000],
    ['19.99', 'USD', 1999],
    ['12.345', 'KWD', 12_345],
  ])('converts %s %s to minor units', async (amount, currency, amountMinor) => {
    const { sendRequest } = await startWithBody(
      formatOutput({ actions: [{ ...EXPENSE, amount, currency }] })
    );
    expect((await sendRequest()).actions).toMatchObject([
      { amountMinor, currency, walletId: 'bank' },
    ]);
  });

  it("applies a draft update in the draft's currency, and only to an open draft", async () => {
    const { sendRequest } = await startWithBody(
      formatOutput({ draftUpdate: { ...EMPTY_DRAFT_UPDATE, amount: '5.4' } })
    );
    const openDraft = { kind: 'transaction', transactionType: 'expense', currency: 'USD' };
    const { draftUpdate } = await sendRequest({ context: createContext({ openDraft }) });
    expect(draftUpdate).toEqual({ edits: { amountMinor: 540 }, command: null });
    expect((await sendRequest()).draftUpdate).toBeNull();
  });

  it.each([
    ['prose', formatCompletion({ content: 'Sure, done!' })],
    ['a refusal', formatCompletion({ content: null, refusal: 'No' })],
    ['output cut by the token limit', formatOutput({ actions: [EXPENSE] }, 'length')],
    ['an unknown action', formatOutput({ actions: [EXPENSE, { type: 'delete_account' }] })],
    ['a zero amount', formatOutput({ actions: [{ ...EXPENSE, amount: '0' }] })],
    ['a fraction of a dong', formatOutput({ actions: [{ ...EXPENSE, amount: '1.5' }] })],
    ['an impossible date', formatOutput({ actions: [{ ...EXPENSE, date: '2027-02-30' }] })],
    ['an unknown wallet', formatOutput({ actions: [{ ...EXPENSE, walletId: 'visa' }] })],
    [
      'a category of the other kind',
      formatOutput({ actions: [{ ...EXPENSE, categoryId: 'income:salary' }] }),
    ],
    [
      'an unknown id in a query',
      formatOutput({ query: { type: 'wallet_balance', walletId: 'visa' } }),
    ],
  ])('turns %s into a question', async (_, body) => {
    const { sendRequest } = await startWithBody(body);
    expect(await sendRequest()).toMatchObject({
      reply: { messageKey: 'askRephrase' },
      actions: [],
      query: null,
    });
  });
});

describe('model failure', () => {
  it.each([429, 500])('rejects on status %i without a retry or the response body', async status => {
    const { requests, sendRequest } = await startAssistant(response =>
      response.writeHead(status).end(JSON.stringify({ error: { message: UNPARSED_TEXT } }))
    );
    await expect(sendRequest()).rejects.toEqual(
      new ModelError(`Model endpoint returned status ${status}`)
    );
    expect(requests).toHaveLength(1);
  });

  it.each([
    ['a dropped connection', response => response.destroy()],
    ['a truncated body', response => response.write('{"choices":[', () => response.destroy())],
    ['a body without choices', response => response.end('{"choices":[]}')],
  ])('rejects on %s', async (_, respond) => {
    const { sendRequest } = await startAssistant(respond);
    await expect(sendRequest()).rejects.toBeInstanceOf(ModelError);
  });

  it.each([
    ['before the headers', () => {}],
    ['in the body', response => response.write('{"choices":[')],
  ])('rejects on abort while the endpoint stalls %s', async (_, respond) => {
    const { sendRequest } = await startAssistant(respond);
    await expect(sendRequest({}, AbortSignal.timeout(500))).rejects.toEqual(
      new ModelError('Model request was aborted')
    );
  });
});

describe('summary refresh', () => {
  const request = { text: 'coffee 30k', summary: 'Lives in Huế', shouldRefreshSummary: true };

  it('returns the new summary, cut to the limit', async () => {
    const { requests, sendRequest } = await startWithBody(
      formatCompletion({ content: 'x'.repeat(3000) })
    );
    expect((await sendRequest(request)).summary).toBe('x'.repeat(2000));
    expect(requests[0].body.messages[1].content).toMatch(/Lives in Huế.*coffee 30k/);
  });

  it.each([
    ['fails', response => response.writeHead(500).end('{}')],
    ['stalls', () => {}],
    ['is empty', response => response.end(formatCompletion({ content: ' ' }))],
  ])('keeps the reply when the refresh %s', async (_, respond) => {
    const { sendRequest } = await startAssistant(respond);
    expect(await sendRequest(request, AbortSignal.timeout(500))).toMatchObject({
      actions: [{ amountMinor: 30_000 }],
      summary: null,
    });
  });
});
