import Inbox from 'lucide-react-native/icons/inbox';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ConversationRows } from '../../features/chat/components/ConversationRows';
import { useChatList } from '../../features/chat/hooks/useChatList';
import { MINUTE_MS } from '../../lib/time';
import { useNow } from '../../lib/useNow';
import { useMainNavigation } from '../../navigation/useMainNavigation';

export function ChatRequestsScreen() {
  const navigation = useMainNavigation();
  const insets = useSafeAreaInsets();
  const now = useNow(MINUTE_MS);
  const requests = useChatList('requests');
  return (
    <Screen header={<ScreenHeader title="Requests" />} isScrollable={false}>
      {requests.items.length > 0 || requests.hasMore ? (
        <ConversationRows
          list={requests}
          now={now}
          bottomInset={insets.bottom}
        />
      ) : (
        <EmptyState
          icon={Inbox}
          title="You’re all caught up"
          message="First messages from new people will show up here."
          action={{
            label: 'Back to chats',
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      )}
    </Screen>
  );
}
