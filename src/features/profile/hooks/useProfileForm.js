import { yupResolver } from '@hookform/resolvers/yup';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useAccount } from '../../account/api.js';
import { useUpdateProfile } from '../api.js';
import { useTodayDate } from './useTodayDate.js';
import { profileSchema } from '@wiama/common/schemas/profile.js';

function selectSavedValues({ profile, preferences: { exclusionFilters } }) {
  return { ...profile, exclusionFilters };
}

function isSavedAs(name, enteredValue, savedValue) {
  return isEqual(profileSchema.fields[name].cast(enteredValue, { assert: false }), savedValue);
}

/**
 * Applies each change of `defaultValues` to the fields without an unsaved edit. An edit can be saved
 * although its response was lost. react-hook-form's keepDirtyValues would merge two arrays by index.
 */
function useDefaultValueSync({ getValues, resetField }, defaultValues) {
  const previousValuesRef = useRef(defaultValues);
  useEffect(() => {
    for (const [name, defaultValue] of Object.entries(defaultValues)) {
      const previousValue = previousValuesRef.current[name];
      const value = getValues(name);
      const hasChanged = !isEqual(defaultValue, previousValue);
      if (hasChanged && (isEqual(value, previousValue) || isSavedAs(name, value, defaultValue))) {
        resetField(name, { defaultValue });
      }
    }
    previousValuesRef.current = defaultValues;
  });
}

/** Returns the fields of `enteredValues` that differ from `savedValues` or are in `sentChanges`. */
function listChangedFields(enteredValues, savedValues, sentChanges = {}) {
  // A request that failed may still have been applied, so its fields are sent again.
  const names = Object.keys(enteredValues).filter(
    name => !isEqual(enteredValues[name], savedValues[name]) || name in sentChanges,
  );
  // Without it, the server would restore the seekingGender along with an approved gender.
  return names.includes('gender') ? [...names, 'seekingGender'] : names;
}

/**
 * A form that validates `fieldNames` with the server's schema. It saves only the changed ones, so
 * that it keeps what another phone has saved since it opened.
 * @param {object} [draftValues] Unsaved values that replace those of the profile.
 */
export function useProfileForm(fieldNames, draftValues) {
  const savedValues = useAccount(selectSavedValues);
  const updateProfile = useUpdateProfile();
  const today = useTodayDate();
  const initialValues = { ...savedValues, ...draftValues };
  const defaultValues = Object.fromEntries(fieldNames.map(name => [name, initialValues[name]]));
  const form = useForm({
    defaultValues,
    resolver: yupResolver(profileSchema.pick(fieldNames)),
    context: { today },
  });
  useDefaultValueSync(form, defaultValues);

  function showServerErrors({ fields = {} }) {
    for (const [path, message] of Object.entries(fields)) {
      const [name] = path.split(/[.[]/);
      if (fieldNames.includes(name)) {
        form.setError(name, { message }, { shouldFocus: true });
      }
    }
  }

  const submitForm = form.handleSubmit(castValues => {
    const changedFields = listChangedFields(form.getValues(), savedValues, updateProfile.variables);
    const changes = Object.fromEntries(changedFields.map(name => [name, castValues[name]]));
    updateProfile.mutate(changes, { onError: showServerErrors });
  });
  useFormSubmission(updateProfile, submitForm);

  return { form, isSaving: updateProfile.isPending, isSaved: updateProfile.isSuccess, submitForm };
}
