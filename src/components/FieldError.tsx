import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The sentence beside an invalid field. Renders nothing without `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size="sm" color="dangerText" />
      </View>
      <Text variant="footnote" color="dangerText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: spacing.xxs },
  message: { flex: 1 },
});
