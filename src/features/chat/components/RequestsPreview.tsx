import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CountBadge } from '../../../components/CountBadge';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../lib/text';
import { spacing } from '../../../theme';
import type { ChatList } from '../hooks/useChatList';
import { ConversationRow } from './ConversationRow';

const PREVIEW_ROW_COUNT = 3;

interface RequestsPreviewProps {
  requests: ChatList;
  /** Epoch milliseconds. */
  now: number;
  onSeeAll(): void;
}

/** The newest requests. A flood of them never pushes the chats out of sight. */
export function RequestsPreview({
  requests: { items, requestCount },
  now,
  onSeeAll,
}: RequestsPreviewProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text role="heading" weight="bold">
            Requests
          </Text>
          <CountBadge count={requestCount} />
        </View>
        <Text
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
        >
          You choose who to answer
        </Text>
      </View>
      <Card style={styles.card}>
        {items.slice(0, PREVIEW_ROW_COUNT).map((item, index) => (
          <ConversationRow
            key={item.participant.userId}
            item={item}
            now={now}
            hasDivider={index > 0}
          />
        ))}
        {requestCount > PREVIEW_ROW_COUNT && (
          <Button
            label={`See all ${formatCount(requestCount, 'request')}`}
            variant="plain"
            size="sm"
            onPress={onSeeAll}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});
