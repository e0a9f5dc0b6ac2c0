import { assistantOutputSchema } from '@homnay/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseMessage } from '.';
import { createContext, createRequest, sendMessages } from '../../test/conversation';

describe('several actions in a message', () => {
  it.each([
    ['taxi 50k, coffee and cake 80k', [{ note: 'Taxi' }, { note: 'Coffee and cake' }]],
    ['bought milk, eggs and bread for 120k', [{ note: 'Milk, eggs and bread' }]],
    ['banh mi 20k sua 8k', [{ amountMinor: 20_000 }, { amountMinor: 8000 }]],
    ['30k phở 20k cafe', [{ note: 'Phở' }, { note: 'Cafe' }]],
    ['yesterday lunch 60k and taxi 80k', [{ date: '2027-03-09' }, { date: '2027-03-09' }]],
    [
      'mai 8h họp, 3h chiều gặp khách',
      [{ start: '2027-03-11T08:00' }, { start: '2027-03-11T15:00' }],
    ],
    [
      'drank 500ml water, coffee 40k, remind me to stretch at 5pm',
      [{ volumeMl: 500 }, { amountMinor: 40_000 }, { title: 'Stretch' }],
    ],
    ['không ăn phở, ăn bún 40k', [{ note: 'Ăn bún' }]],
  ])('splits %j', async (text, actions) => {
    expect((await sendMessages(text)).actions).toMatchObject(actions);
  });

  it('writes nothing when there are more actions than a reply holds', async () => {
    expect(await sendMessages('phở 45k, '.repeat(51))).toMatchObject({
      reply: { messageKey: 'askRephrase' },
      actions: [],
    });
  });
});

describe('questions', () => {
  it('offers thousands for a small amount in dong', async () => {
    expect(await sendMessages('phở 45')).toMatchObject({
      reply: {
        messageKey: 'askAmountConfirmation',
        parameters: { amount: { amountMinor: 45_000, currency: 'VND' } },
      },
      actions: [],
    });
  });

  it.each([
    ['phở 45', 'askAmountConfirmation', ['đúng rồi'], { amountMinor: 45_000, note: 'Phở' }],
    ['phở 45', 'askAmountConfirmation', ['không, 54k'], { amountMinor: 54_000, note: 'Phở' }],
    [
      'bought lunch yesterday',
      'askAmount',
      ['about 60k, cash'],
      { date: '2027-03-09', walletId: 'cash' },
    ],
    ['vừa ăn phở', 'askAmount', ['45', 'ừ'], { amountMinor: 45_000 }],
    ['50k', 'askPurpose', ['parking'], { amountMinor: 50_000, categoryId: 'expense:transport' }],
    ['drank 5 liters of milk', 'askVolume', ['sorry, 500ml'], { drinkType: 'milk', volumeMl: 500 }],
    [
      'nhắc tôi mua sữa',
      'askDateTime',
      ['6h chiều mai'],
      { title: 'Mua sữa', start: '2027-03-11T18:00' },
    ],
    [
      'save a memory',
      'askTitle',
      ['first dance', 'last sunday'],
      { title: 'First dance', date: '2027-03-07' },
    ],
  ])('answers %j with %s, which %j completes', async (text, messageKey, answers, action) => {
    expect(await sendMessages(text)).toMatchObject({ reply: { messageKey }, actions: [] });
    expect((await sendMessages([text, ...answers])).actions).toMatchObject([action]);
  });

  it('writes the complete part of a message once', async () => {
    const text = 'taxi 50k, phở 45';
    expect((await sendMessages(text)).actions).toMatchObject([{ note: 'Taxi' }]);
    expect((await sendMessages([text, 'yes'])).actions).toMatchObject([{ note: 'Phở' }]);
    expect((await sendMessages([text, 'yes', 'yes'])).actions).toEqual([]);
  });

  it('drops a question after a refusal or a new request', async () => {
    expect((await sendMessages(['bought lunch', 'never mind', '60k'])).actions).toEqual([]);
    expect((await sendMessages(['bought lunch', 'taxi 20k'])).actions).toMatchObject([
      { note: 'Taxi' },
    ]);
  });
});

describe('references to the previous message', () => {
  it.each([
    [['uống 500ml nước', 'thêm ly nữa'], [{ volumeMl: 500 }]],
    [['drank 300ml of milk', 'another 200ml'], [{ drinkType: 'milk', volumeMl: 200 }]],
    [['coffee 40k', 'same again'], [{ amountMinor: 40_000 }]],
    [['coffee 40k', 'actually it was 45k'], []],
  ])('resolves %j', async (messages, actions) => {
    expect((await sendMessages(messages)).actions).toMatchObject(actions);
  });
});

describe('messages that write nothing', () => {
  it.each([
    "haven't had any water today",
    'chua dong tien nha 3tr',
    "don't remind me to call at 5pm",
    "I'll pay 500k for dinner",
    'định mua cái áo 300k',
    'mai mua sữa 50k',
    'if I buy shoes for 500k and a hat for 100k',
    'phở 50k có đắt không',
    'a latte costs 60k here',
    'tôi còn 200k',
    'my dog drank 300ml of water',
    'boil 500ml of water',
    'I ran 5k this morning',
    'send 50 dollars to mom',
    'turn the lights off at 10pm tonight',
    'xoá cuộc họp ngày mai',
  ])('%j', async text => {
    expect(await sendMessages(text)).toMatchObject({ actions: [], query: null });
  });
});

it('takes no more than a word and a price from a language that it has no grammar for', async () => {
  const context = { language: 'es', baseCurrency: 'EUR' };
  expect((await sendMessages('ayer no pagué el taxi 40', context)).actions).toEqual([]);
  expect((await sendMessages('taxi 40', context)).actions).toMatchObject([{ amountMinor: 4000 }]);
});

it('returns valid output for any text', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'remind me,mua,drank,memory,in,at,days,ago,every,tháng,ngày,ml,k,$,/,§,-'.split(',')
    ),
    fc.nat().map(String),
    fc.nat(40).map(String),
    fc.string({ unit: 'binary', maxLength: 4 })
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 12 }), words => {
      const { output } = parseMessage(createRequest(words.join(' '), createContext()));
      expect(assistantOutputSchema.safeParse(output).error).toBeUndefined();
    }),
    { numRuns: 300 }
  );
});
