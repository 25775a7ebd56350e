import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';

/** The town that other members see. `city` is null until a location is saved. */
export function LocationCard({ city }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.card}>
      <Lattice color={COLORS.accentBright} opacity={0.18} isFading />
      <View style={styles.outerDisc}>
        <View style={styles.innerDisc}>
          <Gradient />
          <Icon name="location" size={28} color={COLORS.white} />
        </View>
      </View>
      {city && (
        <AppText variant="smallTitle" isCentered>
          {city}
        </AppText>
      )}
      <AppText variant="secondary" color={COLORS.textSecondary} isCentered>
        {t(city ? 'profile.location.shownTown' : 'profile.location.noTown')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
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
  innerDisc: { padding: SPACING.m, borderRadius: RADII.pill, overflow: 'hidden' },
});
