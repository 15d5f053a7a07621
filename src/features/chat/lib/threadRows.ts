import type { Message } from '../../../api/conversations';
import { MINUTE_MS } from '../../../lib/time';
import { getDayStart } from './chatDates';
import type { OutboxEntry } from './Outbox';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/** `received` is a message from the other member; the rest are own messages. */
export type MessageStatus =
  'received' | 'pending' | 'refused' | 'sent' | 'read';

interface MessageContent {
  /** An own message keeps its key from pending to sent. */
  key: string;
  body: string;
  /** Epoch milliseconds. */
  sentAt: number;
  status: MessageStatus;
  /** Set while the message is in the outbox. */
  outboxEntry?: OutboxEntry;
}

export interface MessageRow extends MessageContent {
  type: 'message';
  startsGroup: boolean;
  endsGroup: boolean;
  /** True at the end of a group, and where the status changes inside one. */
  showsStatus: boolean;
}

export type ThreadRow =
  MessageRow | { type: 'day'; key: string; dayStart: number };

interface ThreadContent {
  accountId: string;
  messages: Message[];
  outboxEntries: OutboxEntry[];
  peerReadSequence: number;
}

export function getMessageStatus(
  { senderId, sequence }: Message,
  accountId: string,
  peerReadSequence: number,
): MessageStatus {
  if (senderId !== accountId) {
    return 'received';
  }
  return sequence <= peerReadSequence ? 'read' : 'sent';
}

/** Oldest first: the history with its day dividers, then unsent messages. */
export function buildThreadRows(content: ThreadContent): ThreadRow[] {
  const items = listMessageContents(content);
  const rows: ThreadRow[] = [];
  let latestDayStart = 0;
  items.forEach((item, index) => {
    const dayStart = getDayStart(item.sentAt);
    // An old refused message follows newer history, and repeats no divider.
    if (dayStart > latestDayStart) {
      latestDayStart = dayStart;
      rows.push({ type: 'day', key: `day-${dayStart}`, dayStart });
    }
    const next = items[index + 1];
    const endsGroup = !areGrouped(item, next);
    rows.push({
      ...item,
      type: 'message',
      startsGroup: !areGrouped(items[index - 1], item),
      endsGroup,
      showsStatus:
        endsGroup || (item.status === 'read' && next.status !== 'read'),
    });
  });
  return rows;
}

function listMessageContents({
  accountId,
  messages,
  outboxEntries,
  peerReadSequence,
}: ThreadContent): MessageContent[] {
  const delivered = messages.map(message => ({
    key: message.clientId ?? message.id,
    body: message.body,
    sentAt: Date.parse(message.sentAt),
    status: getMessageStatus(message, accountId, peerReadSequence),
  }));
  // The server's copy of a message can arrive before its ack.
  const deliveredKeys = new Set(delivered.map(({ key }) => key));
  const unsent = outboxEntries
    .filter(entry => !deliveredKeys.has(entry.clientId))
    .map<MessageContent>(entry => ({
      key: entry.clientId,
      body: entry.body,
      sentAt: entry.createdAt,
      status: entry.refusal ? 'refused' : 'pending',
      outboxEntry: entry,
    }));
  return [...delivered, ...unsent];
}

function areGrouped(earlier?: MessageContent, later?: MessageContent): boolean {
  return (
    earlier !== undefined &&
    later !== undefined &&
    (earlier.status === 'received') === (later.status === 'received') &&
    ![earlier.status, later.status].includes('refused') &&
    later.sentAt - earlier.sentAt <= GROUP_INTERVAL_MS &&
    getDayStart(earlier.sentAt) === getDayStart(later.sentAt)
  );
}
