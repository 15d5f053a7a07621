import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { createSocketClient } from '../../../api/socket';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { MemberName } from '../../../components/MemberName';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useService } from '../../../context/AccountContext';
import { useIsOnline } from '../../../context/deviceStatus';
import { createThemedStyles, spacing, targetSize } from '../../../theme';
import type { ThreadView } from '../hooks/useThread';
import {
  UNKNOWN_MEMBER_NAME,
  type ThreadActions,
} from '../hooks/useThreadActions';

interface ThreadHeaderProps {
  thread: ThreadView;
  actions: ThreadActions;
}

export function ThreadHeader({ thread, actions }: ThreadHeaderProps) {
  const styles = useStyles();
  const subtitle = useSubtitle(thread);
  const { participant, isLoading } = thread;
  const isAvailable = thread.mode !== 'unavailable';
  const name =
    participant?.displayName ?? (isLoading ? '' : UNKNOWN_MEMBER_NAME);
  return (
    <View style={styles.frame}>
      <ScreenHeader
        trailing={
          <IconButton
            icon={Ellipsis}
            label="Chat options"
            onPress={actions.openMenu}
          />
        }
      >
        <Touchable
          accessibilityHint="Opens the profile"
          disabled={!isAvailable}
          onPress={actions.viewProfile}
          style={styles.member}
        >
          <Avatar
            name={name}
            uri={isAvailable ? participant?.thumbUrl : null}
            size={40}
          />
          <View style={styles.texts}>
            <MemberName
              name={name}
              isVerified={isAvailable && participant?.verified === true}
            />
            {subtitle && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
        </Touchable>
      </ScreenHeader>
    </View>
  );
}

function useSubtitle({ mode, conversation }: ThreadView): string | null {
  const isOnline = useIsOnline();
  const { isConnected } = useStore(useService(createSocketClient).store);
  if (!isConnected) {
    return isOnline ? 'Connecting…' : 'Waiting for network…';
  }
  if (mode === 'receivedRequest') {
    return 'Message request';
  }
  return mode === 'sentRequest' && conversation ? 'Request sent' : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderBottomWidth: 1, borderColor: colors.border },
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSize.sm,
  },
  texts: { flex: 1 },
}));
