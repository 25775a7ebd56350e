import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';

export function GuardianBadge({ tone = 'success', style }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={tone}
      iconName="people"
      label={t('guardian.involved')}
      numberOfLines={1}
      style={style}
    />
  );
}
