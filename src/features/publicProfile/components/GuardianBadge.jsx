import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';

export function GuardianBadge({ style }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone="success"
      iconName="people"
      label={t('guardian.involved')}
      numberOfLines={1}
      style={style}
    />
  );
}
