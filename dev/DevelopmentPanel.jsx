import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../src/components/AppText.jsx';
import { RADII, SPACING } from '../src/constants/theme.js';
import { useTheme } from '../src/theme/useTheme.js';

/** A dialog above the whole app, for development tools. */
export function DevelopmentPanel({ title, closeLabel, onClose, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <View role="dialog" aria-modal style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label={closeLabel}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {children}
      </ScrollView>
    </View>
  );
}

const createStyles = colors => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: SPACING.m,
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexGrow: 0,
    maxHeight: '85%',
    borderRadius: RADII.card,
    backgroundColor: colors.groupedBackground,
  },
  content: { gap: SPACING.m, padding: SPACING.m },
});
