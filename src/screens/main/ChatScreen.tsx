import { ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ChatWallpaper } from '../../features/chat/components/ChatWallpaper';
import { ThreadBody } from '../../features/chat/components/ThreadBody';
import { ThreadHeader } from '../../features/chat/components/ThreadHeader';
import { ThreadSkeleton } from '../../features/chat/components/ThreadSkeleton';
import { useThread } from '../../features/chat/hooks/useThread';
import { useThreadActions } from '../../features/chat/hooks/useThreadActions';
import type {
  MainScreenProps,
  MainStackParamList,
} from '../../navigation/types';

export function ChatScreen({ route: { params } }: MainScreenProps<'Chat'>) {
  // A notification press can replace the params of a mounted screen.
  return <MemberThread key={params.userId} {...params} />;
}

function MemberThread({ userId, preview }: MainStackParamList['Chat']) {
  const thread = useThread(userId, preview);
  const actions = useThreadActions(userId, thread);

  function renderContent() {
    if (thread.isLoading) {
      return <ThreadSkeleton />;
    }
    if (!thread.participant && thread.mode !== 'unavailable') {
      return (
        <ErrorState
          title="Couldn’t open this chat"
          error={thread.error}
          onRetry={thread.retry}
        />
      );
    }
    return <ThreadBody userId={userId} thread={thread} actions={actions} />;
  }

  return (
    <Screen
      header={<ThreadHeader thread={thread} actions={actions} />}
      isScrollable={false}
    >
      <ChatWallpaper />
      {renderContent()}
    </Screen>
  );
}
