import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { AVATAR_SIZE } from '../../features/chat/components/ConversationRow';
import { ConversationRows } from '../../features/chat/components/ConversationRows';
import { NoChatsState } from '../../features/chat/components/NoChatsState';
import { RequestsPreview } from '../../features/chat/components/RequestsPreview';
import { useChatList } from '../../features/chat/hooks/useChatList';
import { MINUTE_MS } from '../../lib/time';
import { useNow } from '../../lib/useNow';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { spacing } from '../../theme';

export function ChatListScreen() {
  const navigation = useMainNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const now = useNow(MINUTE_MS);
  const chats = useChatList('chats');
  const requests = useChatList('requests');
  const hasChats = chats.items.length > 0;
  const hasRequests = requests.items.length > 0;

  function renderPlaceholder() {
    if (chats.hasLoaded) {
      return (
        <NoChatsState
          onOpenMap={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      );
    }
    if (chats.error && !chats.isRefreshing) {
      return (
        <ErrorState
          title="Couldn’t load your chats"
          error={chats.error}
          onRetry={chats.refresh}
        />
      );
    }
    return (
      <SkeletonRows
        rowCount={6}
        avatarSize={AVATAR_SIZE}
        style={styles.gutters}
      />
    );
  }

  const header = hasRequests && (
    <>
      <RequestsPreview
        requests={requests}
        now={now}
        onSeeAll={() => navigation.navigate('ChatRequests')}
      />
      {hasChats && (
        <Text role="heading" weight="bold" style={styles.gutters}>
          Messages
        </Text>
      )}
    </>
  );
  return (
    <TabScreen title="Chats" isScrollable={false}>
      {hasChats || hasRequests ? (
        <ConversationRows
          list={chats}
          now={now}
          header={header}
          bottomInset={tabBarHeight}
        />
      ) : (
        <ScrollView
          contentContainerStyle={[
            styles.placeholder,
            { paddingBottom: tabBarHeight },
          ]}
        >
          {renderPlaceholder()}
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg },
  placeholder: { flexGrow: 1 },
});
