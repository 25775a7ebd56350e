import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <ConfirmSheet
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      onConfirm={session.signOut}
      onClose={onClose}
    />
  );
}
