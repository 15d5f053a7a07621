import { View } from 'react-native';

import {
  applyOpacity,
  createThemedStyles,
  radius,
  useTheme,
  type TextColor,
} from '../theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  fraction: number;
  color?: TextColor;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primaryText',
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.textSecondary, 0.2),
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
