import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';

export function BlurBadge() {
  const { t } = useTranslation();
  return <Badge tone="darkOverlay" iconName="eye-off" label={t('discovery.blurred')} />;
}
