import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';

/** The heading of a status screen. */
export function StatusHeading({ iconName, title, message }) {
  return (
    <View style={styles.heading}>
      <View style={styles.iconTile}>
        <Gradient />
        <Lattice opacity={0.18} />
        <Icon name={iconName} size={34} color="onDark" />
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.s, paddingTop: SPACING.m, paddingBottom: SPACING.xs },
  iconTile: {
    width: 72,
    height: 72,
    marginBottom: SPACING.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
