import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { BlockedMemberRow } from '../../features/blocking/components/BlockedMemberRow';
import { useBlockedMembers } from '../../features/blocking/hooks/useBlockedMembers';
import { runDetached } from '../../lib/logError';
import { usePullToRefresh } from '../../lib/usePullToRefresh';
import { spacing } from '../../theme';

export function BlockedUsersScreen() {
  const insets = useSafeAreaInsets();
  const query = useBlockedMembers();
  const { data: blocks, error } = query;
  const { isRefreshing, refresh } = usePullToRefresh(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      runDetached('Fetching blocks', query.fetchNextPage());
    }
  }

  function renderEmptyList() {
    if (blocks) {
      return (
        <EmptyState
          icon={ShieldCheck}
          title="You haven’t blocked anyone"
          message="You can block someone from their profile or your chat with them. We won’t tell them."
        />
      );
    }
    return error ? (
      <ErrorState
        title="Couldn’t load blocked users"
        error={error}
        onRetry={query.refetch}
      />
    ) : (
      <SkeletonRows rowCount={4} />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Blocked users" />}
      isScrollable={false}
    >
      <FlatList
        data={blocks}
        keyExtractor={block => block.userId}
        renderItem={({ item }) => <BlockedMemberRow block={item} />}
        ListHeaderComponent={
          blocks?.length ? (
            <Text variant="footnote" color="textSecondary" style={styles.intro}>
              You and these people can’t see or message each other.
            </Text>
          ) : null
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          query.isFetchNextPageError ? (
            <Button
              label="Couldn’t load more. Try again"
              variant="plain"
              onPress={loadNextPage}
            />
          ) : null
        }
        onEndReached={loadNextPage}
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
  intro: { paddingVertical: spacing.sm },
});
