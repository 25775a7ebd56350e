import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { StepTitle } from './StepTitle.jsx';

/** The title, content and Continue button of a step without a form. Other props go to the Button. */
export function StepLayout({ stepName, children, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <ScrollBody footer={<Button label={t('common.continue')} {...buttonProps} />}>
      <StepTitle stepName={stepName} />
      {children}
    </ScrollBody>
  );
}
