import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { FormField } from './ProfileForm.jsx';
import { PromptListField } from './PromptListField.jsx';
import { MAX_PROMPT_COUNT } from '@wiama/common/limits.js';

export function PromptFields() {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {t('profile.prompts.introduction')}
      </AppText>
      <FormField name="prompts" component={PromptListField} maxCount={MAX_PROMPT_COUNT} />
    </>
  );
}
