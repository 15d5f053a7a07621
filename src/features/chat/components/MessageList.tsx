import { KeyboardAwareLegendList } from '@legendapp/list/keyboard';
import type { LegendListRef } from '@legendapp/list/react-native';
import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';
import type { ThreadView } from '../hooks/useThread';
import { UNKNOWN_MEMBER_NAME } from '../hooks/useThreadActions';
import type { ThreadRow } from '../lib/threadRows';
import { DayDivider } from './DayDivider';
import { ChatBubble } from './ChatBubble';
import { PagingStatus } from './PagingStatus';
import { RefusalNotice } from './RefusalNotice';

/** A day divider moves up when older messages of its day load. */
const POSITION_ANCHORING = {
  data: true,
  size: true,
  shouldRestorePosition: (row: ThreadRow) => row.type === 'message',
};

/** In screen heights. The list follows new content that ends within this distance. */
const FOLLOW_THRESHOLD = 0.5;

interface MessageListProps {
  ref: Ref<LegendListRef>;
  thread: ThreadView;
  /** Shown above the first message of the thread. */
  intro: ReactElement | null;
  /** The height that the floating dock covers. */
  bottomInset: number;
}

export function MessageList({
  ref,
  thread,
  intro,
  bottomInset,
}: MessageListProps) {
  const insets = useSafeAreaInsets();
  const peerName = thread.participant?.displayName ?? UNKNOWN_MEMBER_NAME;
  const canWrite = !['sentRequest', 'unavailable'].includes(thread.mode);
  const pagingStatus = (
    <PagingStatus
      isLoading={thread.isLoadingOlder}
      label="Load earlier messages"
      onLoad={thread.loadOlder}
    />
  );
  return (
    <KeyboardAwareLegendList
      ref={ref}
      testID="message-list"
      data={thread.rows}
      dataKey={thread.historyVersion}
      extraData={`${canWrite} ${peerName}`}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => (
        <Row row={item} peerName={peerName} canWrite={canWrite} />
      )}
      estimatedItemSize={64}
      recycleItems={false}
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainScrollAtEndThreshold={FOLLOW_THRESHOLD}
      maintainVisibleContentPosition={POSITION_ANCHORING}
      onStartReached={thread.loadOlder}
      onStartReachedThreshold={1}
      keyboardDismissMode="interactive"
      keyboardLiftBehavior="whenAtEnd"
      keyboardOffset={insets.bottom}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          {thread.hasOlder ? pagingStatus : intro}
        </View>
      }
      ListFooterComponent={<View style={{ height: bottomInset }} />}
      style={styles.list}
    />
  );
}

interface RowProps {
  row: ThreadRow;
  peerName: string;
  canWrite: boolean;
}

const Row = memo(function ThreadRowContent({
  row,
  peerName,
  canWrite,
}: RowProps) {
  if (row.type === 'day') {
    return <DayDivider dayStart={row.dayStart} />;
  }
  const entry = row.outboxEntry;
  return (
    <>
      <ChatBubble row={row} peerName={peerName} />
      {entry?.refusal && (
        <RefusalNotice
          entry={entry}
          refusal={entry.refusal}
          canWrite={canWrite}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingTop: spacing.lg },
});
