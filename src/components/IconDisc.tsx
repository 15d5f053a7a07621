import { StyleSheet, View } from 'react-native';

import { getTint, radius, useTheme, type TextColor } from '../theme';
import { Icon, type IconComponent } from './Icon';

const DISC_SIZES = {
  sm: { diameter: 32, iconSize: 'sm' },
  md: { diameter: 40, iconSize: 'md' },
  lg: { diameter: 72, iconSize: 'xl' },
} as const;

interface IconDiscProps {
  icon: IconComponent;
  size?: keyof typeof DISC_SIZES;
  /** `danger` fills the disc; every other colour tints it. */
  color?: TextColor | 'danger';
}

export function IconDisc({
  icon,
  size = 'md',
  color = 'primaryText',
}: IconDiscProps) {
  const { colors } = useTheme();
  const { diameter, iconSize } = DISC_SIZES[size];
  const isFilled = color === 'danger';
  const backgroundColor = isFilled ? colors.danger : getTint(colors[color]);
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor },
      ]}
    >
      <Icon icon={icon} size={iconSize} color={isFilled ? 'onFill' : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
