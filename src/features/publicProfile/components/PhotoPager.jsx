import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

/**
 * One page for each of `photos`, drawn by `renderPhoto(photo, photoIndex)`. It starts at
 * `photoIndex`, and its `ref` has `showPhoto(photoIndex)`.
 */
export function PhotoPager({ ref, photos, photoIndex, onIndexChange, renderPhoto }) {
  const scrollViewRef = useRef(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });

  function showPhoto(index, animated = true) {
    scrollViewRef.current.scrollTo({ x: index * pageSize.width, animated });
  }

  function reportIndex({ nativeEvent: { contentOffset } }) {
    if (pageSize.width > 0) {
      const nearestIndex = Math.round(contentOffset.x / pageSize.width);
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
      onLayout={event => setPageSize(event.nativeEvent.layout)}
      onContentSizeChange={() => showPhoto(photoIndex, false)}
      onScroll={reportIndex}
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={{ width: pageSize.width, height: pageSize.height }}>
          {renderPhoto(photo, index)}
        </View>
      ))}
    </ScrollView>
  );
}
