import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { AgreementField } from '../../../components/fields/AgreementField.jsx';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useAccount } from '../../account/api.js';
import { GuardianEntry } from '../../guardian/components/GuardianEntry.jsx';
import { FormField, ProfileForm } from '../../profile/fields/ProfileForm.jsx';
import { PromptListField } from '../../profile/fields/PromptListField.jsx';
import { useProfileForm } from '../../profile/hooks/useProfileForm.js';
import { PROFILE_SECTIONS } from '../../profile/profileSections.js';
import { createFormDraft, getUnsavedValues } from '../formDraft.js';
import { FIELD_NAMES_BY_STEP } from '../stepRules.js';
import { StepTitle } from './StepTitle.jsx';

/** The step of one of PROFILE_SECTIONS, followed by an agreement or by one prompt. */
export function FormStep({ stepName, draftValues, onDraftChange, onSaved }) {
  const { t } = useTranslation();
  const { Fields } = PROFILE_SECTIONS[stepName];
  const profile = useAccount(account => account.profile);
  const [initialDraft] = useState(draftValues);
  const profileForm = useProfileForm(
    FIELD_NAMES_BY_STEP[stepName],
    getUnsavedValues(initialDraft, profile),
  );
  const { subscribe } = profileForm.form;
  const handleFormChange = useEffectEvent(({ values }) =>
    onDraftChange(createFormDraft(values, profile)),
  );

  useEffect(
    () => subscribe({ formState: { values: true }, callback: state => handleFormChange(state) }),
    [subscribe],
  );
  useOnSuccess(profileForm.isSaved, onSaved);

  return (
    <ProfileForm profileForm={profileForm} submitLabel={t('common.continue')}>
      {stepName === 'identity' && <GuardianEntry />}
      <StepTitle stepName={stepName} />
      <Fields />
      {stepName === 'identity' && (
        <FormField name="hasAcceptedTerms" component={AgreementField} label={t('onboarding.terms')}>
          <LegalLinks documents={['terms', 'guidelines', 'privacy']} />
        </FormField>
      )}
      {stepName === 'faith' && (
        <FormField
          name="hasSensitiveDataConsent"
          component={AgreementField}
          label={t('onboarding.consent')}
        >
          <AppText variant="caption" color="textSecondary">
            {t('onboarding.consentNote')}
          </AppText>
        </FormField>
      )}
      {stepName === 'background' && (
        <FormField
          name="prompts"
          component={PromptListField}
          label={t('profile.sections.prompts')}
          detail={t('profile.optional')}
          hint={t('onboarding.promptHint')}
          maxCount={1}
        />
      )}
    </ProfileForm>
  );
}
