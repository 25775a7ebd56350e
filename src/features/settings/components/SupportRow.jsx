import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { MailRow } from './MailRow.jsx';

/** Opens a mail to support, with the optional `supportId` in its subject. */
export function SupportRow({ supportId }) {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config;
  return (
    <MailRow
      label={t('settings.support.contact')}
      email={supportEmail}
      subject={supportId && `${t('settings.support.id')} ${supportId}`}
    />
  );
}
