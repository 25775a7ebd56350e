import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { COLORS, RADII, SHADOWS, SIZES } from '../../../constants/theme.js';

/** The round button in the top corner of a tile. */
export function TileButton({ iconName, ...touchableProps }) {
  return (
    <Touchable style={styles.touchTarget} {...touchableProps}>
      <View style={styles.disc}>
        <Icon name={iconName} size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.white,
    ...SHADOWS.control,
  },
});
