import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { OfflineNotice } from '../../../components/OfflineNotice.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { PickerSheet } from '../../../components/sheets/PickerSheet.jsx';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useAccount } from '../../account/api.js';
import { useCandidateCount, useUpdatePreferences } from '../api.js';
import { useFilterOptions } from '../hooks/useFilterOptions.js';
import { AdvancedFilters } from './AdvancedFilters.jsx';
import { ExclusionFiltersRow, ExclusionFiltersSheet } from './ExclusionFilters.jsx';
import { RangeFields } from './RangeFields.jsx';
import { MAX_CANDIDATE_COUNT } from '@wiama/common/limits.js';
import {
  CLEARED_ADVANCED_FILTERS,
  DEFAULT_PREFERENCES,
  MAX_FILTER_VALUE_COUNT,
} from '@wiama/common/schemas/preferences.js';

function formatApplyLabel(t, candidateCount) {
  if (candidateCount === undefined) {
    return t('preferences.apply');
  }
  const context = candidateCount === MAX_CANDIDATE_COUNT ? 'atLimit' : undefined;
  return t('preferences.applyCount', { count: candidateCount, context });
}

/** Edits the preferences. It stays open under the Paywall, so a purchase returns to the draft. */
export function FiltersSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { user, profile, preferences: savedPreferences } = useAccount();
  const { getFilterOptions } = useFilterOptions();
  const updatePreferences = useUpdatePreferences();
  const [draft, setDraft] = useState(savedPreferences);
  const [openFilterName, setOpenFilterName] = useState(null);
  const [areExclusionsOpen, setAreExclusionsOpen] = useState(false);
  // Premium can lapse while the sheet is open.
  const preferences = user.isPremium ? draft : { ...draft, ...CLEARED_ADVANCED_FILTERS };
  const candidateCount = useCandidateCount(preferences);
  const applyFilters = () => updatePreferences.mutate(preferences);
  useFormSubmission(updatePreferences, applyFilters);
  useOnSuccess(updatePreferences.isSuccess, onClose);

  // The marriage plans editor, which can open above this sheet, also saves exclusionFilters.
  useEffect(() => {
    setDraft(values => ({ ...values, exclusionFilters: savedPreferences.exclusionFilters }));
  }, [savedPreferences.exclusionFilters]);

  function openFilter(filterName) {
    if (user.isPremium) {
      setOpenFilterName(filterName);
    } else {
      navigation.navigate('Paywall', { reason: 'filters' });
    }
  }

  return (
    <>
      <BottomSheet
        title={t('preferences.title')}
        onClose={onClose}
        headerAction={
          <Button
            variant="text"
            label={t('preferences.reset')}
            onPress={() => setDraft(DEFAULT_PREFERENCES)}
          />
        }
        footer={
          <>
            <OfflineNotice messageKey="preferences.offline" />
            <Button
              label={formatApplyLabel(t, candidateCount)}
              isLoading={updatePreferences.isPending}
              isDisabled={!isOnline}
              onPress={applyFilters}
            />
          </>
        }
      >
        <RangeFields value={preferences} onChange={setDraft} />
        <ExclusionFiltersRow
          value={preferences.exclusionFilters}
          plans={profile.marriagePlans}
          onPress={() => setAreExclusionsOpen(true)}
        />
        <AdvancedFilters
          value={preferences}
          isLocked={!user.isPremium}
          onChange={setDraft}
          onFilterPress={openFilter}
        />
      </BottomSheet>
      {areExclusionsOpen && (
        <ExclusionFiltersSheet
          value={preferences.exclusionFilters}
          plans={profile.marriagePlans}
          onChange={exclusionFilters => setDraft({ ...preferences, exclusionFilters })}
          onClose={() => setAreExclusionsOpen(false)}
        />
      )}
      {openFilterName && user.isPremium && (
        <PickerSheet
          title={t(`preferences.filters.${openFilterName}`)}
          options={getFilterOptions(openFilterName)}
          value={preferences[openFilterName]}
          maxCount={MAX_FILTER_VALUE_COUNT}
          onChange={values => setDraft({ ...preferences, [openFilterName]: values })}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </>
  );
}
