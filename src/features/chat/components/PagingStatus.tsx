import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { spacing, targetSize, useTheme } from '../../../theme';

interface PagingStatusProps {
  isLoading: boolean;
  label: string;
  onLoad(): void;
}

/**
 * The edge of a list that has another page. Scrolling loads the page, so the
 * button shows only after a failure. Both states are equally high.
 */
export function PagingStatus({ isLoading, label, onLoad }: PagingStatusProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      {isLoading ? (
        <ActivityIndicator color={colors.primaryText} />
      ) : (
        <Button label={label} variant="secondary" size="sm" onPress={onLoad} />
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
