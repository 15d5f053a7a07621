import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDateFormatters } from '../../../context/RuntimeContext';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
  targetSize,
} from '../../../theme';
import { useMessageMenu } from '../hooks/useMessageMenu';
import type { MessageRow } from '../lib/threadRows';
import { STATUS_LABELS, StatusIcon } from './StatusIcon';

interface ChatBubbleProps {
  row: MessageRow;
  peerName: string;
}

export function ChatBubble({ row, peerName }: ChatBubbleProps) {
  const styles = useStyles();
  const openMenu = useMessageMenu(row, peerName);
  const { formatTime } = useDateFormatters();
  const { body, sentAt, status } = row;
  const isOwn = status !== 'received';
  const isDelivered = status === 'sent' || status === 'read';
  const time = formatTime(sentAt);

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      <Touchable
        aria-label={
          isOwn
            ? `You: ${body}, ${time}, ${STATUS_LABELS[status]}`
            : `${peerName}: ${body}, ${time}`
        }
        accessibilityActions={[{ name: 'longpress', label: 'Message options' }]}
        onAccessibilityAction={openMenu}
        onLongPress={openMenu}
        style={[
          styles.bubble,
          isOwn ? styles.ownTail : styles.peerTail,
          !row.startsGroup && (isOwn ? styles.ownJoint : styles.peerJoint),
        ]}
      >
        <View style={[StyleSheet.absoluteFill, styles[status]]} />
        <Text color={isDelivered ? 'onFill' : 'text'}>{body}</Text>
      </Touchable>
      {row.showsStatus && status !== 'refused' && (
        <View aria-hidden style={styles.status}>
          <Text variant="caption" color="textSecondary">
            {status === 'pending' ? STATUS_LABELS.pending : time}
          </Text>
          {isOwn && <StatusIcon status={status} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  row: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    justifyContent: 'center',
    maxWidth: '72%',
    minWidth: targetSize.sm,
    minHeight: targetSize.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.xl,
    overflow: 'hidden',
    // Hides the wallpaper behind a translucent fill.
    backgroundColor: colors.background,
  },
  received: {
    backgroundColor:
      colorScheme === 'dark' ? colors.surfaceRaised : colors.surface,
  },
  pending: { backgroundColor: applyOpacity(colors.primary, 0.4) },
  refused: { backgroundColor: applyOpacity(colors.dangerText, 0.2) },
  sent: { backgroundColor: colors.primary },
  read: { backgroundColor: colors.primary },
  ownTail: { borderBottomRightRadius: radius.sm },
  peerTail: { borderBottomLeftRadius: radius.sm },
  ownJoint: { borderTopRightRadius: radius.sm },
  peerJoint: { borderTopLeftRadius: radius.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
