import { describe, expect, it } from 'vitest';

import { TRANSLATIONS } from '.';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`)
  );
}

function listParameters(message = '') {
  return new Set([...message.matchAll(/{{(\w+)/g)].map(match => match[1]));
}

const sourceMessages = new Map(flattenMessages(TRANSLATIONS.en));
const isSingularKey = (key: string) => key.endsWith('_one');

describe.each(Object.entries(TRANSLATIONS))('%s', (language, translation) => {
  const messages = new Map(flattenMessages(translation));

  it('has singular forms if and only if the language does', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = pluralCategories.includes('one')
      ? [...sourceMessages.keys()].filter(isSingularKey)
      : [];
    expect(new Set([...messages.keys()].filter(isSingularKey))).toEqual(new Set(expectedKeys));
  });

  it('uses the parameters of the English messages', () => {
    for (const [key, message] of messages) {
      expect.soft(listParameters(message), key).toEqual(listParameters(sourceMessages.get(key)));
    }
  });
});
