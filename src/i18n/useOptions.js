import countries from 'i18n-iso-countries/index.js';
import arabicCountryNames from 'i18n-iso-countries/langs/ar.json';
import englishCountryNames from 'i18n-iso-countries/langs/en.json';
import frenchCountryNames from 'i18n-iso-countries/langs/fr.json';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OPTION_ICON_NAMES } from '../constants/optionIcons.js';
import { ALIASES_BY_LANGUAGE } from './languageAliases.js';
import { COUNTRY_CODES } from '@wiama/common/countryCodes.js';
import { listCountryNames } from '@wiama/common/countryNames.js';
import {
  CHILDREN_STATUSES,
  DIETS,
  EDUCATIONS,
  FAMILY_STATUSES,
  GENDERS,
  HEAD_COVERINGS,
  LOCALES,
  MARRIAGE_TIMELINES,
  MODERATION_REASONS,
  PRACTICE_LEVELS,
  PRAYERS,
  PRIORITIES,
  SMOKING_FREQUENCIES,
  TRADITIONS,
} from '@wiama/common/enums.js';
import { LANGUAGE_CODES } from '@wiama/common/languageCodes.js';

countries.registerLocale(arabicCountryNames);
countries.registerLocale(englishCountryNames);
countries.registerLocale(frenchCountryNames);

const VALUES_BY_FIELD = {
  gender: GENDERS,
  practiceLevel: PRACTICE_LEVELS,
  prayer: PRAYERS,
  diet: DIETS,
  marriageTimeline: MARRIAGE_TIMELINES,
  priorities: PRIORITIES,
  education: EDUCATIONS,
  familyStatus: FAMILY_STATUSES,
  tradition: TRADITIONS,
  isConvert: [false, true],
  headCovering: HEAD_COVERINGS,
  smoking: SMOKING_FREQUENCIES,
  childrenStatus: CHILDREN_STATUSES,
  languages: LANGUAGE_CODES,
  origins: COUNTRY_CODES,
  moderationReason: MODERATION_REASONS,
};
const ALPHABETICAL_FIELDS = ['languages', 'origins'];

/**
 * Translates the values of a field in VALUES_BY_FIELD. `gender` is that of the member whom the
 * label describes, for French agreement.
 */
export function useOptions() {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;

  return useMemo(() => {
    function getOptionLabel(field, value, gender) {
      if (field === 'heightCm') {
        return t('options.heightCm', { heightCm: value });
      }
      // options.origins replaces only formal ISO names, such as "Syrian Arab Republic".
      return field === 'origins'
        ? t(`options.origins.${value}`, { defaultValue: countries.getName(value, locale) })
        : t(`options.${field}.${value}`, { context: gender });
    }

    function listAliases(field, value) {
      if (field === 'origins') {
        return listCountryNames(value);
      }
      if (field === 'languages') {
        const labels = LOCALES.map(lng => t(`options.languages.${value}`, { lng }));
        return [...labels, ...(ALIASES_BY_LANGUAGE[value] ?? [])];
      }
      return [];
    }

    function getOptions(field, gender) {
      const options = VALUES_BY_FIELD[field].map(value => ({
        value,
        label: getOptionLabel(field, value, gender),
        iconName: OPTION_ICON_NAMES[field]?.[value],
        description: field === 'practiceLevel' ? t(`options.practiceDescription.${value}`) : null,
        aliases: listAliases(field, value),
      }));
      if (ALPHABETICAL_FIELDS.includes(field)) {
        const collator = new Intl.Collator(locale);
        options.sort((first, second) => collator.compare(first.label, second.label));
      }
      return options;
    }

    return { getOptionLabel, getOptions };
  }, [locale, t]);
}
