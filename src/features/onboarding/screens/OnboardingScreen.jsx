import { Screen } from '../../../components/Screen.jsx';
import { Stepper } from '../components/Stepper.jsx';
import { useStoredDraft } from '../hooks/useOnboardingDraft.js';

export function OnboardingScreen() {
  // If the draft cannot be read, onboarding resumes from the steps that the server has saved.
  const { data: storedDraft, isPending } = useStoredDraft();
  return <Screen>{!isPending && <Stepper storedDraft={storedDraft} />}</Screen>;
}
