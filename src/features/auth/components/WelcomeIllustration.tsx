import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import portrait1 from '../../../assets/portrait-1.png';
import portrait2 from '../../../assets/portrait-2.png';
import portrait3 from '../../../assets/portrait-3.png';
import portrait4 from '../../../assets/portrait-4.png';
import { Fade } from '../../../components/Fade';
import { Logo } from '../../../components/Logo';
import { MapIllustration } from '../../../components/MapIllustration';
import { PhotoPin } from '../../../components/MapMarkers';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';

const BRAND_HEIGHT = 64;
const MIN_CIRCLE_RADIUS = 56;
const MIN_RADIUS_FOR_BUBBLE = 142;

/** Offsets and sizes are in circle radii. */
const PINS = [
  { source: portrait1, x: -0.48, y: -0.38, size: 0.5, isVerified: true },
  { source: portrait2, x: 0.63, y: 0, size: 0.43, isVerified: true },
  { source: portrait3, x: 0.16, y: 0.57, size: 0.41, isVerified: false },
  { source: portrait4, x: -0.57, y: 0.38, size: 0.36, isVerified: false },
];

/** The brand above a map that takes the free height of the screen. */
export function WelcomeIllustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const top = insets.top + BRAND_HEIGHT;
  const circleRadius = Math.min(
    size.width * 0.4,
    (size.height - top - spacing.lg) / 2,
  );
  const markers = PINS.map(({ x, y, ...pin }, index) => ({
    id: `pin-${index}`,
    x,
    y,
    element: <PhotoPin {...pin} size={pin.size * circleRadius} />,
  }));
  if (circleRadius >= MIN_RADIUS_FOR_BUBBLE) {
    markers.push({ id: 'bubble', x: 0.42, y: -0.6, element: <Bubble /> });
  }

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.container, { minHeight: top }]}
    >
      {circleRadius >= MIN_CIRCLE_RADIUS && (
        <MapIllustration
          radiusPoints={circleRadius}
          markers={markers}
          insets={{ top, bottom: spacing.lg }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Fade
        color={colors.background}
        topOpacity={1}
        bottomOpacity={0}
        style={[styles.topFade, { height: top + spacing.lg }]}
      />
      <Fade
        color={colors.background}
        topOpacity={0}
        bottomOpacity={1}
        style={[styles.bottomFade, { height: size.height * 0.12 }]}
      />
      <View style={[styles.brand, { marginTop: insets.top }]}>
        <Logo size={32} />
        <Text variant="title">Nearish</Text>
      </View>
    </View>
  );
}

function Bubble() {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text
        variant="footnote"
        weight="medium"
        color="background"
        allowFontScaling={false}
      >
        Coffee in the park later?
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  topFade: { top: 0 },
  bottomFade: { bottom: -1 },
  brand: {
    height: BRAND_HEIGHT - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.xl,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.text,
  },
}));
