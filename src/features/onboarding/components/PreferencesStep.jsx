import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice.jsx';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useAccount } from '../../account/api.js';
import { usePermissionQuery } from '../../notifications/api.js';
import { NotificationSheet } from '../../notifications/components/NotificationSheet.jsx';
import { useUpdatePreferences } from '../../preferences/api.js';
import { RangeFields } from '../../preferences/components/RangeFields.jsx';
import { IllustratedCard } from '../../profile/components/IllustratedCard.jsx';
import { useTodayDate } from '../../profile/hooks/useTodayDate.js';
import { useCompleteOnboarding } from '../api.js';
import { findStepOfFields } from '../stepRules.js';
import { StepLayout } from './StepLayout.jsx';
import { calculateAge } from '@wiama/common/age.js';
import { MAX_AGE, MIN_AGE } from '@wiama/common/limits.js';

const SUGGESTED_AGE_DIFFERENCE = 6;

function suggestRanges({ profile, preferences }, today) {
  const age = calculateAge(profile.birthDate, today);
  return {
    ageMin: Math.max(age - SUGGESTED_AGE_DIFFERENCE, MIN_AGE),
    ageMax: Math.min(age + SUGGESTED_AGE_DIFFERENCE, MAX_AGE),
    maxDistanceKm: preferences.maxDistanceKm,
  };
}

/** The last step. `onMissingStep(stepName)` is called if the server finds an earlier one unsaved. */
export function PreferencesStep({ draftValues, onDraftChange, onMissingStep }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const account = useAccount();
  const today = useTodayDate();
  // Only what the member has moved is kept, so the suggested ages follow a corrected birth date.
  const [chosenRanges, setChosenRanges] = useState(draftValues);
  const ranges = { ...suggestRanges(account, today), ...chosenRanges };
  const updatePreferences = useUpdatePreferences();
  const completeOnboarding = useCompleteOnboarding({
    onError(error) {
      if (error.code === 'onboarding_incomplete') {
        onMissingStep(findStepOfFields(Object.keys(error.fields)));
      }
    },
  });
  const submitStep = () => updatePreferences.mutate(ranges);
  useFormSubmission(updatePreferences, submitStep);
  useFormSubmission(completeOnboarding, submitStep);
  useOnSuccess(updatePreferences.isSuccess, completeOnboarding.mutate);

  const permissionQuery = usePermissionQuery();
  const [isNotificationSheetOpen, setIsNotificationSheetOpen] = useState(false);

  async function handleFinish() {
    const { data: hasPermission } = await permissionQuery.refetch();
    if (hasPermission === false && updatePreferences.isIdle) {
      setIsNotificationSheetOpen(true);
    } else {
      submitStep();
    }
  }

  function handleNotificationAnswer() {
    setIsNotificationSheetOpen(false);
    submitStep();
  }

  function handleChange({ ageMin, ageMax, maxDistanceKm }) {
    const hasChangedAges = ageMin !== ranges.ageMin || ageMax !== ranges.ageMax;
    const nextRanges = hasChangedAges
      ? { ageMin, ageMax, maxDistanceKm }
      : { ...chosenRanges, maxDistanceKm };
    setChosenRanges(nextRanges);
    onDraftChange(nextRanges);
  }

  return (
    <StepLayout
      stepName="preferences"
      label={t('onboarding.finish')}
      isLoading={updatePreferences.isPending || completeOnboarding.isPending}
      isDisabled={!isOnline}
      onPress={handleFinish}
    >
      <IllustratedCard
        iconName="heart"
        title={t('onboarding.ranges.age', ranges)}
        caption={t('onboarding.ranges.distance', { ...ranges, city: account.profile.city })}
      />
      <RangeFields value={ranges} onChange={handleChange} />
      <Notice
        tone="neutral"
        iconName="shield-checkmark"
        title={t('onboarding.selfieNext.title')}
        message={t('onboarding.selfieNext.message')}
      />
      {isNotificationSheetOpen && (
        <NotificationSheet
          onAnswer={handleNotificationAnswer}
          onClose={() => setIsNotificationSheetOpen(false)}
        />
      )}
    </StepLayout>
  );
}
