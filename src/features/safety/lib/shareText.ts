import type { LocationFix } from '../../../gateways';
import { formatDuration, formatElapsed, MINUTE_MS } from '../../../lib/time';
import { getExpiryTime, type LocalShare } from './shares';

// The texts use ASCII punctuation: one other character more than doubles the
// number of SMS segments, each of which can fail on a weak signal.

const PANIC_TEXT =
  "I may need urgent help. If you can't reach me, call the police.";

export const SAFE_TEXT = "I'm safe. I've turned off that location link.";

interface ShareTextOptions {
  share: LocalShare;
  apiUrl: string;
  fix: LocationFix | null;
}

/** Useful without the link, which needs the phone to be online. */
export function buildShareText({
  share,
  apiUrl,
  fix,
}: ShareTextOptions): string {
  return [
    describePurpose(share),
    describePosition(fix),
    `Live location: ${apiUrl}/live/${share.token}`,
  ].join('\n');
}

/** For a panic that has no session to register a link with. */
export function buildPanicTextWithoutLink(fix: LocationFix | null): string {
  return `${PANIC_TEXT}\n${describePosition(fix)}`;
}

function describePurpose(share: LocalShare): string {
  if (share.kind === 'panic') {
    return PANIC_TEXT;
  }
  return `I'm sharing my location with you for ${formatTimeLeft(getExpiryTime(share), Date.now())}.`;
}

function describePosition(fix: LocationFix | null): string {
  if (!fix) {
    return "My phone doesn't have my position yet.";
  }
  const age = formatElapsed(Date.now() - fix.recordedAt);
  const accuracy = `within ${Math.round(fix.accuracyMeters)} m`;
  return `Last position (${age}, ${accuracy}): ${fix.lat.toFixed(5)}, ${fix.lon.toFixed(5)}`;
}

/** Rounds to the minute, so that a new share of one hour reads "1 h". */
export function formatTimeLeft(expiryTime: number, now: number): string {
  const minutesLeft = Math.max(1, Math.round((expiryTime - now) / MINUTE_MS));
  return formatDuration(minutesLeft * MINUTE_MS);
}
