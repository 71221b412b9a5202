import { getTranslator, resolveLanguage } from './translator';

test.each([
  { language: 'en', count: 1, expected: '1 entry' },
  { language: 'en', count: 2027, expected: '2027 entries' },
  { language: 'en', count: 50_000, expected: '50,000 entries' },
  { language: 'de', count: 50_000, expected: '50.000 Einträge' },
] as const)('interpolates $count as "$expected" in $language', ({ language, count, expected }) => {
  expect(getTranslator(language)('common.entryCount', { count })).toBe(expected);
});

test.each(['Green & Co <1/2>', '$t(common.save)', '{{maxNameLength}}', '$& $1'])(
  'interpolates the text %s unchanged',
  label => {
    expect(getTranslator('en')('common.removeFilter', { label })).toBe(`Remove filter ${label}`);
  },
);

test.each([
  { name: "the profile's language when set", profile: 'en', codes: ['de'], expected: 'en' },
  {
    name: 'the first supported device language',
    profile: null,
    codes: ['pl', 'de', 'en'],
    expected: 'de',
  },
  {
    name: 'English when no device language is supported',
    profile: null,
    codes: ['pl'],
    expected: 'en',
  },
] as const)('resolves $name', ({ profile, codes, expected }) => {
  expect(resolveLanguage(profile, { languageCodes: [...codes] })).toBe(expected);
});
