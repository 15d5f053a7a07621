import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { CountBadge } from '../../../components/CountBadge';
import { MemberName } from '../../../components/MemberName';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDateFormatters } from '../../../context/RuntimeContext';
import { isolateDirection } from '../../../lib/text';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { createThemedStyles, spacing } from '../../../theme';
import { useDraft } from '../hooks/useDraft';
import { formatListTime } from '../lib/chatDates';
import type { ChatListItem } from '../lib/chatListItems';
import { STATUS_LABELS, StatusIcon } from './StatusIcon';

export const AVATAR_SIZE = 52;
export const ROW_HEIGHT = 72;

interface ConversationRowProps {
  item: ChatListItem;
  /** Epoch milliseconds. */
  now: number;
  hasDivider: boolean;
}

export function ConversationRow({
  item,
  now,
  hasDivider,
}: ConversationRowProps) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { participant, status, unreadCount } = item;
  const { userId, displayName } = participant;
  const time = formatListTime(item.sentAt, now, useDateFormatters());
  const isUnread = unreadCount > 0;
  const draft = useDraft(userId).trim();
  const showsDraft =
    draft !== '' && !isUnread && ['received', 'sent', 'read'].includes(status);
  const preview = (showsDraft ? draft : item.body).replace(/\s+/g, ' ');
  const ownStatus = showsDraft || status === 'received' ? null : status;
  const label = [
    displayName,
    isUnread && `${unreadCount} unread`,
    showsDraft ? 'Draft' : ownStatus && STATUS_LABELS[ownStatus],
    preview,
    time,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('Chat', { userId, preview: participant })
      }
      style={styles.row}
    >
      <Avatar
        name={displayName}
        uri={participant.thumbUrl}
        size={AVATAR_SIZE}
      />
      <View style={[styles.texts, hasDivider && styles.divider]}>
        <View style={styles.heading}>
          <MemberName name={displayName} isVerified={participant.verified} />
          <Text
            variant="caption"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'primaryText' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            style={styles.time}
          >
            {time}
          </Text>
        </View>
        <View style={styles.previewLine}>
          {ownStatus && <StatusIcon status={ownStatus} />}
          {(showsDraft || status === 'refused') && (
            <Text
              variant="footnote"
              weight="medium"
              color={showsDraft ? 'primaryText' : 'dangerText'}
            >
              {showsDraft ? 'Draft:' : `${STATUS_LABELS.refused}:`}
            </Text>
          )}
          <Text
            variant="footnote"
            weight={isUnread ? 'medium' : 'regular'}
            color={isUnread ? 'text' : 'textSecondary'}
            align="left"
            numberOfLines={1}
            style={styles.preview}
          >
            {status === 'awaitingReply'
              ? STATUS_LABELS.awaitingReply
              : isolateDirection(preview)}
          </Text>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: ROW_HEIGHT,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  time: { flexShrink: 0 },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  preview: { flex: 1, marginRight: spacing.xs },
}));
