import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type TextColor } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface FootnoteProps extends Pick<ViewProps, 'role'> {
  icon: IconComponent;
  text: string;
  color?: TextColor;
  iconColor?: TextColor;
}

/** Small text beside an icon that is aligned with its first line. */
export function Footnote({
  icon,
  text,
  role,
  color = 'textSecondary',
  iconColor = color,
}: FootnoteProps) {
  return (
    <View role={role} style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size="sm" color={iconColor} />
      </View>
      <Text variant="footnote" color={color} style={styles.text}>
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
