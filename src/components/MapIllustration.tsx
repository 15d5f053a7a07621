import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MapMarker } from '../gateways';
import { applyOpacity, useTheme } from '../theme';
import { OwnPositionDot } from './MapMarkers';
import { PlainMapCanvas } from './PlainMapCanvas';
import { StreetBackdrop } from './StreetBackdrop';

const NO_INSETS = { top: 0, bottom: 0 };

interface MapIllustrationProps {
  radiusPoints: number;
  markers: MapMarker[];
  insets?: { top: number; bottom: number };
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A decorative map with the member's dot at its centre. */
export function MapIllustration({
  radiusPoints,
  markers,
  insets = NO_INSETS,
  style,
}: MapIllustrationProps) {
  const { colors } = useTheme();
  const circleStyle = {
    strokeColor: colors.primaryText,
    isDashed: false,
    fillColor: applyOpacity(colors.primary, 0.08),
    outsideColor: colors.mapOutside,
  };
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <PlainMapCanvas
        radiusPoints={radiusPoints}
        insets={insets}
        circleStyle={circleStyle}
        markers={[
          { id: 'own', x: 0, y: 0, element: <OwnPositionDot /> },
          ...markers,
        ]}
        backdrop={<StreetBackdrop />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
