import { COUNTRY_CODES } from '@wiama/common/countryCodes.js';
import { listCountryNames } from '@wiama/common/countryNames.js';
import { MIN_CITY_QUERY_LENGTH } from '@wiama/common/schemas/profile.js';
import { createSearchKey, listSearchWords } from '@wiama/common/text.js';
import countries from 'i18n-iso-countries/index.js';
import { readPackageData } from './sources/readPackageData.js';
import {
  getDepartmentRegionCode,
  OVERSEAS_DEPARTMENTS,
  readRegionNames,
} from './sources/regions.js';

const COUNTRY_NAME_LOCALES = ['ar', 'en', 'fr'];
const MAX_WORD_COUNT = 12;
// "La" and "El" are not a name before a qualifier.
const MIN_QUALIFIED_NAME_LENGTH = 3;
// A French department, alone or at the start of a postcode.
const DEPARTMENT_PATTERN = /^(?:97\d(?=(?:\d\d)?$)|\d[\dab](?=(?:\d{3})?$))/;
// "près de Lille", "Ville Saint-Laurent", "South West London", and "El Hoceima" for "Al Hoceïma".
// prettier-ignore
const LEADING_WORDS = [
  'a', 'banlieue', 'centre', 'd', 'de', 'du', 'est', 'grand', 'nord', 'ouest', 'pres', 'region',
  'sud', 'ville', 'wilaya', 'central', 'city', 'downtown', 'east', 'greater', 'in', 'near', 'north',
  'of', 'south', 'west', 'al', 'el',
];

let areaCodes;

function groupCodesByKey(namesAndCodes) {
  const codesByKey = new Map();
  for (const [name, code] of namesAndCodes) {
    const key = createSearchKey(name);
    codesByKey.set(key, [...(codesByKey.get(key) ?? []), code]);
  }
  return codesByKey;
}

function loadAreaCodes() {
  for (const locale of COUNTRY_NAME_LOCALES) {
    countries.registerLocale(readPackageData(`i18n-iso-countries/langs/${locale}.json`));
  }
  return {
    countryCodesByKey: groupCodesByKey([
      ...COUNTRY_CODES.flatMap(code => listCountryNames(code).map(name => [name, code])),
      ...Object.keys(OVERSEAS_DEPARTMENTS).map(code => ['France', code]),
      // Moroccan addresses include the towns that GeoNames lists under Western Sahara.
      ...listCountryNames('MA').map(name => [name, 'EH']),
    ]),
    regionCodesByKey: groupCodesByKey(readRegionNames()),
  };
}

/** Returns the search key of every run of consecutive `words`. */
function listPhraseKeys(words) {
  return words.flatMap((_word, start) =>
    words.slice(start).map((_lastWord, offset) => words.slice(start, start + offset + 1).join('')),
  );
}

function parseQualifier(words, numbers) {
  const keys = listPhraseKeys(words);
  const departments = numbers.flatMap(number => number.match(DEPARTMENT_PATTERN) ?? []);
  const countryCodes = keys.flatMap(key => areaCodes.countryCodesByKey.get(key) ?? []);
  const regionCodes = [
    ...keys.flatMap(key => areaCodes.regionCodesByKey.get(key) ?? []),
    ...departments.map(getDepartmentRegionCode),
  ];
  // Unknown words are ignored only after a whole name, or "Saint Xyz" would list every Saint.
  const isPrefix = countryCodes.length + regionCodes.length + numbers.length > 0;
  return { countryCodes, regionCodes, isPrefix };
}

/** Returns the `[start, end]` of each run of `words` that can be the name, by decreasing `end`. */
function listNameRanges(words) {
  const leadingWordCount = words.findIndex(
    word => !LEADING_WORDS.includes(word) && !areaCodes.countryCodesByKey.has(word),
  );
  const starts = leadingWordCount > 0 ? [0, leadingWordCount] : [0];
  return words
    .flatMap((_word, index) => starts.map(start => [start, words.length - index]))
    .filter(([start, end]) => start < end);
}

/**
 * Returns the interpretations of `query`, most literal first: all of it as a name, then ever fewer
 * words as the name and the rest as a country, region or postcode. Each is
 * `{searchKey, isPrefix, countryCodes, regionCodes}`.
 */
export function parseCityQuery(query) {
  areaCodes ??= loadAreaCodes();
  const allWords = listSearchWords(query);
  const searchKey = allWords.join('');
  if (searchKey.length < MIN_CITY_QUERY_LENGTH) {
    return [];
  }
  const interpretations = [{ searchKey, isPrefix: true, countryCodes: [], regionCodes: [] }];

  // "Paris18" is two words, but "18e" and the British "E1" are numbers.
  const parts = allWords.flatMap(word => word.split(/(?<=\D{3})(?=\d)/)).slice(0, MAX_WORD_COUNT);
  const numbers = parts.filter(part => /\d/.test(part));
  const words = parts.filter(part => !/\d/.test(part));
  for (const [start, end] of listNameRanges(words)) {
    const nameKey = words.slice(start, end).join('');
    if (nameKey !== searchKey && nameKey.length >= MIN_QUALIFIED_NAME_LENGTH) {
      const otherWords = words.toSpliced(start, end - start);
      interpretations.push({ searchKey: nameKey, ...parseQualifier(otherWords, numbers) });
    }
  }
  return interpretations;
}
