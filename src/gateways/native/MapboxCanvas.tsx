import {
  Camera,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCanvasProps } from '..';
import { runDetached } from '../../lib/logError';
import {
  buildCircleRing,
  buildWorldRing,
  getOffsetPosition,
  getZoomLevel,
} from './mapGeometry';

const CAMERA_ANIMATION_MS = 300;
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;
const CIRCLE_STROKE_WIDTH = 2;
// Mapbox keeps a previous pattern when the property is removed.
const SOLID_PATTERN = [1, 0];
const DASH_PATTERN = [3, 3];

/** On Android, `setTelemetryEnabled` creates a map view, which needs the token. */
export function configureMapbox(accessToken: string): void {
  runDetached(
    'map.configureMapbox',
    setAccessToken(accessToken).then(() => setTelemetryEnabled(false)),
  );
}

function MapCamera({
  center: { lat, lon },
  radiusMeters,
  radiusPoints,
  insets: { top, bottom },
  isFollowing,
}: MapCanvasProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // A new object identity restarts the camera's animation.
  const cameraStop = useMemo(
    () => ({
      centerCoordinate: [lon, lat],
      zoomLevel: getZoomLevel({ lat, lon }, radiusMeters, radiusPoints),
      padding: {
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: 0,
        paddingRight: 0,
      },
    }),
    [lat, lon, radiusMeters, radiusPoints, top, bottom],
  );
  return (
    <Camera
      defaultSettings={cameraStop}
      {...(isFollowing ? cameraStop : {})}
      animationMode="easeTo"
      animationDuration={isMotionReduced ? 0 : CAMERA_ANIMATION_MS}
    />
  );
}

function MapCircle({
  center: { lat, lon },
  radiusMeters,
  circleStyle,
}: MapCanvasProps): ReactElement {
  const shapes = useMemo(() => {
    const circleRing = buildCircleRing({ lat, lon }, radiusMeters);
    const worldRing = buildWorldRing({ lat, lon });
    return {
      inside: { type: 'Polygon' as const, coordinates: [circleRing] },
      outside: {
        type: 'Polygon' as const,
        coordinates: [worldRing, circleRing],
      },
    };
  }, [lat, lon, radiusMeters]);
  return (
    <>
      <ShapeSource id="outside" shape={shapes.outside}>
        <FillLayer
          id="outside-fill"
          style={{ fillColor: circleStyle.outsideColor }}
        />
      </ShapeSource>
      <ShapeSource id="circle" shape={shapes.inside}>
        <FillLayer
          id="circle-fill"
          style={{ fillColor: circleStyle.fillColor }}
        />
        <LineLayer
          id="circle-stroke"
          style={{
            lineColor: circleStyle.strokeColor,
            lineWidth: CIRCLE_STROKE_WIDTH,
            lineDasharray: circleStyle.isDashed ? DASH_PATTERN : SOLID_PATTERN,
          }}
        />
      </ShapeSource>
    </>
  );
}

export function MapboxCanvas(props: MapCanvasProps): ReactElement {
  const { center, radiusMeters, insets, colorScheme, markers } = props;
  const isStyleLoaded = useRef(false);
  const ornamentBottom = insets.bottom + ORNAMENT_MARGIN;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={colorScheme === 'dark' ? StyleURL.Dark : StyleURL.Light}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{
        bottom: ornamentBottom,
        left: LOGO_WIDTH + ORNAMENT_MARGIN,
      }}
      onCameraChanged={({ gestures }) => {
        if (gestures.isGestureActive && props.isFollowing) {
          props.onGesture();
        }
      }}
      onDidFinishLoadingStyle={() => {
        isStyleLoaded.current = true;
      }}
      onMapLoadingError={() => {
        // This also fires for a single tile, which leaves the map usable.
        if (!isStyleLoaded.current) {
          props.onLoadError();
        }
      }}
    >
      <MapCamera {...props} />
      <MapCircle {...props} />
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          coordinate={getOffsetPosition(center, radiusMeters, marker)}
          allowOverlap
        >
          {marker.element}
        </MarkerView>
      ))}
    </MapView>
  );
}
