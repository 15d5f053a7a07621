import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';

interface ScreenProps {
  /** Usually a `ScreenHeader`. Without one, the content clears the status bar. */
  header?: ReactNode;
  /** The main action. Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  gutter?: number;
  /** With false, `children` fill the space and scroll themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a stack screen. */
export function Screen({
  header,
  footer,
  gutter = spacing.lg,
  isScrollable = true,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.md;
  const keyboardClearance = footer ? footerHeight - insets.bottom : 0;
  return (
    <View style={styles.screen}>
      {header ?? <View style={{ height: insets.top }} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={keyboardClearance + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            {
              paddingHorizontal: gutter,
              paddingBottom: footer ? spacing.lg : bottomPadding,
            },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingHorizontal: gutter, paddingBottom: bottomPadding },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
