import { renderHook } from '@testing-library/react-native';
import { createOptionSearch } from '../components/sheets/createOptionSearch.js';
import { i18n } from './i18n.js';
import { useOptions } from './useOptions.js';

async function searchValues(locale, field, query) {
  await i18n.changeLanguage(locale);
  const { result } = renderHook(useOptions);
  return createOptionSearch(result.current.getOptions(field))(query).map(option => option.value);
}

describe('searching origins', () => {
  it.each([
    ['en', 'Turkey', 'TR'],
    ['en', 'Ivory Coast', 'CI'],
    ['en', 'UAE', 'AE'],
    ['en', 'UK', 'GB'],
    ['en', 'u.k.', 'GB'],
    ['en', 'England', 'GB'],
    ['en', 'USA', 'US'],
    ['en', 'Holland', 'NL'],
    ['en', 'Maroc', 'MA'],
    ['en', 'Guinea', 'GN'],
    ['en', 'Sudan', 'SD'],
    ['en', 'St Lucia', 'LC'],
    ['fr', 'Morocco', 'MA'],
    ['fr', 'cote d’ivoire', 'CI'],
    ['fr', 'Angleterre', 'GB'],
    ['fr', 'RDC', 'CD'],
    ['fr', 'algerien', 'DZ'],
    ['fr', 'الجزاير', 'DZ'],
    ['fr', 'Mali', 'ML'],
    ['fr', 'saoudite', 'SA'],
  ])('in %s lists first, for "%s", the country %s', async (locale, query, expectedCode) => {
    const [firstCode] = await searchValues(locale, 'origins', query);

    expect(firstCode).toBe(expectedCode);
  });

  it('does not match across the middle of two words', async () => {
    expect(await searchValues('en', 'origins', 'USA')).toEqual(['US']);
  });

  it('matches the middle of one word', async () => {
    expect(await searchValues('en', 'origins', 'kistan')).toEqual(['PK', 'TJ', 'UZ']);
  });
});

describe('searching languages', () => {
  it.each([
    ['en', 'Farsi', ['fa']],
    ['en', 'Berber', ['zgh', 'kab']],
    ['en', 'Bangla', ['bn']],
    ['en', 'Fulani', ['ff']],
    ['en', 'Darija', ['ar']],
    ['en', 'Peul', ['ff']],
    ['fr', 'Urdu', ['ur']],
    ['fr', 'flamand', ['nl']],
    ['fr', 'العربيه', ['ar']],
  ])('in %s lists, for "%s", the languages %j', async (locale, query, expectedCodes) => {
    expect(await searchValues(locale, 'languages', query)).toEqual(expectedCodes);
  });
});
