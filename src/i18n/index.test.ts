import { createI18n, resolveLanguage } from '.';
import { en } from './locales/en';
import { ja } from './locales/ja';

function listStrings(resource, keyPrefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listStrings(value, `${keyPrefix}${key}.`),
  );
}

/** Maps each key to its placeholders. `count` is left out, because a singular may spell the number. */
function getPlaceholdersByKey(resource) {
  const entries = listStrings(resource).map(([key, text]) => [
    key,
    new Set(text.match(/{{(?!count}})\w+}}/g)),
  ]);
  return Object.fromEntries(entries);
}

describe('resolveLanguage', () => {
  it.each([
    [['ja-JP', 'en-US'], 'ja'],
    [['en-GB', 'ja-JP'], 'en'],
    [['fr-FR', 'ja'], 'ja'],
    [['fr-FR'], 'en'],
    [[], 'en'],
  ])('resolves the device languages %j to %s', (languageTags, expected) => {
    expect(resolveLanguage('system', languageTags)).toBe(expected);
  });

  it('prefers the chosen language to the device language', () => {
    expect(resolveLanguage('en', ['ja-JP'])).toBe('en');
  });
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() => jest.replaceProperty(globalThis, 'Intl', {}));
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['en', 0, '0 markers'],
    ['en', 1, '1 marker'],
    ['en', 2, '2 markers'],
    ['ja', 1, 'マーカー1件'],
    ['ja', 2, 'マーカー2件'],
  ])('pluralizes %s for a count of %d', (language, count, expected) => {
    expect(createI18n(language).t('common.markerCount', { count })).toBe(expected);
  });
});

it.each(['<R&D>', '{{label}}', '$t(common.back)', '$& $1'])('interpolates the text %s unchanged', (label) => {
  expect(createI18n('en').t('common.camera', { label })).toBe(`Camera ${label}`);
});

it('has the same keys and placeholders in Japanese as in English', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});
