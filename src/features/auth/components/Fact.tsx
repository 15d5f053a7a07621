import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { spacing, type TextColor } from '../../../theme';

interface FactProps {
  icon: IconComponent;
  iconColor?: TextColor;
  title: string;
  message: string;
}

/** Explains what happens with an answer. */
export function Fact({ icon, iconColor, title, message }: FactProps) {
  return (
    <View accessible style={styles.row}>
      <IconDisc icon={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text weight="bold">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
