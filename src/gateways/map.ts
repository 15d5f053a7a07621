import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from './location';

export interface MapMarker {
  id: string;
  /** Offset from the centre in circle radii: `x` to the east, `y` south. */
  x: number;
  y: number;
  /** Drawn centred on the offset; handles its own presses. */
  element: ReactElement;
}

export interface MapCircleStyle {
  strokeColor: string;
  isDashed: boolean;
  fillColor: string;
  outsideColor: string;
}

export interface MapCanvasProps {
  center: Coordinates;
  radiusMeters: number;
  /** The circle's radius on screen while the camera follows `center`. */
  radiusPoints: number;
  /** Heights that controls cover; the circle is centred between them. */
  insets: { top: number; bottom: number };
  circleStyle: MapCircleStyle;
  colorScheme: 'light' | 'dark';
  markers: MapMarker[];
  /** With false, the camera stays where the member's gesture left it. */
  isFollowing: boolean;
  onGesture(): void;
  onLoadError(): void;
}

/** Fills its parent. */
export type MapCanvas = ComponentType<MapCanvasProps>;
