import { zErrorCode } from '@/shared/api';
import { ar } from '../ar';
import { en } from '../en';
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

it('translates every error code of the API', () => {
  expect(zErrorCode.options.filter(code => !keys.en.some(key => key.endsWith(`.errors.${code}`)))).toEqual(
    [],
  );
});

it('selects Arabic plural forms and digits without the native Intl.PluralRules', async () => {
  await i18n.changeLanguage('ar');

  expect([2, 3, 11].map(count => i18n.t('chat.memberCount', { count }))).toEqual([
    'عضوان',
    '٣ أعضاء',
    '١١ عضوًا',
  ]);
});
