import type { Message } from '../../../api/conversations';

/** More than fills a screen, and is what the device stores of a thread. */
export const RECENT_MESSAGE_COUNT = 30;

/** Oldest first, each `sequence` once. Returns `known` when nothing is new. */
export function mergeMessages(
  known: Message[],
  incoming: Message[],
): Message[] {
  const sequences = new Set(known.map(message => message.sequence));
  const added = incoming.filter(message => !sequences.has(message.sequence));
  return added.length === 0
    ? known
    : [...known, ...added].sort(
        (left, right) => left.sequence - right.sequence,
      );
}

/** The `sequence` of the last message before the first gap, if there is a gap. */
export function findGap(messages: Message[]): number | undefined {
  return messages.find(
    ({ sequence }, index) =>
      index < messages.length - 1 &&
      messages[index + 1].sequence > sequence + 1,
  )?.sequence;
}

export function hasOlderMessages(messages: Message[]): boolean {
  return messages.length > 0 && messages[0].sequence > 1;
}

/** Whether `messages` is enough to show a thread without loading older ones. */
export function hasRecentHistory(messages: Message[]): boolean {
  return !hasOlderMessages(messages) || messages.length >= RECENT_MESSAGE_COUNT;
}
