import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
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
  const [uploadStatus, setUploadStatus] = useState('idle');
  const [requestedStepName, setRequestedStepName] = useState(null);
  const stepIndex = STEP_NAMES.indexOf(stepName);

  // Leaving the photos step discards its unfinished uploads, which needs a confirmation.
  const requestStep = uploadStatus === 'idle' ? openStep : setRequestedStepName;
  const openNextStep = () => requestStep(STEP_NAMES[stepIndex + 1]);
  const openPreviousStep = () => requestStep(STEP_NAMES[stepIndex - 1]);
  useBackButton(openPreviousStep, stepIndex > 0);

  function openRequestedStep() {
    setUploadStatus('idle');
    setRequestedStepName(null);
    openStep(requestedStepName);
  }

  function renderStep() {
    const draftProps = { draftValues, onDraftChange: saveDraftValues };
    switch (stepName) {
      case 'photos':
        return (
          <PhotosStep
            isUploading={uploadStatus === 'uploading'}
            onUploadStatusChange={setUploadStatus}
            onContinue={openNextStep}
          />
        );
      case 'location':
        return <LocationStep onContinue={openNextStep} />;
      case 'preferences':
        return <PreferencesStep onMissingStep={openStep} {...draftProps} />;
      default:
        return <FormStep stepName={stepName} onSaved={openNextStep} {...draftProps} />;
    }
  }

  return (
    <>
      <StepperHeader stepIndex={stepIndex} onBack={openPreviousStep} />
      <Fragment key={stepName}>
        {renderStep()}
        <DoubleTapGuard />
      </Fragment>
      {requestedStepName && (
        <ConfirmSheet
          title={t('photos.leave.title')}
          message={t('photos.leave.message')}
          confirmLabel={t('photos.leave.confirm')}
          isDestructive
          onConfirm={openRequestedStep}
          onClose={() => setRequestedStepName(null)}
        />
      )}
    </>
  );
}
