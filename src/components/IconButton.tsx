import {
  applyOpacity,
  createThemedStyles,
  radius,
  targetSize,
  type TextColor,
} from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  surface: 'text',
  raised: 'primaryText',
  primary: 'onFill',
  /** Over a photo. */
  overlay: 'onFill',
  plain: 'textSecondary',
} satisfies Record<string, TextColor>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  disabled,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: targetSize.sm,
    height: targetSize.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
  raised: { backgroundColor: colors.surfaceRaised },
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: applyOpacity(colors.scrim, 0.65) },
  plain: {},
  disabled: { opacity: 0.35 },
}));
