import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { showToast } from '../../../services/toasts.js';

/** Opens a mail to `email`, with an optional `subject`. */
export function MailRow({ label, email, subject }) {
  const { t } = useTranslation();

  // openURL rejects on a phone without a mail app.
  function openMailApp() {
    const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
    Linking.openURL(`mailto:${email}${query}`).catch(() =>
      showToast(t('settings.support.noMailApp', { email }), { iconName: 'mail' }),
    );
  }

  return (
    <ListRow iconName="mail-outline" label={label} description={email} onPress={openMailApp} />
  );
}
