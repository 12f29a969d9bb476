import { flattenObject, mapValues, pickBy } from 'es-toolkit';
import { selectInitialLocale } from './createI18n';
import { getTranslations } from './translations';

const koreanTexts: Record<string, string> = flattenObject(getTranslations('ko'));
const mongolianTexts: Record<string, string> = flattenObject(getTranslations('mn'));

function listPlaceholders(text: string) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

function listMatchingKeys(texts: Record<string, string>, pattern: RegExp) {
  return Object.keys(pickBy(texts, text => pattern.test(text)));
}

test('both languages have the same keys, with the same placeholders', () => {
  expect(mapValues(mongolianTexts, listPlaceholders)).toEqual(
    mapValues(koreanTexts, listPlaceholders),
  );
});

test("no text is blank or in the other language's script, except that language's name", () => {
  expect(listMatchingKeys(koreanTexts, /\p{Script=Cyrillic}|^\s*$/u)).toEqual([
    'common.language.mn',
  ]);
  expect(listMatchingKeys(mongolianTexts, /\p{Script=Hangul}|^\s*$/u)).toEqual([
    'common.language.ko',
  ]);
});

test.each([
  [null, 'mn', 'mn'],
  [null, 'ko', 'ko'],
  [null, 'en', 'ko'],
  ['mn', 'ko', 'mn'],
])(
  'stored locale %s and device language %s select %s',
  (storedLocale, languageCode, expectedLocale) => {
    expect(selectInitialLocale(storedLocale, languageCode)).toBe(expectedLocale);
  },
);
