import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/fields/TextField.jsx';
import { BirthDateField } from './BirthDateField.jsx';
import { GenderField } from './GenderField.jsx';
import { FormField } from './ProfileForm.jsx';

const OPPOSITE_GENDERS = { female: 'male', male: 'female' };

export function IdentityFields() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();

  function preselectSeekingGender(gender) {
    setValue('seekingGender', OPPOSITE_GENDERS[gender], {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FormField
        name="firstName"
        component={TextField}
        label={t('profile.fields.firstName')}
        hint={t('profile.hints.firstName')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
      />
      <FormField name="birthDate" component={BirthDateField} />
      <FormField
        name="gender"
        component={GenderField}
        label={t('profile.questions.gender')}
        onValueChange={preselectSeekingGender}
      />
      <FormField
        name="seekingGender"
        component={GenderField}
        label={t('profile.questions.seekingGender')}
      />
    </>
  );
}
