import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GRADIENTS } from '../constants/theme.js';
import { useScreenProtection } from '../services/protection/useScreenProtection.js';
import { Gradient } from './Gradient.jsx';
import { Lattice } from './Lattice.jsx';
import { usePhotoSource } from './usePhotoSource.js';

// Android caps the radius at 25.
const FALLBACK_BLUR_RADIUS = 25;

function getPhotoPath(url, { rendition, isThumbnail }) {
  // The blurred rendition has one size, so every view shares its cache entry.
  if (rendition === 'blurred') {
    return `${url}?rendition=blurred`;
  }
  return isThumbnail ? `${url}?size=thumbnail` : url;
}

function RemoteImage({ path, rendition, contentFit }) {
  const { source, attemptKey, handleError, handleLoad } = usePhotoSource(path);
  const isClear = rendition === 'clear';
  return (
    <Image
      key={attemptKey}
      testID={`${rendition}-photo`}
      source={source}
      cachePolicy={isClear ? 'memory' : 'memory-disk'}
      blurRadius={isClear ? 0 : FALLBACK_BLUR_RADIUS}
      contentFit={contentFit}
      onError={handleError}
      onLoad={handleLoad}
      style={isClear ? StyleSheet.absoluteFill : styles.blurredImage}
    />
  );
}

/**
 * The only component that draws a member's photo or selfie. It shows the clear rendition only if
 * `photo.isClear` and screenshot protection is confirmed.
 * @param {object} [props.photo] `{url, isClear}` from the server, or `{localUri, isClear: true}`
 *   for a file on the phone. Without it, the placeholder gradient is shown.
 * @param {string} [props.label] The accessible name. Omit it when adjacent text names the member.
 * @param {boolean} [props.isThumbnail] Loads at most 240×320 pixels, for an avatar or a small tile.
 */
export function MemberPhoto({ photo, label, isThumbnail, contentFit = 'cover', style, children }) {
  const { isProtected } = useScreenProtection(photo?.isClear === true);
  const rendition = isProtected ? 'clear' : 'blurred';

  return (
    <View style={[styles.container, style]}>
      <View
        accessible={Boolean(label)}
        role="img"
        aria-label={label}
        aria-hidden={!label}
        style={StyleSheet.absoluteFill}
      >
        {contentFit === 'cover' && <Gradient colors={GRADIENTS.placeholders[0]} />}
        {photo?.url && (
          // The key drops the previous bitmap at once. A reused view keeps it while the next loads.
          <RemoteImage
            key={`${photo.url}:${rendition}`}
            path={getPhotoPath(photo.url, { rendition, isThumbnail })}
            rendition={rendition}
            contentFit={contentFit}
          />
        )}
        {photo?.localUri && isProtected && (
          <Image
            testID="clear-photo"
            source={photo.localUri}
            cachePolicy="none"
            contentFit={contentFit}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!isProtected && <Lattice />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  // A blur fades the edges of an image, so they are kept outside the frame.
  blurredImage: { position: 'absolute', inset: -FALLBACK_BLUR_RADIUS },
});
