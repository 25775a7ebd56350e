import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** A card that takes the free height of a screen. `children` follow its caption. */
export function IllustratedCard({ iconName, title, caption, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <View aria-live="polite" style={styles.card}>
      <Lattice color="accentBright" opacity={0.18} isFading />
      <View style={styles.outerDisc}>
        <View style={styles.innerDisc}>
          <Gradient />
          <Icon name={iconName} size={28} color="onDark" />
        </View>
      </View>
      {title && (
        <AppText variant="smallTitle" isCentered>
          {title}
        </AppText>
      )}
      <AppText variant="secondary" color="textSecondary" isCentered>
        {caption}
      </AppText>
      {children}
    </View>
  );
}

const createStyles = colors => ({
  card: {
    flexGrow: 1,
    maxHeight: 320,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.m,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  outerDisc: {
    marginBottom: SPACING.s,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTintStrong,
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
