import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Media } from '../../feed/components/Media';

/** Fills its parent with one photo a page. `ref` is the `FlatList`. */
export function PhotoPager({ ref, photos, initialIndex, onIndexChange, onEndReached }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    setSize({ width, height });
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size?.width > 0 && (
        <FlatList
          ref={ref}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_photos, index) => ({
            index,
            length: size.width,
            offset: size.width * index,
          })}
          renderItem={({ item }) => (
            <View style={size}>
              <Media uri={item.mediaUrl} mediaType="photo" contentFit="contain" />
            </View>
          )}
          onScroll={({ nativeEvent }) =>
            onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)))
          }
          onEndReached={onEndReached}
        />
      )}
    </View>
  );
}
