import countries from 'i18n-iso-countries/index.js';
import englishCountryNames from 'i18n-iso-countries/langs/en.json';
import frenchCountryNames from 'i18n-iso-countries/langs/fr.json';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OPTION_ICON_NAMES } from '../constants/optionIcons.js';
import { COUNTRY_CODES } from '@wiama/common/countryCodes.js';
import {
  CHILDREN_STATUSES,
  DIETS,
  EDUCATIONS,
  FAMILY_STATUSES,
  GENDERS,
  HEAD_COVERINGS,
  MARRIAGE_TIMELINES,
  MODERATION_REASONS,
  PRACTICE_LEVELS,
  PRAYERS,
  PRIORITIES,
  SMOKING_FREQUENCIES,
  TRADITIONS,
} from '@wiama/common/enums.js';
import { LANGUAGE_CODES } from '@wiama/common/languageCodes.js';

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
      // options.origins replaces only formal ISO names, such as "Syrian Arab Republic".
      return field === 'origins'
        ? t(`options.origins.${value}`, { defaultValue: countries.getName(value, locale) })
        : t(`options.${field}.${value}`, { context: gender });
    }

    function getOptions(field, gender) {
      const options = VALUES_BY_FIELD[field].map(value => ({
        value,
        label: getOptionLabel(field, value, gender),
        iconName: OPTION_ICON_NAMES[field]?.[value],
        description: field === 'practiceLevel' ? t(`options.practiceDescription.${value}`) : null,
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
