import { de } from './de';
import { en } from './en';
import { fr } from './fr';

const mockLocales = jest.fn();
jest.mock('expo-localization', () => ({ getLocales: () => mockLocales() }));

const { PluralRules } = Intl;
afterEach(() => Object.assign(Intl, { PluralRules }));

function startOnHermes(...deviceLanguages) {
  mockLocales.mockReturnValue(deviceLanguages.map((languageCode) => ({ languageCode })));
  delete Intl.PluralRules;
  jest.resetModules();
  return require('.');
}

function texts(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : texts(value, `${path}${key}.`),
  );
}

test('the first of the device’s languages that the app has is used, and English otherwise', () => {
  expect(startOnHermes('it', 'de', 'en').currentLanguage()).toBe('de');
  expect(startOnHermes('ja').currentLanguage()).toBe('en');
});

test('a choice overrides the device until it is withdrawn', () => {
  const { t, applyLanguage, watchLanguage } = startOnHermes('de');
  const heard = [];
  watchLanguage((language) => heard.push(language));
  applyLanguage('fr');
  expect(t('common.cancel')).toBe('Annuler');
  applyLanguage(null);
  expect(heard).toEqual(['de', 'fr', 'de']);
});

test('plurals follow each language’s rule on an engine with no Intl.PluralRules', () => {
  const { t, applyLanguage } = startOnHermes('en');
  const waiting = () => [0, 1, 2].map((count) => t('common.syncState.waiting', { count }));
  expect(waiting()).toEqual(['0 changes waiting', '1 change waiting', '2 changes waiting']);
  applyLanguage('fr');
  expect(waiting()).toEqual([
    '0 modification en attente',
    '1 modification en attente',
    '2 modifications en attente',
  ]);
});

test('what a user typed stays as typed', () => {
  const email = '$t(common.save) {{email}} <b> $&';
  expect(startOnHermes('en').t('auth.sentTo', { email })).toContain(email);
});

test.each([
  ['French', fr],
  ['German', de],
])('every %s text has the placeholders of its English one', (_language, translated) => {
  // A singular may spell its count out.
  const placeholders = (tree) =>
    Object.fromEntries(
      texts(tree).map(([key, text]) => [
        key,
        new Set(text.match(key.endsWith('_one') ? /\{\{(?!count)\w+/g : /\{\{\w+/g)),
      ]),
    );
  expect(placeholders(translated)).toEqual(placeholders(en));
});

test('French punctuation cannot wrap to a line of its own', () => {
  expect(texts(fr).filter(([, text]) => / [?:!;»]|« /.test(text))).toEqual([]);
});
