import { useEffect, type ReactNode } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {
  createThemedStyles,
  getTint,
  motionDurationMs,
  radius,
  spacing,
} from '../theme';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its `SkeletonShape`s, and reads as "Loading". */
export function Skeleton({ children, style }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(0.5, { duration: motionDurationMs.pulse });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonShapeProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonShape({
  width = '100%',
  height = 12,
  borderRadius = radius.pill,
  style,
}: SkeletonShapeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.block, { width, height, borderRadius }, style]} />
  );
}

interface SkeletonRowsProps {
  rowCount: number;
  avatarSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** The loading state of a list of people. */
export function SkeletonRows({
  rowCount,
  avatarSize = 48,
  style,
}: SkeletonRowsProps) {
  const styles = useStyles();
  return (
    <Skeleton style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonShape width={avatarSize} height={avatarSize} />
          <View style={styles.lines}>
            <SkeletonShape width="40%" height={14} />
            <SkeletonShape width="65%" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: getTint(colors.primaryText) },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
