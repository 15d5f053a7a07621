import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {
  createThemedStyles,
  motionDurationMs,
  radius,
  spacing,
  useTheme,
} from '../theme';

interface SheetProps {
  isVisible: boolean;
  /** A press on the backdrop, Android's back button or VoiceOver's escape. */
  onDismiss(): void;
  /** Fires after the exit animation; iOS presents nothing else before it. */
  onClosed?(): void;
  children: ReactNode;
}

/** A modal card at the bottom of the screen, within the thumb's reach. */
export function Sheet({
  isVisible,
  onDismiss,
  onClosed,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Before Android 15, the window's height excludes the system bars.
  const { height } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  // iOS dismisses the native modal after `onModalHide`, and with it anything
  // presented meanwhile. `onDismiss` follows that, and exists only there.
  const closeListener =
    Platform.OS === 'ios' ? { onDismiss: onClosed } : { onModalHide: onClosed };
  return (
    <Modal
      isVisible={isVisible}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={motionDurationMs.fast}
      animationOutTiming={motionDurationMs.fast}
      backdropColor={colors.scrim}
      backdropOpacity={0.6}
      backdropTransitionOutTiming={1}
      deviceHeight={height}
      statusBarTranslucent
      onBackButtonPress={onDismiss}
      onBackdropPress={onDismiss}
      {...closeListener}
      style={[
        styles.modal,
        { marginBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={[
          styles.card,
          { maxHeight: height - insets.top - insets.bottom - spacing.xl },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { justifyContent: 'flex-end', margin: spacing.md },
  card: {
    overflow: 'hidden',
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
