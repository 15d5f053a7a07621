import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

export function Footnote({
  icon,
  text,
}: {
  icon: IconComponent;
  text: string;
}) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size="sm" color="textSecondary" />
      </View>
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: spacing.xxs },
  text: { flex: 1 },
});
