import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../components/fields/ChipField.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { OptionField } from './OptionField.jsx';
import { PickerField } from './PickerField.jsx';
import { FormField } from './ProfileForm.jsx';
import { MAX_BIO_LENGTH, MAX_LANGUAGE_COUNT, MAX_ORIGIN_COUNT } from '@wiama/common/limits.js';

export function BackgroundFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        name="profession"
        component={TextField}
        label={t('profile.fields.profession')}
        hint={t('profile.hints.profession')}
      />
      <OptionField name="education" component={ChipField} />
      <OptionField
        name="languages"
        component={PickerField}
        placeholder={t('profile.placeholders.languages')}
        maxCount={MAX_LANGUAGE_COUNT}
      />
      <OptionField
        name="origins"
        component={PickerField}
        placeholder={t('profile.placeholders.origins')}
        detail={t('profile.optional')}
        maxCount={MAX_ORIGIN_COUNT}
      />
      <OptionField name="familyStatus" component={ChipField} />
      <FormField
        name="bio"
        component={TextField}
        label={t('profile.fields.bio')}
        placeholder={t('profile.placeholders.bio')}
        hint={t('profile.hints.bio')}
        counterLimit={MAX_BIO_LENGTH}
        multiline
      />
    </>
  );
}
