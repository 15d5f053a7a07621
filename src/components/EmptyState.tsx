import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { useIsOnline } from '../context/deviceStatus';
import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  /** Replaces the icon. */
  illustration?: ReactNode;
  action?: ButtonProps;
}

/** Says what happened and offers one action, centred in the free space. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconDisc icon={icon} size="lg" />)}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={illustration ? 'headline' : 'title'}
          align="center"
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  /** What failed, such as "Couldn’t load your chats". */
  title: string;
  error: unknown;
  onRetry(): void;
}

/** For a failed load with nothing cached to show. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? CircleAlert : WifiOff}
      title={title}
      message={getErrorMessage(error)}
      action={{
        label: 'Try again',
        icon: RotateCw,
        variant: 'secondary',
        onPress: () => onRetry(),
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  texts: { gap: spacing.sm, maxWidth: 320 },
  action: { paddingHorizontal: spacing.xl },
});
