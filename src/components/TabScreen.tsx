import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /**
   * With false, `children` fill the space, scroll themselves, and clear the
   * floating tab bar with `useBottomTabBarHeight`.
   */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a tab's root screen. */
export function TabScreen({
  title,
  isScrollable = true,
  children,
}: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: tabBarHeight + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
}));
