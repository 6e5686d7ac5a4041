import { createLocalization, resolveLanguage } from './createLocalization';

test.each([
  ['ja', 'ja'],
  ['ja-JP', 'ja'],
  ['en-JP', 'en'],
  ['fr-FR', 'en'],
  ['jam', 'en'],
])('the device language %s gives %s', (languageTag, expectedLanguage) => {
  expect(resolveLanguage(languageTag)).toBe(expectedLanguage);
});

test.each([
  ['en', 1, '1 saved setup'],
  ['en', 2, '2 saved setups'],
  ['ja', 1, '保存した設定 1 件'],
])('%s has the right plural form for %d', (language, count, expectedText) => {
  expect(createLocalization(language, []).translate('presets.count', { count })).toBe(expectedText);
});

test.each(['<b>&"', '{{name}}', '$t(appName)', "$& $' $1"])(
  'the name %s is inserted as plain text',
  (name) => {
    expect(createLocalization('en', []).translate('presets.deleteNamed', { name })).toBe(`Delete ${name}`);
  },
);
