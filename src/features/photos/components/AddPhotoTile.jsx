import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { useTheme } from '../../../theme/useTheme.js';
import { TILE_STYLE } from './tileStyle.js';

/** An empty slot. One that `isRepeated` follows another, so it is muted and not announced. */
export function AddPhotoTile({ isRepeated, onPress, style }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <Touchable
      label={t('photos.add')}
      aria-hidden={isRepeated}
      tabIndex={isRepeated ? -1 : 0}
      onPress={onPress}
      style={[styles.tile, isRepeated && styles.repeatedTile, style]}
    >
      <Icon name="add" size={28} color={isRepeated ? 'borderStrong' : 'accent'} />
    </Touchable>
  );
}

const createStyles = colors => ({
  tile: {
    ...TILE_STYLE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBright,
    backgroundColor: colors.accentTint,
  },
  repeatedTile: { borderColor: colors.border, backgroundColor: colors.fillSubtle },
});
