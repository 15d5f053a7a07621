import { joinNames } from '../../../lib/text';
import { formatElapsed, MINUTE_MS } from '../../../lib/time';
import type { LocalShare } from './shares';

/** The contact's page says "no update" after the same time. */
const STALE_AFTER_MS = 2 * MINUTE_MS;

export function describeShareTitle({ kind, recipients }: LocalShare): string {
  if (kind === 'panic') {
    return 'Panic is on';
  }
  return `Sharing with ${joinNames(recipients.map(contact => contact.name))}`;
}

interface DeliveryContext {
  now: number;
  isOnline: boolean;
  isLocationAllowed: boolean;
}

/** Says only what the server has confirmed. */
export function describeDelivery(
  { isRegistered, lastUpload }: LocalShare,
  { now, isOnline, isLocationAllowed }: DeliveryContext,
): { message: string; isHealthy: boolean } {
  if (!isRegistered) {
    const message = isOnline
      ? 'Connecting. The link shows nothing yet.'
      : 'You’re offline. The link starts working when you reconnect.';
    return { message, isHealthy: false };
  }
  if (lastUpload === null) {
    const message = isLocationAllowed
      ? 'The link has no position yet.'
      : 'The link has no position, because location is off.';
    return { message, isHealthy: false };
  }
  const fixAgeMs = now - lastUpload.recordedAt;
  const isStale = fixAgeMs >= STALE_AFTER_MS;
  const message = isStale
    ? `The link shows where you were ${formatElapsed(fixAgeMs)}.`
    : `Link last updated ${formatElapsed(now - lastUpload.sentAt)}.`;
  return {
    message: isOnline ? message : `You’re offline. ${message}`,
    isHealthy: isOnline && !isStale,
  };
}

/** The app cannot know whether a text was sent, so this never says that it was. */
export function describeTextStatus({ textStatus }: LocalShare): string {
  return textStatus === 'composerUnavailable'
    ? 'This phone can’t send texts. Share the link with another app.'
    : 'Contacts get the link when you send it.';
}
