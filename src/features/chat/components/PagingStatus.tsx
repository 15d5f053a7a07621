import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { spacing, targetSize, useTheme } from '../../../theme';

interface PagingStatusProps {
  hasFailed: boolean;
  retryLabel: string;
  onRetry(): void;
}

/** The edge of a list that has another page. Both states are equally high. */
export function PagingStatus({
  hasFailed,
  retryLabel,
  onRetry,
}: PagingStatusProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      {hasFailed ? (
        <Button
          label={retryLabel}
          variant="secondary"
          size="sm"
          onPress={onRetry}
        />
      ) : (
        <ActivityIndicator color={colors.primaryText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: targetSize.sm + spacing.lg,
  },
});
