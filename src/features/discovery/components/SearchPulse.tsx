import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { applyOpacity, createThemedStyles, radius } from '../../../theme';

const PERIOD_MS = 6000;
const RING_PHASES = [0.2, 0.45, 0.7, 0.95];

/** Rings that spread from the centre; with reduce-motion they stand still. */
export function SearchPulse({ radiusPoints }: { radiusPoints: number }) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    const cycle = withTiming(1, { duration: PERIOD_MS, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
  }, [progress]);
  const diameter = 2 * radiusPoints;
  return (
    <View style={[styles.frame, { width: diameter, height: diameter }]}>
      {RING_PHASES.map(phase => (
        <PulseRing key={phase} phase={phase} progress={progress} />
      ))}
    </View>
  );
}

interface PulseRingProps {
  phase: number;
  progress: SharedValue<number>;
}

function PulseRing({ phase, progress }: PulseRingProps) {
  const styles = useStyles();
  const spreadStyle = useAnimatedStyle(() => {
    const scale = (phase + progress.get()) % 1;
    return { opacity: 1 - scale, transform: [{ scale }] };
  });
  return <Animated.View style={[styles.ring, spreadStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: applyOpacity(colors.primaryText, 0.7),
    backgroundColor: applyOpacity(colors.primary, 0.16),
  },
}));
