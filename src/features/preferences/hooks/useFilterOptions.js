import { useOptions } from '../../../i18n/useOptions.js';
import { useAccount } from '../../account/api.js';

const PROFILE_FIELD_BY_FILTER = {
  practiceLevels: 'practiceLevel',
  familyStatuses: 'familyStatus',
  origins: 'origins',
  languages: 'languages',
  educations: 'education',
};

/** Translates the values of an advanced filter, in the gender that the member is seeking. */
export function useFilterOptions() {
  const { getOptionLabel, getOptions } = useOptions();
  const gender = useAccount(account => account.profile.seekingGender);
  return {
    getFilterOptions: filterName => getOptions(PROFILE_FIELD_BY_FILTER[filterName], gender),
    getValueLabels: (filterName, values) =>
      values.map(value => getOptionLabel(PROFILE_FIELD_BY_FILTER[filterName], value, gender)),
  };
}
