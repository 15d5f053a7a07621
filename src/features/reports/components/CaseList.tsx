import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { usePullToRefresh } from '../../../lib/usePullToRefresh';
import { spacing } from '../../../theme';
import { useReports } from '../hooks/useReports';
import { CaseCard, CaseCardSkeleton } from './CaseCard';

export function CaseList({ onCreateReport }: { onCreateReport(): void }) {
  const { bottom } = useSafeAreaInsets();
  const query = useReports();
  const { isRefreshing, refresh } = usePullToRefresh(query.refetch);

  if (query.isPending) {
    return (
      <Skeleton style={styles.skeleton}>
        <CaseCardSkeleton />
        <CaseCardSkeleton />
      </Skeleton>
    );
  }
  if (!query.data) {
    return (
      <ErrorState
        title="Couldn’t load your reports"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <FlatList
      data={query.data}
      keyExtractor={report => report.id}
      renderItem={({ item }) => <CaseCard report={item} />}
      ListHeaderComponent={
        query.isRefetchError ? (
          <Banner
            icon={History}
            title="This may be out of date"
            message={getErrorMessage(query.error)}
            action={{ label: 'Retry', onPress: refresh }}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={Flag}
          title="No reports"
          message="If something goes wrong, tell us. You can follow each case here."
          action={{ label: 'Report a Problem', onPress: onCreateReport }}
        />
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={query.isFetchNextPageError ? 'Try again' : 'Show older'}
            variant="secondary"
            size="sm"
            isLoading={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        ) : null
      }
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={[styles.cards, { paddingBottom: bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg },
  cards: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
