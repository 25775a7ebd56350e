import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';

/** A card that takes the free height of a screen. `children` follow its caption. */
export function IllustratedCard({ iconName, title, caption, children }) {
  return (
    <View aria-live="polite" style={styles.card}>
      <Lattice color={COLORS.accentBright} opacity={0.18} isFading />
      <View style={styles.outerDisc}>
        <View style={styles.innerDisc}>
          <Gradient />
          <Icon name={iconName} size={28} color={COLORS.white} />
        </View>
      </View>
      {title && (
        <AppText variant="smallTitle" isCentered>
          {title}
        </AppText>
      )}
      <AppText variant="secondary" color={COLORS.textSecondary} isCentered>
        {caption}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 320,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.m,
    borderRadius: RADII.card,
    backgroundColor: COLORS.tint,
    overflow: 'hidden',
  },
  outerDisc: {
    marginBottom: SPACING.s,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.tintStrong,
  },
  innerDisc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
