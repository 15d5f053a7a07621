import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
  useTheme,
} from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconComponent;
  title: string;
  message?: string;
  color?: 'warning' | 'dangerText' | 'primaryText' | 'success';
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A lasting notice. Opaque, so that it can float over the map. */
export function Banner({
  icon,
  title,
  message,
  color = 'warning',
  action,
  style,
}: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={[styles.backing, style]}>
      <View
        style={[
          styles.banner,
          {
            backgroundColor: applyOpacity(colors[color], 0.1),
            borderColor: applyOpacity(colors[color], 0.3),
          },
        ]}
      >
        <Icon icon={icon} color={color} />
        <View style={styles.texts}>
          <Text variant="footnote" weight="bold" color={color}>
            {title}
          </Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </View>
        {action && (
          <Touchable
            hitSlop={spacing.md}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="footnote" weight="bold" color={color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backing: { borderRadius: radius.xl, backgroundColor: colors.surface },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  texts: { flex: 1 },
  action: { maxWidth: '40%' },
}));
