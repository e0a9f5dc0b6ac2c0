import { createAssistant } from '@homnay/assistant';
import { languageSchema } from '@homnay/contracts';
import { describe, expect, it } from 'vitest';

import { TRANSLATIONS } from '../../apps/mobile/src/i18n/locales';
import { createContext, playConversation } from '../../evals/assistant/conversation';

describe.each(Object.entries(TRANSLATIONS))('examples in %s', (language, { assistant, chat }) => {
  function sendText(text: string, baseCurrency = 'VND') {
    const context = createContext({ language: languageSchema.parse(language), baseCurrency });
    return playConversation(createAssistant(), [text], context);
  }

  const { expense, drink, reminder, query } = chat.empty.examples;

  it.each([
    [expense.replace('{{amount}}', '45k'), 'VND', { actions: [{ amountMinor: 45_000 }] }],
    [expense.replace('{{amount}}', '12.50'), 'EUR', { actions: [{ amountMinor: 1250 }] }],
    [drink, 'EUR', { actions: [{ drinkType: 'water', volumeMl: 500 }] }],
    [reminder, 'EUR', { actions: [{ type: 'set_reminder', start: '2027-03-11T19:00' }] }],
    [query, 'EUR', { query: { transactionType: 'expense', from: '2027-03-01' } }],
  ])('answers the chip %j in %s with no model', async (text, baseCurrency, expectedOutput) => {
    expect(await sendText(text, baseCurrency)).toMatchObject(expectedOutput);
  });

  it.each(
    Object.values(assistant).flatMap(
      ({ capabilities }) => capabilities.match(/(?<=[“«])[^”»]+/g) ?? []
    )
  )('performs %j from the capabilities reply with no model', async text => {
    expect((await sendText(text)).actions).toHaveLength(1);
  });
});
