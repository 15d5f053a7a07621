import type { ComponentType } from 'react';

import { iconSize, useTheme, type TextColor } from '../theme';

/** A Lucide icon, imported from `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{
  color?: string;
  size?: number;
  strokeWidth?: number;
}>;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof iconSize;
  color?: TextColor | 'danger';
}

export function Icon({ icon: Glyph, size = 'md', color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      color={colors[color]}
      size={iconSize[size]}
      strokeWidth={iconSize[size] < iconSize.md ? 2.25 : 2}
    />
  );
}
