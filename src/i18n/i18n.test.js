import { renderHook } from '@testing-library/react-native';
import { formatDate, i18n } from './i18n.js';
import { useOptions } from './useOptions.js';

const FIRST_OF_MARCH = '2027-03-01T12:00:00Z';

describe('formatDate', () => {
  it.each([
    ['en', 'GB', '1 March 2027'],
    ['en', 'MA', '1 March 2027'],
    ['en', 'US', 'March 1, 2027'],
    ['fr', 'US', '1er\u00A0mars 2027'],
  ])('formats %s in %s as %s', async (locale, countryCode, expectedText) => {
    jest
      .spyOn(jest.requireMock('react-native-localize'), 'getCountry')
      .mockReturnValue(countryCode);
    await i18n.changeLanguage(locale);

    expect(formatDate(FIRST_OF_MARCH)).toBe(expectedText);
  });

  it('formats the date variable of a translation', async () => {
    await i18n.changeLanguage('fr');

    expect(i18n.t('safety.blocked.since', { date: '2027-03-11T12:00:00Z' })).toBe(
      'Depuis le 11\u00A0mars 2027',
    );
  });
});

describe('a variable of a translation', () => {
  it.each([
    ['isolates an Arabic name', 'سلمى', '\u200E\u2068سلمى\u2069, 28'],
    ['isolates a name in two scripts', 'Salma سلمى', '\u200E\u2068Salma سلمى\u2069, 28'],
    ['leaves a Latin name unchanged', "N'Déye <$&>", "N'Déye <$&>, 28"],
  ])('%s', (_title, name, expectedText) => {
    expect(i18n.t('common.nameAndAge', { name, age: 28 })).toBe(expectedText);
  });
});

describe('useOptions', () => {
  it.each([
    ['DE', 'fr', 'Allemagne'],
    ['SY', 'en', 'Syria'],
  ])('labels the origin %s in %s as %s', async (countryCode, locale, expectedLabel) => {
    await i18n.changeLanguage(locale);

    const { result } = await renderHook(useOptions);

    expect(result.current.getOptionLabel('origins', countryCode)).toBe(expectedLabel);
  });
});
