import { LegendList } from '@legendapp/list/react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { useIsOnline } from '../../../context/deviceStatus';
import { spacing, useTheme } from '../../../theme';
import type { ChatList } from '../hooks/useChatList';
import { ConversationRow, ROW_HEIGHT } from './ConversationRow';
import { PagingStatus } from './PagingStatus';

interface ConversationRowsProps {
  list: ChatList;
  /** Epoch milliseconds. */
  now: number;
  header?: ReactNode;
  bottomInset: number;
}

/** One section of conversations, with paging and pull to refresh. */
export function ConversationRows({
  list,
  now,
  header,
  bottomInset,
}: ConversationRowsProps) {
  const { colors } = useTheme();
  return (
    <LegendList
      testID="conversation-list"
      data={list.items}
      extraData={now}
      keyExtractor={item => item.participant.userId}
      renderItem={({ item, index }) => (
        <ConversationRow item={item} now={now} hasDivider={index > 0} />
      )}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      onEndReached={list.loadMore}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.primaryText}
          colors={[colors.primary]}
        />
      }
      ListHeaderComponent={
        <View>
          <StaleListBanner list={list} />
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={{ paddingBottom: bottomInset + spacing.lg }}>
          {list.hasMore && (
            <PagingStatus
              isLoading={list.isLoadingMore}
              label="Load more"
              onLoad={list.loadMore}
            />
          )}
        </View>
      }
      style={styles.list}
    />
  );
}

function StaleListBanner({ list }: { list: ChatList }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        title="You’re offline"
        message="Messages send when you reconnect."
        style={styles.banner}
      />
    );
  }
  return (
    list.error !== null && (
      <Banner
        icon={CircleAlert}
        title="Couldn’t update your chats"
        message="Newer messages may be missing."
        action={{ label: 'Retry', onPress: list.refresh }}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
