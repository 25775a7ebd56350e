import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { useAccount } from '../../account/api.js';
import { findFirstUnsavedStep } from '../stepRules.js';

export const DRAFT_STORAGE_KEY = 'onboardingDraft';

/** The query of the draft that an earlier launch stored. Its data is null if there is none. */
export function useStoredDraft() {
  const { accountStorage } = useAccountScope();
  return useQuery({
    queryKey: [DRAFT_STORAGE_KEY],
    queryFn: async () => JSON.parse(await accountStorage.getItem(DRAFT_STORAGE_KEY)),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Holds the open step and the values entered in each step, and stores them at every change. */
export function useOnboardingDraft(storedDraft) {
  const { crashReporter } = useServices();
  const { accountStorage } = useAccountScope();
  const firstUnsavedStep = useAccount(findFirstUnsavedStep);
  const [stepName, setStepName] = useState(storedDraft?.stepName ?? firstUnsavedStep);
  // A ref, so that a keystroke renders only its own field.
  const valuesByStepRef = useRef({ ...storedDraft?.valuesByStep });

  function storeDraft(openStepName) {
    const draft = { stepName: openStepName, valuesByStep: valuesByStepRef.current };
    accountStorage
      .setItem(DRAFT_STORAGE_KEY, JSON.stringify(draft))
      .catch(error => crashReporter.recordError(error));
  }

  return {
    stepName,
    draftValues: valuesByStepRef.current[stepName],
    saveDraftValues(values) {
      valuesByStepRef.current[stepName] = values;
      storeDraft(stepName);
    },
    openStep(nextStepName) {
      setStepName(nextStepName);
      storeDraft(nextStepName);
    },
  };
}
