import * as english from './en/index.js';
import * as french from './fr/index.js';
import { i18n } from './i18n.js';
import { ERROR_STATUS_BY_CODE } from '@wiama/common/errorCodes.js';
import { LANGUAGE_CODES } from '@wiama/common/languageCodes.js';

// Only French needs these variants of a key.
const GENDER_SUFFIX_PATTERN = /_(female|male)(?=_one$|_other$|$)/;

function listEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: (prefix + key).replace(GENDER_SUFFIX_PATTERN, ''), text: value }]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(translations) {
  return [...new Set(listEntries(translations).map(entry => entry.key))].sort();
}

// A singular form may spell out its count.
function listVariables(translations) {
  const variables = listEntries(translations).flatMap(({ key, text }) =>
    [...text.matchAll(/\{\{(?!count)(\w+)/g)].map(match => `${key}: ${match[1]}`),
  );
  return [...new Set(variables)].sort();
}

describe('translations', () => {
  it('have the same keys in both languages', () => {
    expect(listKeys(french)).toEqual(listKeys(english));
  });

  it('use the same variables in both languages', () => {
    expect(listVariables(french)).toEqual(listVariables(english));
  });

  it("cover every one of the server's error codes", () => {
    const missingCodes = Object.keys(ERROR_STATUS_BY_CODE).filter(code => !english.errors[code]);

    expect(missingCodes).toEqual([]);
  });

  it('name every language code', () => {
    expect(Object.keys(english.options.languages)).toEqual(LANGUAGE_CODES);
  });

  it('put no breaking space before French double punctuation', () => {
    expect(listEntries(french).filter(entry => / [?!:;»%]|« /.test(entry.text))).toEqual([]);
  });

  it('use the French singular for zero', () => {
    const text = i18n.t('common.tabWithBadge', { lng: 'fr', title: 'Profil', count: 0 });

    expect(text).toBe('Profil, 0 nouveauté');
  });

  it.each(["N'Déye & <b>", '{{age}}', '$t(common.back)', '$& $1'])(
    'interpolate the name %s as text',
    name => {
      expect(i18n.t('common.nameAndAge', { name, age: 27 })).toBe(`${name}, 27`);
    },
  );
});
