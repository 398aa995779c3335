import { i18n, languageFor, t } from '../../src/i18n';
import { en } from '../../src/i18n/locales/en';
import { ja } from '../../src/i18n/locales/ja';

/** Maps each dotted key, without its plural suffix, to the placeholders in its string. */
function collectPlaceholders(strings, prefix = '') {
  const placeholders = {};
  for (const [key, value] of Object.entries(strings)) {
    const path = prefix + key.replace(/_(one|other)$/, '');
    if (typeof value === 'string') placeholders[path] = new Set(value.match(/{{\w+/g));
    else Object.assign(placeholders, collectPlaceholders(value, `${path}.`));
  }
  return placeholders;
}

afterEach(() => i18n.changeLanguage('en'));

test('both languages have the same keys and placeholders', () => {
  expect(collectPlaceholders(ja)).toEqual(collectPlaceholders(en));
});

test.each(['{{title}}', '$t(common.delete)', '$& $1 $$', '<b>A&B</b>'])(
  '%s is interpolated verbatim',
  (title) => {
    expect(t('list.deleteTitle', { title })).toBe(`Delete “${title}”?`);
  },
);

test.each([
  ['en', 1, '1 character'],
  ['en', 2, '2 characters'],
  ['ja', 1, '1文字'],
  ['ja', 2, '2文字'],
])('%s pluralises a count of %i without Intl.PluralRules', async (language, count, expectedText) => {
  await i18n.changeLanguage(language);
  expect(t('editor.characters', { count })).toBe(expectedText);
});

test.each([
  [['ja', 'en'], 'ja'],
  [['de', 'ja'], 'ja'],
  [['de'], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(languageFor(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expectedLanguage);
});
