import { useTranslation } from 'react-i18next';
import { ChoiceCardField } from '../../../components/fields/ChoiceCardField.jsx';
import { GENDERS } from '@wiama/common/enums.js';

export function GenderField(fieldProps) {
  const { t } = useTranslation();
  const options = GENDERS.map(value => ({ value, label: t(`profile.genderAnswers.${value}`) }));
  return <ChoiceCardField isHorizontal options={options} {...fieldProps} />;
}
