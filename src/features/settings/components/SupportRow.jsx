import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';

/** Opens a mail to support, with the optional `supportId` in its subject. */
export function SupportRow({ supportId }) {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config;

  // openURL rejects on a phone without a mail app.
  function openMailApp() {
    const subject = encodeURIComponent(`${t('settings.support.id')} ${supportId}`);
    const query = supportId ? `?subject=${subject}` : '';
    Linking.openURL(`mailto:${supportEmail}${query}`).catch(() =>
      showToast(t('settings.support.noMailApp', { supportEmail }), { iconName: 'mail' }),
    );
  }

  return (
    <ListRow
      iconName="mail-outline"
      label={t('settings.support.contact')}
      description={supportEmail}
      onPress={openMailApp}
    />
  );
}
