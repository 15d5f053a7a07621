import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../context/useRequiredContext';
import { createThemedStyles, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4000;

export interface Toasts {
  /** Says what changed. */
  showSuccess(message: string): void;
  showFailure(message: string): void;
}

interface Toast {
  message: string;
  isFailure: boolean;
}

const ToastContext = createContext<Toasts | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const toasts = useMemo<Toasts>(
    () => ({
      showSuccess: message => setToast({ message, isFailure: false }),
      showFailure: message => setToast({ message, isFailure: true }),
    }),
    [],
  );

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && (
        <View
          role="alert"
          style={[styles.toast, { top: insets.top + spacing.xs }]}
        >
          <Icon
            icon={toast.isFailure ? CircleAlert : CircleCheck}
            color={toast.isFailure ? 'dangerText' : 'success'}
          />
          <Text variant="footnote" weight="medium" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

export function useToasts(): Toasts {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: floatingShadow,
  },
  message: { flex: 1 },
}));
