import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';

import { useDialogs } from '../../../components/DialogProvider';
import { useAccount } from '../../../context/AccountContext';
import { composeText } from '../lib/composeText';
import type { LocalShare } from '../lib/shares';
import { SAFE_TEXT } from '../lib/shareText';
import { createShareTracker } from '../lib/ShareTracker';

/** Stops a share, after a confirmation for a panic, and offers an "I'm safe" text. */
export function useStopShare(): (share: LocalShare) => Promise<void> {
  const account = useAccount();
  const dialogs = useDialogs();

  return async share => {
    const isConfirmed =
      share.kind === 'share' ||
      (await dialogs.confirm({
        icon: Siren,
        isDestructive: true,
        title: 'Stop Panic?',
        message: 'Its link will no longer show where you are.',
        confirmLabel: 'Stop Panic',
        cancelLabel: 'Keep sharing',
      }));
    if (!isConfirmed) {
      return;
    }
    const tracker = account.getService(createShareTracker);
    if (share.kind === 'panic') {
      tracker.stopShares('panic');
    } else {
      tracker.stopShare(share.id);
    }
    const isStillSharing = tracker.getRunningShares().length > 0;

    const isTextRequested = await dialogs.confirm({
      icon: ShieldCheck,
      title: isStillSharing
        ? 'You’ve stopped this one'
        : 'You’ve stopped sharing',
      message: isStillSharing
        ? 'Another share is still running, and its link shows where you are.'
        : 'Let your contacts know that you’re all right.',
      confirmLabel: 'Text “I’m safe”',
      cancelLabel: 'Not now',
    });
    if (isTextRequested) {
      await composeText(account.gateways, share.recipients, SAFE_TEXT);
    }
  };
}
