import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { Conversation, Participant } from '../../../api/conversations';
import type { MemberProfile } from '../../../api/discovery';
import { useAccount, useService } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { useMemberProfile } from '../../discovery/hooks/useMemberProfile';
import { createChat } from '../lib/Chat';
import {
  findGap,
  hasOlderMessages,
  hasRecentHistory,
} from '../lib/messageHistory';
import { storedOutbox } from '../lib/Outbox';
import { getThreadMode, type ThreadMode } from '../lib/threadMode';
import { buildThreadRows, type ThreadRow } from '../lib/threadRows';

export interface ThreadView {
  /** The last known details, which outlast the conversation's removal. */
  participant: Participant | undefined;
  profile: MemberProfile | null | undefined;
  conversation: Conversation | undefined;
  mode: ThreadMode;
  rows: ThreadRow[];
  historyVersion: number;
  isLoading: boolean;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  /** True when messages between the loaded ones failed to load. */
  isIncomplete: boolean;
  error: unknown;
  loadOlder(): void;
  retry(): void;
}

/** Opens the thread with `userId`, and marks it as read while it has focus. */
export function useThread(userId: string, preview?: Participant): ThreadView {
  const { id: accountId, storage } = useAccount();
  const { conversations, reads, threads } = useService(createChat);
  const [thread] = useState(() => threads.get(userId));
  useEffect(() => thread.open(), [thread]);
  useFocusEffect(useCallback(() => reads.focus(thread), [reads, thread]));

  const {
    messages,
    historyVersion,
    hasSettled,
    isLoadingOlder,
    isRemoved,
    error,
  } = useStore(thread.store);
  const conversation = useStore(
    conversations.store,
    state => state.conversations[userId],
  );
  const isListComplete = useStore(
    conversations.store,
    state => state.hasLoaded && state.summary === null,
  );
  const outboxEntries = useStore(
    storage.open(storedOutbox).store,
    useShallow(entries =>
      entries.filter(entry => entry.recipient.userId === userId),
    ),
  );
  const profileQuery = useMemberProfile(userId);
  const profile = profileQuery.data;
  const participant =
    useLastDefined(conversation?.participant) ??
    preview ??
    outboxEntries[0]?.recipient ??
    (profile ? convertToParticipant(profile) : undefined);

  const peerReadSequence = conversation?.peerReadSequence ?? 0;
  const rows = useMemo(
    () =>
      buildThreadRows({ accountId, messages, outboxEntries, peerReadSequence }),
    [accountId, messages, outboxEntries, peerReadSequence],
  );
  const mode = getThreadMode({
    conversation,
    hasPendingMessage: outboxEntries.some(entry => entry.refusal === null),
    isMemberUnavailable: isRemoved || profile === null,
  });
  const hasContent = conversation ? hasRecentHistory(messages) : isListComplete;

  return {
    participant,
    profile,
    conversation,
    mode,
    rows,
    historyVersion,
    isLoading:
      (!hasSettled && !hasContent) || (!participant && profileQuery.isLoading),
    hasOlder: hasOlderMessages(messages),
    isLoadingOlder,
    isIncomplete: error !== null && findGap(messages) !== undefined,
    error: participant ? error : (error ?? profileQuery.error),
    loadOlder: () => runDetached('Loading older messages', thread.loadOlder()),
    retry: () =>
      runDetached(
        'Loading a thread',
        Promise.all([thread.sync(), profileQuery.refetch()]),
      ),
  };
}

function useLastDefined<T>(value: T | undefined): T | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}

function convertToParticipant(profile: MemberProfile): Participant {
  const { userId, displayName, age, verified, photos } = profile;
  return { userId, displayName, age, verified, thumbUrl: photos[0].thumbUrl };
}
