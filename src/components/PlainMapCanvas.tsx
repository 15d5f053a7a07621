import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapCanvasProps } from '../gateways';
import { createThemedStyles } from '../theme';

/** The side of the box in which a marker is centred. */
const MARKER_BOX_SIZE = 400;

interface PlainMapCanvasProps extends Pick<
  MapCanvasProps,
  'radiusPoints' | 'insets' | 'circleStyle' | 'markers'
> {
  backdrop?: ReactNode;
}

/** The circle and its markers without map tiles. Fills its parent. */
export function PlainMapCanvas({
  radiusPoints: r,
  insets,
  circleStyle,
  markers,
  backdrop,
}: PlainMapCanvasProps) {
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const { width = 0, height = 0 } = layout ?? {};
  const centerX = width / 2;
  const centerY = (insets.top + height - insets.bottom) / 2;
  const framePath = `M0 0H${width}V${height}H0Z`;
  const circlePath = `M${centerX - r} ${centerY}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

  return (
    <View
      style={styles.canvas}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {backdrop}
      {layout && (
        <Svg width={width} height={height} style={styles.overlay}>
          <Path
            d={framePath + circlePath}
            fill={circleStyle.outsideColor}
            fillRule="evenodd"
          />
          <Circle
            cx={centerX}
            cy={centerY}
            r={r}
            fill={circleStyle.fillColor}
            stroke={circleStyle.strokeColor}
            strokeWidth={1.5}
            strokeDasharray={circleStyle.isDashed ? '5 6' : undefined}
          />
        </Svg>
      )}
      {markers.map(({ id, x, y, element }) => (
        <View
          key={id}
          style={[
            styles.marker,
            !layout && styles.unmeasured,
            { left: centerX + x * r, top: centerY + y * r },
          ]}
        >
          {element}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  overlay: { position: 'absolute' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    marginLeft: -MARKER_BOX_SIZE / 2,
    marginTop: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  unmeasured: { opacity: 0 },
}));
