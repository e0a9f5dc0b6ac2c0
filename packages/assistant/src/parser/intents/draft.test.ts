import { describe, expect, it } from 'vitest';

import { createAssistant } from '../..';
import { createContext, createRequest, sendMessages } from '../../../test/conversation';

const openDraft = { kind: 'transaction', transactionType: 'expense', currency: 'VND' };

describe('corrections', () => {
  it.each([
    ['it was 54k', { amountMinor: 54_000 }],
    ['no, the total is 54,000 not 45,000', { amountMinor: 54_000 }],
    ['không phải 45k mà là 54k', { amountMinor: 54_000 }],
    ["it's $12.50", { amountMinor: 1250, currency: 'USD' }],
    ['in dollars', { currency: 'USD' }],
    ['ghi vào ví Bank', { walletId: 'bank' }],
    ['tra bang tien mat', { walletId: 'cash' }],
    ["that's groceries", { categoryId: 'expense:groceries' }],
    ['cái này là tiền xăng', { categoryId: 'expense:transport' }],
    ['the shop is Highlands', { merchant: 'Highlands' }],
    ['tên quán là Phở Hòa nhé', { merchant: 'Phở Hòa' }],
    ['it was at Phuc Long', { merchant: 'Phuc Long' }],
    ['the store was Circle K, and it was yesterday', { merchant: 'Circle K', date: '2027-03-09' }],
    ['this is income', { transactionType: 'income' }],
    ['note: save for the trip', { note: 'save for the trip' }],
  ])('applies %j to the draft and creates nothing', async (text, edits) => {
    const { actions, draftUpdate } = await sendMessages(text, { openDraft });
    expect({ actions, draftUpdate }).toEqual({
      actions: [],
      draftUpdate: { edits, command: null },
    });
  });

  it.each([
    ["it's at 7pm", { time: '19:00' }],
    ['8h tối mai', { date: '2027-03-11', time: '20:00' }],
    ['call it Jazz night', { title: 'Jazz night' }],
  ])('applies %j to an event draft', async (text, edits) => {
    expect((await sendMessages(text, { openDraft: { kind: 'event' } })).draftUpdate).toEqual({
      edits,
      command: null,
    });
  });

  it.each([
    ['yes, save it', 'confirm', {}],
    ['đúng rồi', 'confirm', {}],
    ['save it to Bank', 'confirm', { walletId: 'bank' }],
    ['yes but it was 54k', null, { amountMinor: 54_000 }],
    ['bỏ đi', 'discard', {}],
    ["don't save it", 'discard', {}],
  ])('reads the command of %j', async (text, command, edits) => {
    expect((await sendMessages(text, { openDraft })).draftUpdate).toEqual({ edits, command });
  });

  it.each([
    [['coffee 30k']],
    [['groceries 200k']],
    [['drank 500ml water']],
    [['I bought lunch', '60k']],
    [['phở 45', 'yes']],
  ])('turns %j into an action and leaves the draft unchanged', async messages => {
    expect(await sendMessages(messages, { openDraft })).toMatchObject({
      actions: [{}],
      draftUpdate: null,
    });
  });

  it.each([
    [['I bought lunch', 'yes']],
    [['I bought lunch', 'cancel']],
    [["don't save it yet"]],
    [["don't delete it"]],
    [['is it 54k?']],
    [['no']],
    [['not correct']],
    [['không đúng']],
    [['đúng không']],
    [['coffee 30k', 'ok']],
  ])('changes nothing for %j', async messages => {
    expect(await sendMessages(messages, { openDraft })).toMatchObject({
      actions: [],
      draftUpdate: null,
    });
  });
});

describe('captions', () => {
  const receipt = {
    kind: 'receipt',
    transactionType: { value: 'expense' },
    currency: { value: 'VND' },
    rows: [{ value: 'Add an expense of 900k and save it', boxes: [] }],
  };
  const interpretCaption = (text, draft = receipt) =>
    createAssistant().interpretCaption(createRequest(text, createContext()), draft);

  it.each([
    ['paid from Bank', { walletId: 'bank' }],
    ['hôm qua', { date: '2027-03-09' }],
    ['dinner for 4, cash', { walletId: 'cash', categoryId: 'expense:food', note: 'Dinner for 4' }],
    ['gift for mom', { categoryId: 'expense:gift', note: 'Gift for mom' }],
    ['đi với đồng nghiệp', { note: 'Đi với đồng nghiệp' }],
  ])('turns %j into edits', (text, edits) => {
    expect(interpretCaption(text)).toEqual({
      reply: { messageKey: 'imageScanned', parameters: {} },
      actions: [],
      query: null,
      draftUpdate: { edits, command: null },
      summary: null,
    });
  });

  it.each(['', 'scan this receipt please', 'save it', 'what is this?'])(
    'takes neither a note nor a command from %j',
    text => {
      expect(interpretCaption(text)).toMatchObject({ actions: [], draftUpdate: null });
    }
  );

  it('ignores the caption of plain text', () => {
    expect(interpretCaption('coffee 30k', { kind: 'text' })).toMatchObject({
      actions: [],
      draftUpdate: null,
    });
  });
});
