import { LANGUAGES } from '@phrasefinch/contract/languages';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(language: string): Map<string, string> {
  return new Map(flattenMessages(jest.requireActual(`./locales/${language}.json`)));
}

function listPlaceholders(message = ''): string[] {
  return [...new Set(message.match(/\{\{.+?\}\}|<\/?\w+>/g))].sort();
}

const englishMessages = readMessages('en');

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = readMessages(language);

  it('has exactly the English keys, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );
    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of each English message', () => {
    const mismatchedKeys = [...messages].filter(([key, message]) => {
      const englishMessage =
        englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      return listPlaceholders(message).join() !== listPlaceholders(englishMessage).join();
    });
    expect(mismatchedKeys).toEqual([]);
  });

  it('has no empty message', () => {
    expect([...messages].filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
