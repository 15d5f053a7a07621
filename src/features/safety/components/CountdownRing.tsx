import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  CountdownCircleTimer,
  type ColorFormat,
} from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { useIsShortScreen } from '../../../lib/useIsShortScreen';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
  useTheme,
} from '../../../theme';
import { COUNTDOWN_SECONDS } from '../lib/PanicCountdown';

const RING_WIDTH = 12;

/** Only draws: `PanicCountdown` decides when the time is up. */
export function CountdownRing({ secondsLeft }: { secondsLeft: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isShort = useIsShortScreen();
  const isMotionReduced = useReducedMotion();
  const [initialSeconds] = useState(secondsLeft);
  const ringSize = Math.max(176, Math.min(240, height * 0.29));
  const discSize = ringSize - 4 * RING_WIDTH;
  return (
    <View role="timer" style={[styles.glow, isShort && styles.compactGlow]}>
      <CountdownCircleTimer
        isPlaying
        duration={COUNTDOWN_SECONDS}
        initialRemainingTime={initialSeconds}
        updateInterval={isMotionReduced ? 1 : 0}
        size={ringSize}
        strokeWidth={RING_WIDTH}
        colors={colors.dangerText as ColorFormat}
        trailColor={applyOpacity(colors.dangerText, 0.2) as ColorFormat}
      >
        {() => (
          <View style={[styles.disc, { width: discSize, height: discSize }]}>
            <Text variant="countdown" color="onFill" style={styles.number}>
              {secondsLeft}
            </Text>
            <Text weight="medium" color="onFill" allowFontScaling={false}>
              {secondsLeft === 1 ? 'second' : 'seconds'}
            </Text>
          </View>
        )}
      </CountdownCircleTimer>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  glow: {
    padding: spacing.xl,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.dangerText, 0.2),
    backgroundColor: applyOpacity(colors.danger, 0.2),
    boxShadow: `0px 0px 96px 32px ${applyOpacity(colors.danger, 0.24)}`,
  },
  compactGlow: { padding: spacing.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  number: { marginVertical: -spacing.md },
}));
