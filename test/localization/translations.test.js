import templates from '../../src/constants/templates.json';
import { validateHabit } from '../../src/domain/validation';
import i18n from '../../src/localization/i18n';
import { LANGUAGE_NAMES } from '../../src/localization/languages';
import { createHabitDraft } from '../support/family';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const listEntries = (resource, prefix = '') =>
  Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : listEntries(value, `${prefix}${name}.`),
  );

const getMessages = language =>
  Object.fromEntries(
    listEntries(i18n.getResourceBundle(language, 'translation')),
  );

const listPlaceholders = (message = '') =>
  (message.match(/{+[^{}]*}*/g) ?? []).sort();

const toOtherForm = key => key.replace(PLURAL_SUFFIX, '_other');

const englishMessages = getMessages('en');

/** The English keys, each plural key in every plural category of `language`. */
const listRequiredKeys = language => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishMessages).flatMap(key =>
    pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX, `_${category}`),
    ),
  );
  return [...new Set(keys)];
};

// i18next uses a `_zero` form for the count 0 in any language that supplies one.
const isOptionalKey = key =>
  key.endsWith('_zero') && toOtherForm(key) in englishMessages;

describe.each(Object.keys(LANGUAGE_NAMES))('%s', language => {
  const messages = getMessages(language);
  const keys = Object.keys(messages);
  const requiredKeys = listRequiredKeys(language);

  test('has every key and plural form', () => {
    expect(requiredKeys.filter(key => !(key in messages))).toEqual([]);
  });

  test('has no extra key', () => {
    const extraKeys = keys.filter(
      key => !requiredKeys.includes(key) && !isOptionalKey(key),
    );

    expect(extraKeys).toEqual([]);
  });

  test('has no empty message', () => {
    expect(keys.filter(key => messages[key].trim() === '')).toEqual([]);
  });

  test('uses the placeholders of the English message', () => {
    const mismatchedKeys = keys.filter(
      key =>
        listPlaceholders(messages[key]).join() !==
        listPlaceholders(englishMessages[toOtherForm(key)]).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('gives every template a title that the Editor accepts', () => {
    const invalidTitles = templates
      .map(template => messages[template.title])
      .filter(title => validateHabit(createHabitDraft({ title })).title);

    expect(invalidTitles).toEqual([]);
  });
});
