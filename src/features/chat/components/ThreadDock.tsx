import { useState } from 'react';

import { Text } from '../../../components/Text';
import { isolateDirection } from '../../../lib/text';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useDraft } from '../hooks/useDraft';
import type { ThreadView } from '../hooks/useThread';
import type { ThreadActions } from '../hooks/useThreadActions';
import { Composer } from './Composer';
import { RequestPanel } from './RequestPanel';
import { UnavailablePanel } from './UnavailablePanel';

interface ThreadDockProps {
  userId: string;
  thread: ThreadView;
  actions: ThreadActions;
  onSent(): void;
}

/** The composer, or the panel that replaces it in the thread's mode. */
export function ThreadDock({
  userId,
  thread: { mode, participant, rows },
  actions,
  onSent,
}: ThreadDockProps) {
  const styles = useStyles();
  const [hasPressedReply, setHasPressedReply] = useState(false);
  // Stays true when the member deletes the draft, so the composer stays too.
  const [hasWritten, setHasWritten] = useState(false);
  const draft = useDraft(userId);
  if (draft !== '' && !hasWritten) {
    setHasWritten(true);
  }

  if (mode === 'unavailable' || !participant) {
    return <UnavailablePanel userId={userId} actions={actions} />;
  }
  const name = isolateDirection(participant.displayName);
  if (mode === 'receivedRequest' && !hasPressedReply && !hasWritten) {
    return (
      <RequestPanel
        senderName={name}
        actions={actions}
        onReply={() => setHasPressedReply(true)}
      />
    );
  }
  return (
    <>
      {(mode === 'sentRequest' || (mode === 'new' && rows.length === 0)) && (
        <Text
          variant="footnote"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.hint}
        >
          {mode === 'new'
            ? 'You can send one message until they reply.'
            : `You can send more once ${name} replies.`}
        </Text>
      )}
      <Composer
        recipient={participant}
        isAwaitingReply={mode === 'sentRequest'}
        autoFocus={hasPressedReply}
        onSent={onSent}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Opaque, because the list scrolls under the dock.
  hint: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
}));
