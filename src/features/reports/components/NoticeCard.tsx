import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '../../../components/Button';
import type { IconComponent } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';

const HEADER_CLEARANCE = 64;
/** The tab bar with the active share's strip above it. */
const TAB_BAR_CLEARANCE = 150;

interface NoticeCardProps {
  icon: IconComponent;
  color: 'warning' | 'success';
  title: string;
  primaryAction: ButtonProps;
  secondaryAction: ButtonProps;
  children: ReactNode;
}

/**
 * Floats between the header and the tab bar. It is not modal: Back and the
 * Safety tab stay one tap away.
 */
export function NoticeCard({
  icon,
  color,
  title,
  primaryAction,
  secondaryAction,
  children,
}: NoticeCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const top = insets.top + HEADER_CLEARANCE;
  const maxHeight = height - top - insets.bottom - TAB_BAR_CLEARANCE;
  useAnnouncement(title);

  return (
    <View
      role="alert"
      style={[styles.card, { top, maxHeight, borderColor: colors[color] }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <IconDisc icon={icon} color={color} />
          <Text role="heading" weight="bold" style={styles.title}>
            {title}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        <Button variant="plain" size="sm" {...secondaryAction} />
        <Button size="sm" {...primaryAction} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  card: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  content: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
}));
