import { ActivityIndicator } from 'react-native';

import {
  createThemedStyles,
  radius,
  spacing,
  targetSize,
  useTheme,
  type TextColor,
} from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  /** A text link. */
  plain: 'primaryText',
  /** Block, report, delete. */
  destructive: 'dangerText',
  /** Panic and Emergency only. */
  emergency: 'onFill',
  inverse: 'background',
} satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof targetSize;
  icon?: IconComponent;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'lg',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isSmall = size === 'sm';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        { minHeight: targetSize[size] },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={isSmall ? 'sm' : 'md'} color={color} />
      )}
      <Text
        variant={isSmall ? 'footnote' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const outlined = {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
    borderWidth: 1,
  };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.pill,
    },
    primary: { backgroundColor: colors.primary },
    secondary: outlined,
    plain: { paddingHorizontal: spacing.sm },
    destructive: outlined,
    emergency: { backgroundColor: colors.danger },
    inverse: { backgroundColor: colors.text },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
  };
});
