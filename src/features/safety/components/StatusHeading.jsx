import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useIsShortWindow } from '../../../theme/useIsShortWindow.js';

/** The heading of a status screen. */
export function StatusHeading({ iconName, title, message }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.heading}>
      <View style={[styles.iconTile, isShortWindow && styles.smallIconTile]}>
        <Gradient />
        <Lattice opacity={0.18} />
        <Icon name={iconName} size={isShortWindow ? 28 : 34} color="onDark" />
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.s, paddingBottom: SPACING.xs },
  iconTile: {
    width: 72,
    height: 72,
    marginTop: SPACING.m,
    marginBottom: SPACING.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  smallIconTile: { width: 56, height: 56, marginTop: 0, borderRadius: RADII.group },
});
