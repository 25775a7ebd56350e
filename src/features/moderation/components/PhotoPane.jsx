import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/**
 * One of `photos`, uncropped so that all of it is reviewed, above thumbnails that select it.
 * @param {string[]} [props.labels] A caption for each photo. The default is its position.
 * @param {boolean} [props.isWide] For a pane that is alone in its PhotoPaneRow.
 * @param {boolean} [props.fillsHeight] Takes the height of its row, instead of a fixed shape.
 */
export function PhotoPane({ photos, labels, isWide, fillsHeight }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const getLabel = index =>
    labels?.[index] ?? t('moderation.photo.position', { current: index + 1, total: photos.length });

  return (
    <View style={styles.pane}>
      <MemberPhoto
        photo={photos[selectedIndex]}
        contentFit="contain"
        style={[
          styles.photo,
          fillsHeight ? styles.fillingPhoto : { aspectRatio: isWide ? 1 : 3 / 4 },
        ]}
      >
        <Badge tone="darkOverlay" label={getLabel(selectedIndex)} />
      </MemberPhoto>
      {photos.length > 1 && (
        <View role="tablist" style={styles.thumbnails}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.url}
              role="tab"
              label={getLabel(index)}
              aria-selected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
            >
              <MemberPhoto photo={photo} style={styles.thumbnailPhoto} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

export function PhotoPaneRow({ children }) {
  const { styles } = useTheme(createStyles);
  return <View style={styles.row}>{children}</View>;
}

const createStyles = colors => ({
  row: { flexDirection: 'row', gap: SPACING.s },
  pane: { flex: 1, gap: SPACING.xs },
  photo: {
    alignItems: 'flex-start',
    padding: SPACING.s,
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
  fillingPhoto: { flexGrow: 1, minHeight: 180 },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedThumbnail: { borderColor: colors.accentBright },
  thumbnailPhoto: { flex: 1, borderRadius: RADII.tile - 4 },
});
