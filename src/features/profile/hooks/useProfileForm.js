import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../account/api.js';
import { useUpdateProfile } from '../api.js';
import { getToday } from '../birthDates.js';
import { profileSchema } from '@wiama/common/schemas/profile.js';

/**
 * A form that validates `fieldNames` with the server's schema and saves them to the profile.
 * @param {object} [draftValues] Unsaved values that replace those of the profile at first.
 */
export function useProfileForm(fieldNames, draftValues) {
  const profile = useAccount(account => account.profile);
  const updateProfile = useUpdateProfile();
  const initialValues = { ...profile, ...draftValues };
  const form = useForm({
    defaultValues: Object.fromEntries(fieldNames.map(name => [name, initialValues[name]])),
    resolver: yupResolver(profileSchema.pick(fieldNames)),
    context: { today: getToday() },
  });

  function showServerErrors({ fields = {} }) {
    for (const name of fieldNames.filter(fieldName => fieldName in fields)) {
      form.setError(name, { message: fields[name] }, { shouldFocus: true });
    }
  }

  return {
    form,
    isSaving: updateProfile.isPending,
    isSaved: updateProfile.isSuccess,
    submitForm: form.handleSubmit(values =>
      updateProfile.mutate(values, { onError: showServerErrors }),
    ),
  };
}
