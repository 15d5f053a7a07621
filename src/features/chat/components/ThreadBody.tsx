import type { LegendListRef } from '@legendapp/list/react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../../components/Banner';
import { Fade } from '../../../components/Fade';
import { IconButton } from '../../../components/IconButton';
import { runDetached } from '../../../lib/logError';
import { spacing, targetSize, useTheme } from '../../../theme';
import { useMessageAnnouncement } from '../hooks/useMessageAnnouncement';
import type { ThreadView } from '../hooks/useThread';
import type { ThreadActions } from '../hooks/useThreadActions';
import { MemberIntro } from './MemberIntro';
import { MessageList } from './MessageList';
import { ThreadDock } from './ThreadDock';

interface ThreadBodyProps {
  userId: string;
  thread: ThreadView;
  actions: ThreadActions;
}

/** The message list, under a dock that floats above the keyboard. */
export function ThreadBody({ userId, thread, actions }: ThreadBodyProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<LegendListRef>(null);
  const paddingBottom = insets.bottom + spacing.sm;
  const [dockHeight, setDockHeight] = useState<number>(targetSize.lg);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const { participant, profile, mode } = thread;
  useMessageAnnouncement(thread.conversation);

  useEffect(
    () =>
      listRef.current
        ?.getState()
        .listen('isWithinMaintainScrollAtEndThreshold', isFollowing =>
          setIsScrolledAway(!isFollowing),
        ),
    [],
  );

  function scrollToLatest(): void {
    const scroll = listRef.current?.scrollToEnd({ animated: !isMotionReduced });
    runDetached('Scrolling to the latest message', Promise.resolve(scroll));
  }

  return (
    <>
      <MessageList
        ref={listRef}
        thread={thread}
        intro={
          participant && mode !== 'unavailable' ? (
            <MemberIntro
              participant={participant}
              profile={profile}
              onViewProfile={actions.viewProfile}
            />
          ) : null
        }
        bottomInset={dockHeight + paddingBottom + spacing.sm}
      />
      {thread.isIncomplete && (
        <Banner
          icon={CircleAlert}
          title="Some messages didn’t load"
          action={{ label: 'Retry', onPress: thread.retry }}
          style={styles.banner}
        />
      )}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={styles.sticky}
      >
        {isScrolledAway && (
          <IconButton
            icon={ChevronDown}
            label="Go to the latest message"
            onPress={scrollToLatest}
            style={styles.latestButton}
          />
        )}
        <View style={[styles.dock, { paddingBottom }]}>
          <Fade
            color={colors.background}
            topOpacity={0}
            bottomOpacity={1}
            style={styles.fade}
          />
          <View
            onLayout={event => setDockHeight(event.nativeEvent.layout.height)}
          >
            <ThreadDock
              userId={userId}
              thread={thread}
              actions={actions}
              onSent={() => isScrolledAway && scrollToLatest()}
            />
          </View>
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
  },
  sticky: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  latestButton: {
    alignSelf: 'flex-end',
    marginRight: spacing.lg,
    marginBottom: spacing.md,
  },
  dock: { paddingHorizontal: spacing.md },
  fade: { top: 0, bottom: 0 },
});
