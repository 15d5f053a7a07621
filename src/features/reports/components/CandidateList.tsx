import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import { SkeletonRows } from '../../../components/Skeleton';
import { useDateFormatters } from '../../../context/RuntimeContext';
import type { ReportSubject } from '../../../navigation/types';
import { useReportCandidates } from '../hooks/useReportCandidates';

interface CandidateListProps {
  onSelect(subject: ReportSubject): void;
}

export function CandidateList({ onSelect }: CandidateListProps) {
  const { formatDate, formatTime } = useDateFormatters();
  const query = useReportCandidates();

  if (query.isPending) {
    return <SkeletonRows rowCount={3} avatarSize={40} />;
  }
  if (!query.data) {
    return (
      <ErrorState
        title="Couldn’t load your recent chats"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title="No recent chats"
        message="To report someone you haven’t talked to, open their profile and tap Report, or describe them in the form."
      />
    );
  }
  return (
    <View>
      {query.data.map(({ userId, displayName, lastMessageAt }) => (
        <ListRow
          key={userId}
          leading={<Avatar name={displayName} size={40} />}
          title={displayName}
          subtitle={`${formatDate(lastMessageAt)}, ${formatTime(lastMessageAt)}`}
          onPress={() => onSelect({ userId, displayName })}
        />
      ))}
      {query.isFetchNextPageError && (
        <FieldError message="Couldn’t load more. Please try again." />
      )}
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          size="sm"
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}
