import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing, type TextColor } from '../../../theme';

interface IconNoteProps {
  icon: IconComponent;
  color: TextColor;
  text: string;
}

export function IconNote({ icon, color, text }: IconNoteProps) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} size="sm" color={color} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
