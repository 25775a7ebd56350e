import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { AgreementField } from '../../../components/fields/AgreementField.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { LeaveConfirmation } from '../../../components/sheets/LeaveConfirmation.jsx';
import { FONTS, SPACING } from '../../../constants/theme.js';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useAccount } from '../../account/api.js';
import { FormField, ProfileForm } from '../../profile/fields/ProfileForm.jsx';
import { useAcceptInvitation } from '../api.js';
import { extractInvitationCode } from '../invitationCodes.js';
import { guardianshipSchema } from '@wiama/common/schemas/guardian.js';

function CodeField({ onChange, ...fieldProps }) {
  return (
    <TextField
      {...fieldProps}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onChange={text => onChange(extractInvitationCode(text))}
      style={styles.code}
    />
  );
}

/** The form that accepts an invitation: its code, the guardian's first name and the terms. */
export function GuardianCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const { firstName, hasAcceptedTerms } = useAccount(account => account.profile);
  const form = useForm({
    resolver: yupResolver(guardianshipSchema),
    defaultValues: { code: '', firstName: firstName ?? '', hasAcceptedTerms },
  });
  const acceptInvitation = useAcceptInvitation({
    handledErrorCodes: ['invitation_invalid'],
    onError({ code }) {
      if (code === 'invitation_invalid') {
        form.setError('code', { message: code }, { shouldFocus: true });
      }
    },
  });
  const submitForm = form.handleSubmit(fields => acceptInvitation.mutate(fields));
  useFormSubmission(acceptInvitation, submitForm);
  useOnSuccess(acceptInvitation.isSuccess, () => navigation.popTo('Family'));

  return (
    <Screen>
      <ScreenHeader title={t('guardian.code.title')} gutter={SPACING.l} />
      <ProfileForm
        profileForm={{ form, isSaving: acceptInvitation.isPending, submitForm }}
        submitLabel={t('guardian.code.submit')}
      >
        <AppText color="textSecondary">{t('guardian.code.introduction')}</AppText>
        <FormField name="code" component={CodeField} label={t('guardian.code.label')} />
        <FormField
          name="firstName"
          component={TextField}
          label={t('guardian.code.firstName')}
          hint={t('guardian.code.firstNameHint')}
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
        />
        {!form.formState.defaultValues.hasAcceptedTerms && (
          <FormField
            name="hasAcceptedTerms"
            component={AgreementField}
            label={t('onboarding.terms')}
          >
            <LegalLinks documents={['terms', 'guidelines', 'privacy']} />
          </FormField>
        )}
      </ProfileForm>
      {form.formState.isDirty && !acceptInvitation.isSuccess && (
        <LeaveConfirmation
          title={t('guardian.code.discard.title')}
          message={t('guardian.code.discard.message')}
          confirmLabel={t('guardian.code.discard.confirm')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.bold, fontSize: 22, letterSpacing: 3 },
});
