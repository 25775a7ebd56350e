import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

/**
 * One page for each of `photos`, drawn by `renderPhoto(photo, photoIndex)`. It starts at
 * `photoIndex`, and its `ref` has `showPhoto(photoIndex)`.
 */
export function PhotoPager({ ref, photos, photoIndex, onIndexChange, renderPhoto }) {
  const scrollViewRef = useRef(null);
  const [pageWidth, setPageWidth] = useState(0);

  function showPhoto(index, animated = true) {
    scrollViewRef.current.scrollTo({ x: index * pageWidth, animated });
  }

  function reportIndex({ nativeEvent: { contentOffset } }) {
    if (pageWidth > 0) {
      const nearestIndex = Math.round(contentOffset.x / pageWidth);
      onIndexChange(Math.min(Math.max(nearestIndex, 0), photos.length - 1));
    }
  }

  useImperativeHandle(ref, () => ({ showPhoto }));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() => showPhoto(photoIndex, false)}
      onScroll={reportIndex}
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={{ width: pageWidth }}>
          {renderPhoto(photo, index)}
        </View>
      ))}
    </ScrollView>
  );
}
