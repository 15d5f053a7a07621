import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  fontWeight,
  maxFontScale,
  typography,
  useTheme,
  type TextColor,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: keyof typeof fontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale[variant]}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeight[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
