import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '../theme';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.logoGradientStart} />
          <Stop offset="1" stopColor={colors.logoGradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={1024} height={1024} rx={260} fill={`url(#${gradientId})`} />
      <Path
        d="M759.6 477.2A250 250 0 0 1 512 762H326a64 64 0 0 1-64-64V512A250 250 0 0 1 546.8 264.4"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={88}
        strokeLinecap="round"
      />
      <Circle cx={512} cy={512} r={88} fill={colors.onFill} />
      <Circle cx={694} cy={330} r={72} fill={colors.logoAccent} />
    </Svg>
  );
}
