import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';

const TILE_SIZE = 264;

/** Path data in a box of 24 points. */
const SHAPES = {
  book: 'M12 7C9 4 5 4 2 5v14c3-1 7-1 10 2 3-3 7-3 10-2V5c-3-1-7-1-10 2v14',
  bubble: 'M7 4h10a5 5 0 0 1 5 5v3a5 5 0 0 1-5 5H9l-6 4V9a5 5 0 0 1 4-5',
  camera:
    'M2 8h5l2-3h6l2 3h5v12H2zM8.5 13.5a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0',
  cup: 'M3 9h14v7a5 5 0 0 1-5 5H8a5 5 0 0 1-5-5zM17 11h2a3 3 0 0 1 0 6h-2M7 3v3M12 3v3',
  headphones: 'M3 20v-8a9 9 0 0 1 18 0v8h-4v-6h4M3 14h4v6H3',
  heart: 'M12 21C5 16 2 12 2 9a5 5 0 0 1 10-1 5 5 0 0 1 10 1c0 3-3 7-10 12',
  note: 'M9 18V5l11-2v13a3 3 0 1 1-3-3h3M9 18a3 3 0 1 1-3-3h3',
  pin: 'M12 22c-5-5-8-8-8-12a8 8 0 0 1 16 0c0 4-3 7-8 12M9 10a3 3 0 1 0 6 0 3 3 0 1 0-6 0',
  plane: 'M22 2 2 10l8 4 4 8zM10 14 22 2',
  smile: 'M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0M8 14q4 4 8 0M9 9v1M15 9v1',
  sun: 'M8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M12 1v3M12 20v3M1 12h3M20 12h3M4 4l2 2M18 18l2 2M4 20l2-2M18 6l2-2',
};

const DOODLES = [
  { d: SHAPES.cup, transform: 'translate(18 16) rotate(-14)' },
  { d: SHAPES.note, transform: 'translate(108 22) rotate(10)' },
  { d: SHAPES.plane, transform: 'translate(198 10) rotate(-6)' },
  { d: SHAPES.pin, transform: 'translate(60 78) rotate(12)' },
  { d: SHAPES.smile, transform: 'translate(146 90) rotate(-18)' },
  { d: SHAPES.sun, transform: 'translate(232 76)' },
  { d: SHAPES.headphones, transform: 'translate(16 146) rotate(14)' },
  { d: SHAPES.heart, transform: 'translate(102 154) rotate(-8)' },
  { d: SHAPES.camera, transform: 'translate(196 144) rotate(12)' },
  { d: SHAPES.bubble, transform: 'translate(56 218) rotate(-10)' },
  { d: SHAPES.book, transform: 'translate(160 216) rotate(8)' },
];

/** Fills its parent with a faint repeating pattern. */
export function ChatWallpaper() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.wallpaper]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            {DOODLES.map(doodle => (
              <Path
                key={doodle.transform}
                {...doodle}
                fill="none"
                stroke={colors.wallpaper}
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.75}
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ wallpaper: { pointerEvents: 'none' } });
