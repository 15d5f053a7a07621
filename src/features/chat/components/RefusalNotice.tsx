import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/DialogProvider';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useService } from '../../../context/AccountContext';
import { useDateFormatters } from '../../../context/RuntimeContext';
import { runDetached } from '../../../lib/logError';
import { MINUTE_MS } from '../../../lib/time';
import { useNow } from '../../../lib/useNow';
import { spacing } from '../../../theme';
import { useCopyText } from '../hooks/useCopyText';
import { createChat } from '../lib/Chat';
import { describeRefusal } from '../lib/describeRefusal';
import type { OutboxEntry, Refusal } from '../lib/Outbox';
import { STATUS_LABELS, StatusIcon } from './StatusIcon';

interface RefusalNoticeProps {
  entry: OutboxEntry;
  refusal: Refusal;
  /** Without it, Copy replaces Edit and Retry. */
  canWrite: boolean;
}

/** Why the message above was not sent, and what to do with its text. */
export function RefusalNotice({
  entry,
  refusal,
  canWrite,
}: RefusalNoticeProps) {
  const chat = useService(createChat);
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const reason = describeRefusal(
    refusal,
    useNow(MINUTE_MS),
    useDateFormatters(),
  );
  useAnnouncement(`${STATUS_LABELS.refused}. ${reason}`);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this message?',
      message: 'It wasn’t sent, so only you have seen it.',
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) {
      chat.outbox.remove(entry.clientId);
    }
  }

  const buttonProps = { size: 'sm', variant: 'secondary' } as const;
  return (
    <View style={styles.notice}>
      <View style={styles.heading}>
        <StatusIcon status="refused" />
        <Text variant="footnote" weight="bold" color="dangerText">
          {STATUS_LABELS.refused}
        </Text>
      </View>
      <Text variant="footnote" color="textSecondary" align="right">
        {reason}
      </Text>
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          label="Delete"
          variant="destructive"
          onPress={() => runDetached('Deleting a message', confirmDeletion())}
        />
        {canWrite ? (
          <>
            <Button
              {...buttonProps}
              label="Edit"
              onPress={() => chat.moveToDraft(entry)}
            />
            <Button
              {...buttonProps}
              label="Retry"
              onPress={() => chat.outbox.retry(entry)}
            />
          </>
        ) : (
          <Button
            {...buttonProps}
            label="Copy"
            onPress={() => copyText(entry.body)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-end',
    gap: spacing.xxs,
    paddingLeft: spacing.xxxl,
    paddingRight: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
