import Check from 'lucide-react-native/icons/check';
import { View, type ViewProps } from 'react-native';

import {
  createThemedStyles,
  getTint,
  radius,
  spacing,
  targetSize,
} from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** Shown while not selected. */
  icon?: IconComponent;
  role?: 'checkbox' | 'radio';
  /** Without it, the chip is a read-only tag. */
  onPress?(): void;
}

export function Chip({
  label,
  isSelected = false,
  icon,
  role = 'checkbox',
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const selectedColor = onPress ? 'onFill' : 'primaryText';
  const color = isSelected ? selectedColor : 'text';
  const shownIcon = isSelected ? Check : icon;
  const content = (
    <>
      {shownIcon && <Icon icon={shownIcon} size="sm" color={color} />}
      <Text
        variant="footnote"
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.chip, isSelected && styles.tinted]}>{content}</View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, styles.pressable, isSelected && styles.filled]}
    >
      {content}
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressable: { minHeight: targetSize.sm, paddingHorizontal: spacing.lg },
  tinted: {
    borderColor: colors.primaryText,
    backgroundColor: getTint(colors.primaryText),
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
