import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';

export function SuperLikeBadge() {
  const { t } = useTranslation();
  return (
    <Badge
      tone="superLike"
      iconName="star"
      label={t('discovery.sentSuperLike')}
      numberOfLines={1}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', alignSelf: 'flex-start' },
});
