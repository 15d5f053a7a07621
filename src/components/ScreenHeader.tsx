import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, targetSize } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title. */
  children?: ReactNode;
  trailing?: ReactNode;
  /** Replaces the navigator's `goBack`. */
  onBack?(): void;
}

/** The top bar of a stack screen, with the status bar's inset. */
export function ScreenHeader({
  title,
  children,
  trailing,
  onBack,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {(onBack || navigation.canGoBack()) && (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.content}>
        {children}
        {title !== undefined && (
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSize.sm + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
});
