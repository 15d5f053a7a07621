import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { NearbyEntry } from '../../../api/discovery';
import { Icon } from '../../../components/Icon';
import { PhotoPin, PIN_SIZE } from '../../../components/MapMarkers';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../lib/text';
import {
  createThemedStyles,
  motionDurationMs,
  radius,
  spacing,
  targetSize,
} from '../../../theme';
import type { EntryHandler } from '../hooks/useMemberNavigation';
import { describeEntry } from '../lib/labels';
import { OUTDATED_PHOTO_STYLE } from './outdatedStyle';

interface MemberPinProps {
  entry: NearbyEntry;
  size: number;
  isOutdated: boolean;
  onPress: EntryHandler;
}

export const MemberPin = memo(function MemberPinView({
  entry,
  size,
  isOutdated,
  onPress,
}: MemberPinProps) {
  const styles = useStyles();
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withTiming(size / PIN_SIZE, { duration: motionDurationMs.fast }));
  }, [scale, size]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Touchable
      aria-label={describeEntry(entry, 'on the map')}
      onPress={() => onPress(entry)}
      style={[styles.pin, { width: size, height: size }]}
    >
      <Animated.View style={[scaleStyle, isOutdated && OUTDATED_PHOTO_STYLE]}>
        <PhotoPin
          source={{ uri: entry.thumbUrl }}
          isVerified={entry.verified}
        />
      </Animated.View>
    </Touchable>
  );
});

interface OverflowPinProps {
  count: number;
  onPress(): void;
}

/** Stands for the members without a pin. */
export function OverflowPin({ count, onPress }: OverflowPinProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${formatCount(count, 'more person', 'more people')}, see all`}
      onPress={onPress}
      style={styles.pin}
    >
      <View style={styles.overflow}>
        <Text
          variant="footnote"
          weight="bold"
          color="onFill"
          allowFontScaling={false}
        >
          {`+${count.toLocaleString('en')}`}
        </Text>
      </View>
    </Touchable>
  );
}

export function HiddenPositionMarker() {
  const styles = useStyles();
  return (
    <View style={styles.hiddenPosition}>
      <Icon icon={EyeOff} size="sm" color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: {
    minWidth: targetSize.sm,
    minHeight: targetSize.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  overflow: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.primary,
  },
  hiddenPosition: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
}));
