import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useGateways } from '../../../context/RuntimeContext';
import {
  createThemedStyles,
  getTint,
  radius,
  targetSize,
} from '../../../theme';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Range = [lower: number, upper: number];

interface RangeSliderProps {
  min: number;
  max: number;
  value: Range;
  /** The thumbs' screen-reader labels. */
  labels: [lower: string, upper: string];
  onChange(value: Range): void;
}

/** Two thumbs on a track of integers. */
export function RangeSlider({
  min,
  max,
  value,
  labels,
  onChange,
}: RangeSliderProps) {
  const styles = useStyles();
  const { haptics } = useGateways();
  const [trackWidth, setTrackWidth] = useState(0);
  const dragRef = useRef({ startX: 0, startValue: value });
  const stepWidth = trackWidth / (max - min);
  const [lowerX, upperX] = value.map(bound => (bound - min) * stepWidth);

  /** A thumb that passes the other becomes the other bound, so neither gets stuck. */
  function moveThumb(from: Range, thumbIndex: number, stepCount: number): void {
    const moved = Math.min(max, Math.max(min, from[thumbIndex] + stepCount));
    const other = from[1 - thumbIndex];
    const next: Range = [Math.min(moved, other), Math.max(moved, other)];
    if (next[0] !== value[0] || next[1] !== value[1]) {
      haptics.trigger('selection');
      onChange(next);
    }
  }

  function startDrag({ nativeEvent }: GestureResponderEvent): boolean {
    dragRef.current = { startX: nativeEvent.pageX, startValue: value };
    // True stops the enclosing native scroll view from taking the gesture.
    return true;
  }

  return (
    <View style={styles.slider}>
      <View
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        <View
          style={[
            styles.selection,
            { marginLeft: lowerX, width: upperX - lowerX },
          ]}
        />
      </View>
      {[lowerX, upperX].map((left, thumbIndex) => (
        <View
          key={labels[thumbIndex]}
          accessible
          // On iOS, role="slider" sets no adjustable trait for VoiceOver.
          accessibilityRole="adjustable"
          aria-label={labels[thumbIndex]}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value[thumbIndex]}
          aria-valuetext={String(value[thumbIndex])}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            moveThumb(value, thumbIndex, actionName === 'increment' ? 1 : -1)
          }
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startDrag}
          onResponderMove={({ nativeEvent: { pageX } }) => {
            const { startX, startValue } = dragRef.current;
            const stepCount = Math.round((pageX - startX) / stepWidth);
            moveThumb(startValue, thumbIndex, stepCount);
          }}
          style={[styles.target, { left }]}
        >
          <View style={styles.thumb} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: targetSize.sm, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: targetSize.sm / 2,
    borderRadius: radius.pill,
    backgroundColor: getTint(colors.primaryText),
  },
  selection: { height: TRACK_HEIGHT, backgroundColor: colors.primary },
  target: {
    position: 'absolute',
    width: targetSize.sm,
    height: targetSize.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.onFill,
    boxShadow: `0px 2px 8px ${colors.shadow}`,
  },
}));
