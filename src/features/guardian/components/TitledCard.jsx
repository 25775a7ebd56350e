import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

export function TitledCard({ title, message, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="bodyBold">
          {title}
        </AppText>
        {message && (
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const createStyles = colors => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.m,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
  },
  texts: { gap: SPACING.xs },
});
