import { useAccount } from '../../account/api.js';
import { LocationEditor } from '../../profile/components/LocationEditor.jsx';
import { StepLayout } from './StepLayout.jsx';

export function LocationStep({ onContinue }) {
  const hasLocation = useAccount(account => account.profile.city !== null);
  return (
    <StepLayout stepName="location" isDisabled={!hasLocation} onPress={onContinue}>
      <LocationEditor />
    </StepLayout>
  );
}
