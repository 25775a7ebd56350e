import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';

export function SupportRow() {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config;

  // openURL rejects on a phone without a mail app.
  function openMailApp() {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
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
