import { describe, expect, it } from 'vitest';

import { sendMessages } from '../../../test/conversation';

describe('drinks', () => {
  it.each([
    ['drank 1000 ml', 'water', 1000],
    ['drank 1,500 ml of water', 'water', 1500],
    ['a liter and a half of water', 'water', 1500],
    ['two glasses of water', 'water', 500],
    ['just had a latte', 'coffee', null],
    ['log 12oz coffee', 'coffee', 355],
    ['had 2 cans of coke 330ml', 'soda', 660],
    ['mango juice 300ml', 'juice', 300],
    ['uong nua lit nuoc', 'water', 500],
    ['uống hai trăm năm mươi ml sữa', 'milk', 250],
    ['vừa làm cốc trà sữa', 'tea', null],
    ['uoongs 300ml nuowcs', 'water', 300],
  ])('logs %j', async (text, drinkType, volumeMl) => {
    expect((await sendMessages(text)).actions).toEqual([
      { type: 'add_drink', drinkType, volumeMl, loggedAt: null },
    ]);
  });

  it.each([
    ['had a beer last night', '2027-03-09T20:00'],
    ['had 250ml of milk at 8', '2027-03-10T08:00'],
    ['drank a coffee 2 hours ago', '2027-03-10T12:30'],
  ])('backdates %j', async (text, loggedAt) => {
    expect((await sendMessages(text)).actions).toMatchObject([{ loggedAt }]);
  });

  it.each([
    ['uống cà phê với bạn hết 80k', ['add_transaction']],
    ['mua chai nước 500ml 10k', ['add_transaction']],
    ['drank a 330ml beer for 40k', ['add_drink', 'add_transaction']],
  ])('separates buying from drinking in %j', async (text, types) => {
    expect((await sendMessages(text)).actions.map(({ type }) => type)).toEqual(types);
  });
});
