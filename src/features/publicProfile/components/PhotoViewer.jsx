import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BackButton } from '../../../components/BackButton.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { useTheme } from '../../../theme/useTheme.js';
import { PhotoPager } from './PhotoPager.jsx';
import { ViewerPhoto } from './ViewerPhoto.jsx';

/** The photos of `profile`, which must have at least one, with thumbnails and a report button. */
export function PhotoViewer({ profile, initialIndex, onReport }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isOwnProfile = useAccountScope().userId === profile.userId;
  const pagerRef = useRef(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const { photos } = profile;
  // The member can remove a photo while it is open here.
  const photoIndex = Math.min(selectedIndex, photos.length - 1);
  const getPosition = index => ({ current: index + 1, total: photos.length });

  return (
    <>
      <View style={styles.header}>
        <BackButton isClose isOnDark />
        <View style={styles.titles}>
          <AppText role="heading" variant="headline" color="onDark" numberOfLines={1}>
            {profile.firstName}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary">
            {t('common.countOfTotal', getPosition(photoIndex))}
          </AppText>
        </View>
        {!isOwnProfile && (
          <IconButton
            isOnDark
            iconName="flag-outline"
            label={t('discovery.photos.report')}
            onPress={() => onReport(photos[photoIndex].id)}
          />
        )}
      </View>
      <PhotoPager
        ref={pagerRef}
        photos={photos}
        photoIndex={photoIndex}
        onIndexChange={setSelectedIndex}
        renderPhoto={(photo, index) => (
          <ViewerPhoto photo={photo} label={t('discovery.photos.label', getPosition(index))} />
        )}
      />
      {photos.length > 1 && (
        <View role="tablist" style={styles.thumbnails}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              role="tab"
              label={t('discovery.photos.label', getPosition(index))}
              aria-selected={index === photoIndex}
              onPress={() => pagerRef.current.showPhoto(index)}
              style={[styles.thumbnailFrame, index === photoIndex && styles.selectedFrame]}
            >
              <MemberPhoto isThumbnail photo={photo} style={styles.thumbnail} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const createStyles = colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
  },
  titles: { flex: 1 },
  thumbnails: { flexDirection: 'row', justifyContent: 'center', paddingVertical: SPACING.sm },
  thumbnailFrame: {
    padding: 2,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedFrame: { borderColor: colors.onDark },
  thumbnail: { width: SIZES.headerButton, height: 60, borderRadius: RADII.tile },
});
