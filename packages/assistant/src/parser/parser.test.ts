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
    ['ăn trưa 50k gửi xe 5000', [{ amountMinor: 50_000 }, { amountMinor: 5000 }]],
    ['mua 10 trứng 30k', [{ amountMinor: 30_000 }]],
    [
      '500ml water 200ml coffee',
      [
        { drinkType: 'water', volumeMl: 500 },
        { drinkType: 'coffee', volumeMl: 200 },
      ],
    ],
    ['nước 400ml trà 200ml', [{ volumeMl: 400 }, { drinkType: 'tea', volumeMl: 200 }]],
    ['drank water and juice', [{ drinkType: 'water' }, { drinkType: 'juice' }]],
    ['uống cà phê với sữa', [{ drinkType: 'coffee' }]],
    [
      'nhắc tôi uống thuốc lúc 8h sáng và 8h tối mỗi ngày',
      [
        { title: 'Uống thuốc', start: '2027-03-11T08:00' },
        { start: '2027-03-10T20:00', repeat: 'daily' },
      ],
    ],
    [
      'meeting friday and monday at 10',
      [{ start: '2027-03-12T10:00' }, { start: '2027-03-15T10:00' }],
    ],
    ['meeting between 2 and 3pm tomorrow', [{ end: '2027-03-11T15:00' }]],
    ['không ăn phở, ăn bún 40k', [{ note: 'Ăn bún' }]],
  ])('splits %j', async (text, actions) => {
    expect((await sendMessages(text)).actions).toMatchObject(actions);
  });

  it.each([
    ['coffee 4 bagel 3.50', [400, 350]],
    ['tea 4 bagel $3.50', [400, 350]],
    ['gas 40 snacks 6', [4000, 600]],
    ['coffee 4 groceries 54.20', [400, 5420]],
    ['lunch 2 tacos 9', [900]],
    ['sony 55 tv $500', [50_000]],
    ['spent $20 on lunch for 2', [2000]],
    ['lunch was $12, not $15', [1200]],
    ['coffee $4 x2', [800]],
    ['2.5 kg of apples at $4 per kg', [1000]],
    ['hotel $120 a night for 3 nights', [36_000]],
  ])('reads every price and no other number in %j', async (text, expectedAmounts) => {
    expect((await sendMessages(text, { baseCurrency: 'USD' })).actions).toMatchObject(
      expectedAmounts.map(amountMinor => ({ amountMinor }))
    );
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

  it.each([
    'stamps 4 glue 3.50',
    'lunch $12 tip 3',
    'dinner $60 including $10 tip',
    'spent 20 or 30 on drinks',
  ])('asks about the doubtful amount in %j', async text => {
    const { reply } = await sendMessages(text, { baseCurrency: 'USD' });
    expect(reply).toMatchObject({ messageKey: 'askAmountConfirmation' });
  });

  it.each([
    ['dinner $60 including $10 tip', 6000],
    ['đi chợ 200k: thịt 120k, rau 80k', 200_000],
  ])('proposes the total and not a part of it for %j', async (text, amountMinor) => {
    expect((await sendMessages([text, 'yes'])).actions).toMatchObject([{ amountMinor }]);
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
    'I like drinking tea',
    'uống nhiều nước tốt cho da',
    "I won't be able to attend the meeting at five tomorrow",
    'take the party on saturday off my calendar',
    'drop the lunch with Mark on friday',
    'chuyển cuộc họp sang 3h chiều mai',
    'nhắn vợ là 6h tối nay anh về',
    'my card was declined for a 30 dollar purchase',
    'John paid 300k for dinner',
    'sếp bao ăn trưa 200k',
    'boil 500ml of water',
    'I ran 5k this morning',
    'send 50 dollars to mom',
    'turn the lights off at 10pm tonight',
    'xoá cuộc họp ngày mai',
  ])('%j', async text => {
    expect(await sendMessages(text)).toMatchObject({ actions: [], query: null });
  });
});

describe('languages with only a glossary', () => {
  it.each([
    ['es', 'ayer gasté 20 euros en gasolina', [{ date: '2027-03-09', note: 'Gasolina' }]],
    ['es', 'bebi dos vasos de agua', [{ volumeMl: 500 }]],
    [
      'es',
      'recuérdame llamar a mamá mañana a las 7 de la tarde',
      [{ title: 'Llamar a mamá', start: '2027-03-11T19:00' }],
    ],
    ['es', 'cena mañana a las 8 y media', [{ title: 'Cena', start: '2027-03-11T20:30' }]],
    ['es', 'I spent 20 on a new phone case', [{ amountMinor: 2000 }]],
    ['es', 'ayer no pagué el taxi 40', []],
    ['es', 'voy a comprar zapatos 40', []],
    ['fr', 'Déjeuner 12,50', [{ amountMinor: 1250, categoryId: 'expense:food', note: 'Déjeuner' }]],
    ['fr', 'J’ai bu 500 ml d’eau', [{ drinkType: 'water', volumeMl: 500 }]],
    [
      'fr',
      'Rappelle-moi d’appeler maman demain à 19 h',
      [{ title: 'Appeler maman', start: '2027-03-11T19:00' }],
    ],
    ['fr', "je n'ai pas payé le parking 40", []],
  ])('reads %s %j', async (language, text, actions) => {
    expect((await sendMessages(text, { language, baseCurrency: 'EUR' })).actions).toMatchObject(
      actions
    );
  });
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
