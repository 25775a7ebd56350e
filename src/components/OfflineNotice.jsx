import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/deviceStatus.js';
import { Notice } from './Notice.jsx';

/** Explains why the controls beside it are disabled. It draws nothing while the phone is online. */
export function OfflineNotice({ messageKey = 'common.offlineAction' }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return <Notice tone="neutral" iconName="cloud-offline" message={t(messageKey)} />;
}
