import { View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SHADOWS, SIZES } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** The round button in the top corner of a tile. */
export function TileButton({ iconName, ...touchableProps }) {
  const { styles } = useTheme(createStyles);
  return (
    <Touchable style={styles.touchTarget} {...touchableProps}>
      <View style={styles.disc}>
        <Icon name={iconName} size={16} />
      </View>
    </Touchable>
  );
}

const createStyles = colors => ({
  touchTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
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
    backgroundColor: colors.card,
    ...SHADOWS.control,
  },
});
