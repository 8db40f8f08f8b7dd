import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';

import { ClubPhoto } from '@/components/ClubPhoto';
import { StatusPill } from '@/components/StatusPill';
import { Radius, Spacing } from '@/constants/theme';
import { isolateLtr } from '@/utils/text';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** Fills its parent. */
export function PhotoPager({ urls }: { urls: string[] }): ReactElement {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [photoIndex, setPhotoIndex] = useState(0);
  const updatePhotoIndex = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setPhotoIndex((currentIndex) => viewableItems[0]?.index ?? currentIndex);
  }, []);
  if (urls.length < 2) return <ClubPhoto url={urls[0]} />;
  return (
    <>
      <FlatList
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        data={urls}
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updatePhotoIndex}
        renderItem={({ item }) => <ClubPhoto url={item} style={{ width, height }} />}
      />
      <View aria-hidden style={styles.counter}>
        <StatusPill tone="overlay" label={isolateLtr(`${photoIndex + 1} / ${urls.length}`)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    end: Spacing.lg,
    bottom: Radius.lg + Spacing.sm,
    pointerEvents: 'none',
  },
});
