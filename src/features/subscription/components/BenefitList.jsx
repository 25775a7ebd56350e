import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { SPACING } from '../../../constants/theme.js';
import { PREMIUM_DAILY_SUPER_LIKE_LIMIT } from '@wiama/common/limits.js';

const BENEFITS = ['discoveries', 'likes', 'filters', 'superLikes'];

export function BenefitList({ highlightedBenefit, isCompact }) {
  const { t } = useTranslation();
  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" size={isCompact ? 22 : 26} color="accentBright" />
          <AppText
            variant={benefit === highlightedBenefit ? 'bodyBold' : 'body'}
            style={styles.label}
          >
            {t(`subscription.benefits.${benefit}`, { limit: PREMIUM_DAILY_SUPER_LIKE_LIMIT })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginVertical: SPACING.s },
  compactList: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
