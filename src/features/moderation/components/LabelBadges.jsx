import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { SPACING } from '../../../constants/theme.js';

/** The automated screening `labels` of an item, after the badge in `children`. */
export function LabelBadges({ labels, children }) {
  const { t } = useTranslation();
  if (labels.length === 0 && !children) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {children}
      {labels.map(label => (
        <Badge
          key={label}
          tone="warning"
          iconName="warning"
          label={t(`moderation.labels.${label}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
