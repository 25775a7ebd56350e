import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { COLORS } from '../../../constants/theme.js';
import { TILE_STYLE } from './tileStyle.js';

/** An empty slot. One that `isRepeated` follows another, so it is muted and not announced. */
export function AddPhotoTile({ isRepeated, onPress, style }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('photos.add')}
      aria-hidden={isRepeated}
      tabIndex={isRepeated ? -1 : 0}
      onPress={onPress}
      style={[styles.tile, isRepeated && styles.repeatedTile, style]}
    >
      <Icon name="add" size={28} color={isRepeated ? COLORS.borderStrong : COLORS.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE_STYLE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.accentBright,
    backgroundColor: COLORS.tint,
  },
  repeatedTile: { borderColor: COLORS.border, backgroundColor: COLORS.groupedBackground },
});
