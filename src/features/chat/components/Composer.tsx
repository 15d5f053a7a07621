import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { TextInput, View } from 'react-native';

import type { Participant } from '../../../api/conversations';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useAccount, useService } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { countCharacters, formatCount } from '../../../lib/text';
import { useNotificationPrompt } from '../../../notifications/useNotificationPrompt';
import {
  createThemedStyles,
  maxFontScale,
  spacing,
  targetSize,
  typography,
  useTheme,
} from '../../../theme';
import { useDraft } from '../hooks/useDraft';
import { createChat } from '../lib/Chat';
import {
  isSendable,
  MAX_MESSAGE_LENGTH,
  normalizeBody,
  saveDraft,
} from '../lib/drafts';

const COUNTER_THRESHOLD = 900;
/** In UTF-16 units. Bounds a paste: Android cannot read a 2 MB storage entry. */
const MAX_DRAFT_LENGTH = 20 * MAX_MESSAGE_LENGTH;

interface ComposerProps {
  recipient: Participant;
  isAwaitingReply: boolean;
  autoFocus: boolean;
  onSent(): void;
}

/** Subscribes to the draft by itself, so that a keystroke renders nothing else. */
export function Composer({
  recipient,
  isAwaitingReply,
  autoFocus,
  onSent,
}: ComposerProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const account = useAccount();
  const chat = useService(createChat);
  const promptForNotifications = useNotificationPrompt();
  const draft = useDraft(recipient.userId);

  function handleSend(): void {
    if (chat.sendDraft(recipient)) {
      account.gateways.haptics.trigger('selection');
      onSent();
      runDetached(
        'Asking for notifications',
        promptForNotifications(recipient.displayName),
      );
    }
  }

  return (
    <View style={[styles.composer, isAwaitingReply && styles.locked]}>
      {!isAwaitingReply && <LengthCounter draft={draft} />}
      <View style={styles.inputRow}>
        <View style={styles.field}>
          <TextInput
            aria-label="Message"
            aria-disabled={isAwaitingReply}
            autoFocus={autoFocus}
            editable={!isAwaitingReply}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={maxFontScale.body}
            maxLength={MAX_DRAFT_LENGTH}
            multiline
            onChangeText={text => saveDraft(account, recipient.userId, text)}
            placeholder={isAwaitingReply ? undefined : 'Message'}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.primaryText}
            style={styles.input}
            value={isAwaitingReply ? '' : draft}
          />
          {isAwaitingReply && (
            <View style={styles.note}>
              <Icon icon={Hourglass} size="sm" color="textSecondary" />
              <Text weight="medium" color="textSecondary" numberOfLines={1}>
                Wait for a reply
              </Text>
            </View>
          )}
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          disabled={isAwaitingReply || !isSendable(draft)}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

function LengthCounter({ draft }: { draft: string }) {
  const styles = useStyles();
  const length = countCharacters(normalizeBody(draft));
  const excess = length - MAX_MESSAGE_LENGTH;
  if (length < COUNTER_THRESHOLD) {
    return null;
  }
  return (
    <Text
      aria-live="polite"
      variant="caption"
      weight="medium"
      align="right"
      color={excess > 0 ? 'dangerText' : 'textSecondary'}
      style={styles.counter}
    >
      {`${formatCount(Math.abs(excess), 'character')} ${excess > 0 ? 'too many' : 'left'}`}
    </Text>
  );
}

const useStyles = createThemedStyles(
  ({ colors, colorScheme, floatingShadow }) => ({
    composer: {
      padding: spacing.xs + 1,
      borderRadius: targetSize.lg / 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor:
        colorScheme === 'dark' ? colors.surfaceRaised : colors.surface,
      boxShadow: floatingShadow,
    },
    locked: { backgroundColor: colors.surface },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
    field: { flex: 1, justifyContent: 'center', minHeight: targetSize.sm },
    input: {
      maxHeight: 6 * typography.body.lineHeight,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm + spacing.xxs,
      paddingBottom: spacing.sm + spacing.xxs,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    note: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    counter: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  }),
);
