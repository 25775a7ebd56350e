import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { ChipField } from '../../../components/fields/ChipField.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { useAccount } from '../../account/api.js';
import { convertToFeetAndInches, parseHeight } from '../heights.js';
import { OptionField } from './OptionField.jsx';
import { FormField } from './ProfileForm.jsx';
import { MAX_HEIGHT_CM, MIN_HEIGHT_CM } from '@wiama/common/limits.js';

function HeightField({ value, errorCode, onChange }) {
  const { t } = useTranslation();
  const isValid = value >= MIN_HEIGHT_CM && value <= MAX_HEIGHT_CM;
  return (
    <TextField
      label={t('profile.questions.heightCm')}
      hint={isValid && t('profile.hints.heightCm', convertToFeetAndInches(value))}
      errorCode={errorCode && 'invalid_height'}
      placeholder={t('profile.placeholders.heightCm')}
      inputMode="numeric"
      value={String(value)}
      onChange={text => onChange(parseHeight(text))}
    />
  );
}

export function FactFields() {
  const { t } = useTranslation();
  const gender = useAccount(account => account.profile.gender);
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {t('profile.hints.facts')}
      </AppText>
      <OptionField name="tradition" component={ChipField} isClearable />
      <OptionField name="isConvert" component={ChipField} isClearable />
      {gender === 'female' && <OptionField name="headCovering" component={ChipField} isClearable />}
      <OptionField name="smoking" component={ChipField} isClearable />
      <OptionField name="childrenStatus" component={ChipField} isClearable />
      <FormField name="heightCm" component={HeightField} />
    </>
  );
}
