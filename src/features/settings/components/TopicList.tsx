import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import type { IconComponent } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { spacing, type TextColor } from '../../../theme';

export interface Topic {
  icon: IconComponent;
  iconColor?: TextColor;
  title: string;
  body: string;
}

/** A card of short explanations, each beside its icon. */
export function TopicList({ topics }: { topics: Topic[] }) {
  return (
    <Card style={styles.card}>
      {topics.map(({ icon, iconColor, title, body }) => (
        <View key={title} accessible style={styles.topic}>
          <IconDisc icon={icon} color={iconColor} />
          <View style={styles.texts}>
            <Text weight="semibold">{title}</Text>
            <Text variant="footnote" color="textSecondary">
              {body}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  topic: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
