import { useTranslation } from 'react-i18next';
import { useOptions } from '../../../i18n/useOptions.js';
import { useAccount } from '../../account/api.js';
import { FormField } from './ProfileForm.jsx';

/** A FormField with the question and the translated options of the profile field `name`. */
export function OptionField({ name, ...fieldProps }) {
  const { t } = useTranslation();
  const { getOptions } = useOptions();
  const gender = useAccount(account => account.profile.gender);
  return (
    <FormField
      name={name}
      label={t(`profile.questions.${name}`)}
      options={getOptions(name, gender)}
      {...fieldProps}
    />
  );
}
