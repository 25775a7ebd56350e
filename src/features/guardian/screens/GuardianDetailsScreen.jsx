import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/fields/ChipField.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { LeaveConfirmation } from '../../../components/sheets/LeaveConfirmation.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { useAccount } from '../../account/api.js';
import { FormField, ProfileForm } from '../../profile/fields/ProfileForm.jsx';
import { useSaveGuardian } from '../api.js';
import { GUARDIAN_RELATIONSHIPS } from '@wiama/common/enums.js';
import { guardianSchema } from '@wiama/common/schemas/guardian.js';

/** `route.params.phoneNumber` is a number that the member has typed in a chat. */
export function GuardianDetailsScreen({ route }) {
  const { t } = useTranslation();
  const closeScreen = useScreenCloser();
  const guardian = useAccount(account => account.guardian);
  const form = useForm({
    resolver: yupResolver(guardianSchema),
    defaultValues: {
      relationship: guardian?.relationship ?? null,
      phoneNumber: guardian?.phoneNumber ?? route.params?.phoneNumber ?? '',
    },
  });
  // The number is the only field that the server checks further than the form.
  const saveGuardian = useSaveGuardian({
    handledErrorCodes: ['validation_failed'],
    onError({ code, fields }) {
      if (code === 'validation_failed') {
        form.setError('phoneNumber', { message: fields.phoneNumber }, { shouldFocus: true });
      }
    },
  });
  const submitForm = form.handleSubmit(fields => saveGuardian.mutate(fields));
  useFormSubmission(saveGuardian, submitForm);
  useOnSuccess(saveGuardian.isSuccess, closeScreen);

  return (
    <Screen>
      <ScreenHeader title={t('guardian.details.title')} gutter={SPACING.l} />
      <ProfileForm
        profileForm={{ form, isSaving: saveGuardian.isPending, submitForm }}
        submitLabel={t('common.save')}
      >
        <FormField
          name="relationship"
          component={ChipField}
          label={t('guardian.details.relationship')}
          hint={t('guardian.details.relationshipHint')}
          options={GUARDIAN_RELATIONSHIPS.map(value => ({
            value,
            label: t(`guardian.relationships.${value}`),
          }))}
        />
        <FormField
          name="phoneNumber"
          component={TextField}
          label={t('guardian.details.phoneNumber')}
          hint={t('guardian.details.phoneNumberHint')}
          inputMode="tel"
          autoComplete="off"
        />
      </ProfileForm>
      {form.formState.isDirty && !saveGuardian.isSuccess && (
        <LeaveConfirmation
          title={t('profile.edit.discard.title')}
          message={t('profile.edit.discard.message')}
          confirmLabel={t('profile.edit.discard.action')}
        />
      )}
    </Screen>
  );
}
