import { ANA } from '../../../../dev/testing/chat';
import type { Message } from '../../../api/conversations';
import { buildThreadRows, type MessageRow } from './threadRows';

/** Each entry is a sender and a local time. */
function buildMessages(entries: ['me' | 'ana', string][]): Message[] {
  return entries.map(([senderId, localTime], index) => ({
    id: `message-${index}`,
    conversationId: 'conversation',
    senderId,
    recipientId: senderId === 'me' ? 'ana' : 'me',
    clientId: senderId === 'me' ? `client-${index}` : null,
    sequence: index + 1,
    body: 'Hello',
    sentAt: new Date(localTime).toISOString(),
  }));
}

function buildRows(content: Partial<Parameters<typeof buildThreadRows>[0]>) {
  return buildThreadRows({
    accountId: 'me',
    messages: [],
    outboxEntries: [],
    peerReadSequence: 0,
    ...content,
  });
}

function buildMessageRows(content: Parameters<typeof buildRows>[0]) {
  return buildRows(content).filter(
    (row): row is MessageRow => row.type === 'message',
  );
}

test('puts a divider before each local day', () => {
  const messages = buildMessages([
    ['me', '2027-01-09T23:58'],
    ['me', '2027-01-09T23:59'],
    ['me', '2027-01-10T00:01'],
  ]);

  const types = buildRows({ messages }).map(row => row.type);

  expect(types).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('groups the messages of one sender within five minutes', () => {
  const messages = buildMessages([
    ['me', '2027-01-10T10:00'],
    ['me', '2027-01-10T10:05'],
    ['me', '2027-01-10T10:11'],
    ['ana', '2027-01-10T10:12'],
  ]);

  const starts = buildMessageRows({ messages }).map(row => row.startsGroup);

  expect(starts).toEqual([true, false, true, true]);
});

test('shows the status where reading stopped inside a group', () => {
  const messages = buildMessages([
    ['me', '2027-01-10T10:00'],
    ['me', '2027-01-10T10:01'],
    ['me', '2027-01-10T10:02'],
  ]);

  expect(buildMessageRows({ messages, peerReadSequence: 2 })).toMatchObject([
    { status: 'read', showsStatus: false },
    { status: 'read', showsStatus: true },
    { status: 'sent', showsStatus: true },
  ]);
});

test('shows a message once when it arrives before its ack', () => {
  const messages = buildMessages([['me', '2027-01-10T10:00']]);
  const entry = {
    clientId: 'client-0',
    recipient: ANA,
    body: 'Hello',
    createdAt: Date.parse(messages[0].sentAt),
    isTransmitted: false,
    refusal: null,
  };

  expect(buildMessageRows({ messages, outboxEntries: [entry] })).toMatchObject([
    { key: 'client-0', status: 'sent' },
  ]);
});
