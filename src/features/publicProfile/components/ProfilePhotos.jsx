import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { PhotoPager } from './PhotoPager.jsx';

const BLURRED_PHOTO_HEIGHT = 270;
const CLEAR_PHOTO_HEIGHT = 440;

/** A blurred photo shows little, so it leaves more of the screen to the profile. */
export function getPhotoHeight(profile) {
  return profile.photos[0]?.isClear ? CLEAR_PHOTO_HEIGHT : BLURRED_PHOTO_HEIGHT;
}

/** The photos at the top of a profile. Each one opens the photo viewer. */
export function ProfilePhotos({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const { userId, photos } = profile;

  function renderPhoto(photo, photoIndex) {
    return (
      <Touchable
        label={t('discovery.photos.open', { current: photoIndex + 1, total: photos.length })}
        onPress={() => navigation.navigate('PhotoViewer', { userId, photoIndex })}
        style={styles.fill}
      >
        <MemberPhoto photo={photo} style={styles.fill} />
      </Touchable>
    );
  }

  return (
    <View style={{ height: getPhotoHeight(profile) }}>
      {photos.length === 0 ? (
        <MemberPhoto style={styles.fill} />
      ) : (
        <PhotoPager
          photos={photos}
          photoIndex={currentIndex}
          onIndexChange={setCurrentIndex}
          renderPhoto={renderPhoto}
        />
      )}
      {photos.length > 1 && (
        <Badge
          tone="darkOverlay"
          label={`${currentIndex + 1}/${photos.length}`}
          style={styles.counter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counter: {
    position: 'absolute',
    end: SPACING.m,
    bottom: RADII.sheet + SPACING.l,
    pointerEvents: 'none',
  },
});
