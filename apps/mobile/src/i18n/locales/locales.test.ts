import { LANGUAGES } from '@homnay/contracts';
import { describe, expect, it } from 'vitest';

import { TRANSLATIONS } from '.';
import { createFormatters, createI18n } from '..';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`)
  );
}

function listParameters(message = '') {
  return new Set([...message.matchAll(/{{(\w+)/g)].map(match => match[1]));
}

function listPluralKeys(messages: Map<string, string>) {
  return [...messages.keys()].filter(key => PLURAL_SUFFIX.test(key));
}

const sourceMessages = new Map(flattenMessages(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', language => {
  const messages = new Map(flattenMessages(TRANSLATIONS[language]));

  // i18next falls back to English, not to `_other`, when a plural category is missing.
  it('has exactly the plural categories of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listPluralKeys(sourceMessages).flatMap(key =>
      pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
    );
    expect(new Set(listPluralKeys(messages))).toEqual(new Set(expectedKeys));
  });

  it('uses the parameters of the English messages', () => {
    for (const [key, message] of messages) {
      const sourceMessage = sourceMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect.soft(listParameters(message), key).toEqual(listParameters(sourceMessage));
    }
  });

  it('shares no reply between personalities', () => {
    const replies = flattenMessages(TRANSLATIONS[language].assistant).map(([, reply]) => reply);
    expect(replies).toEqual([...new Set(replies)]);
  });
});

it('uses no-break spaces around French punctuation', () => {
  for (const [key, message] of flattenMessages(TRANSLATIONS.fr)) {
    expect.soft(message, key).not.toMatch(/[^\u00a0][:;?!%»]|«[^\u00a0]/);
  }
});

it.each([
  ['en', 0, '0 credits'],
  ['vi', 1, '1 lượt'],
  ['es', 0, '0 créditos'],
  ['es', 1, '1 crédito'],
  ['es', 1_000_000, '1.000.000 de créditos'],
  ['fr', 0, '0 crédit'],
  ['fr', 2, '2 crédits'],
  ['fr', 1_000_000, '1\u202f000\u202f000 de crédits'],
] as const)('pluralizes in %s a count of %d as %j', (language, count, expectedText) => {
  expect(createI18n(language).t('billing.credits', { count })).toBe(expectedText);
});

it.each([
  ['en', 'from March 2027'],
  ['vi', 'từ tháng 3'],
  ['es', 'desde marzo de 2027'],
  ['fr', 'dès mars 2027'],
] as const)('interpolates a month into a sentence in %s as %j', (language, expectedText) => {
  const month = createFormatters(language, null).formatMonth('2027-03');
  expect(createI18n(language).t('finance.budgets.appliesFrom', { month })).toContain(expectedText);
});
