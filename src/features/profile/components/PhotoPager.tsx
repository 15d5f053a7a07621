import { useRef, useState } from 'react';
import {
  Image,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';

export interface PagerPhoto {
  url: string;
  thumbUrl: string;
}

/** Fills its parent. A swipe or a tap shows the next photo. */
export function PhotoPager({ photos }: { photos: PagerPhoto[] }) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [currentIndex, setCurrentIndex] = useState(0);
  const hasManyPhotos = photos.length > 1;

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, layoutMeasurement } = event.nativeEvent;
    setCurrentIndex(Math.round(contentOffset.x / layoutMeasurement.width));
  }

  function showPhoto(index: number): void {
    scrollRef.current?.scrollTo({
      x: (index % photos.length) * size.width,
      animated: !isMotionReduced,
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        style={StyleSheet.absoluteFill}
      >
        {photos.map(({ url, thumbUrl }, index) => (
          <Pressable
            key={thumbUrl}
            role="img"
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            onPress={() => showPhoto(index + 1)}
            style={size}
          >
            {/* The cached thumbnail shows until the full photo covers it. */}
            <Image source={{ uri: thumbUrl }} style={StyleSheet.absoluteFill} />
            <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />
          </Pressable>
        ))}
      </ScrollView>
      {hasManyPhotos && (
        <View aria-hidden style={styles.dots}>
          {photos.map(({ thumbUrl }, index) => (
            <View
              key={thumbUrl}
              style={[styles.dot, index === currentIndex && styles.currentDot]}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: {
    position: 'absolute',
    top: spacing.xl,
    right: spacing.md,
    pointerEvents: 'none',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.scrim, 0.65),
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.onFill, 0.5),
  },
  currentDot: { width: spacing.lg, backgroundColor: colors.onFill },
}));
