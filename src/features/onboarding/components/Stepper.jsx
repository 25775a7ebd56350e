import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useBackButton } from '../../../components/useBackButton.js';
import { useOnboardingDraft } from '../hooks/useOnboardingDraft.js';
import { STEP_NAMES } from '../stepRules.js';
import { FormStep } from './FormStep.jsx';
import { LocationStep } from './LocationStep.jsx';
import { PhotosStep } from './PhotosStep.jsx';
import { PreferencesStep } from './PreferencesStep.jsx';
import { StepperHeader } from './StepperHeader.jsx';

export function Stepper({ storedDraft }) {
  const { t } = useTranslation();
  const { stepName, draftValues, saveDraftValues, openStep } = useOnboardingDraft(storedDraft);
  const [isUploading, setIsUploading] = useState(false);
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const openNextStep = () => openStep(STEP_NAMES[stepIndex + 1]);

  function openPreviousStep() {
    setIsUploading(false);
    setIsConfirmingBack(false);
    openStep(STEP_NAMES[stepIndex - 1]);
  }

  // Leaving the photos step cancels its uploads.
  const handleBack = isUploading ? () => setIsConfirmingBack(true) : openPreviousStep;
  useBackButton(handleBack, stepIndex > 0);

  function renderStep() {
    const draftProps = { draftValues, onDraftChange: saveDraftValues };
    switch (stepName) {
      case 'photos':
        return (
          <PhotosStep
            isUploading={isUploading}
            onUploadingChange={setIsUploading}
            onContinue={openNextStep}
          />
        );
      case 'location':
        return <LocationStep onContinue={openNextStep} />;
      case 'preferences':
        return <PreferencesStep onMissingStep={openStep} {...draftProps} />;
      default:
        return (
          <FormStep key={stepName} stepName={stepName} onSaved={openNextStep} {...draftProps} />
        );
    }
  }

  return (
    <>
      <StepperHeader stepIndex={stepIndex} onBack={handleBack} />
      {renderStep()}
      {isConfirmingBack && (
        <ConfirmSheet
          title={t('photos.leave.title')}
          message={t('photos.leave.message')}
          confirmLabel={t('photos.leave.confirm')}
          onConfirm={openPreviousStep}
          onClose={() => setIsConfirmingBack(false)}
        />
      )}
    </>
  );
}
