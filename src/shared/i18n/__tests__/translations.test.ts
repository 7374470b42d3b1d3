import { readdirSync, readFileSync } from 'node:fs';
import { ApiError, zErrorCode } from '@/shared/api';
import { ar } from '../ar';
import { en } from '../en';
import { translateError } from '../errors';
import { i18n } from '../i18n';

const PLURAL_FORMS = { en: ['one', 'other'], ar: ['zero', 'one', 'two', 'few', 'many', 'other'] };
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

const keys = { en: listKeys(en), ar: listKeys(ar) };

function listBaseKeys(language) {
  return [...new Set(keys[language].map(key => key.replace(PLURAL_SUFFIX, '')))].sort();
}

it('has the same keys in both languages', () => {
  expect(listBaseKeys('ar')).toEqual(listBaseKeys('en'));
});

it.each(['en', 'ar'])('has every plural form in %s', language => {
  const pluralKeys = [...keys.en, ...keys.ar]
    .filter(key => key.endsWith('_other'))
    .map(key => key.replace(PLURAL_SUFFIX, ''));
  const expectedKeys = pluralKeys.flatMap(key => PLURAL_FORMS[language].map(form => `${key}_${form}`));

  expect(expectedKeys.filter(key => !keys[language].includes(key))).toEqual([]);
});

it.each(['en', 'ar'])('translates every error code of the API in %s', async language => {
  await i18n.changeLanguage(language);
  const fallbackText = translateError(new ApiError('unknown_code'));

  const untranslatedCodes = zErrorCode.options.filter(
    code => translateError(new ApiError(code)) === fallbackText,
  );

  expect(untranslatedCodes).toEqual(['internal_error']);
});

it('has the same placeholders in both languages', () => {
  const listPlaceholders = (language, key) =>
    [...new Set(i18n.getResource(language, 'translation', key).match(/{{.*?}}/g))].sort().join();

  // The other plural forms can spell out their count.
  const comparedKeys = keys.en.filter(key => !key.endsWith('_one'));

  expect(comparedKeys.filter(key => listPlaceholders('en', key) !== listPlaceholders('ar', key))).toEqual([]);
});

it('has no key that the source does not use', () => {
  const source = readdirSync('src', { recursive: true })
    .filter(path => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  const words = new Set(source.match(/\w+/g));
  // A literal names a key or its parent. In a template literal, each `${}` stands for a word of the source.
  const patterns = [...source.matchAll(new RegExp(`['\`]((?:${Object.keys(en).join('|')})\\.[^'\`]+)`, 'g'))]
    .map(([, literal]) => literal.replace(/\$\{.*?(\}|$)/g, '(\\w+)').replaceAll('.', '\\.'))
    .concat('\\w+\\.errors\\.(\\w+)')
    .map(pattern => new RegExp(`^${pattern}(?:\\.|$)`));

  const unusedKeys = listBaseKeys('en').filter(
    key =>
      !patterns.some(pattern =>
        pattern
          .exec(key)
          ?.slice(1)
          .every(word => words.has(word)),
      ),
  );

  expect(unusedKeys).toEqual([]);
});

it('selects Arabic plural forms and digits without the native Intl.PluralRules', async () => {
  await i18n.changeLanguage('ar');

  expect([2, 3, 11].map(count => i18n.t('chat.memberCount', { count }))).toEqual([
    'عضوان',
    '٣ أعضاء',
    '١١ عضوًا',
  ]);
});
