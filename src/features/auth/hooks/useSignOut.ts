import LogOut from 'lucide-react-native/icons/log-out';

import { useDialogs } from '../../../components/DialogProvider';
import { useRuntime } from '../../../context/RuntimeContext';
import { useHasUnsentMessages } from '../../chat/hooks/useHasUnsentMessages';
import { useHasReportDraft } from '../../reports/hooks/useHasReportDraft';
import { useHasActiveShare } from '../../safety/hooks/useShares';
import { useHasUnsyncedContacts } from '../../safety/hooks/useTrustedContacts';

/** Signs out after a confirmation that lists what would be lost. */
export function useSignOut(): () => Promise<void> {
  const { session } = useRuntime();
  const dialogs = useDialogs();
  const warnings = [
    useHasActiveShare() &&
      'Your contacts will stop getting your live location.',
    useHasUnsentMessages() &&
      'Messages that haven’t been sent will be deleted.',
    useHasReportDraft() && 'Your unsent report will be deleted.',
    useHasUnsyncedContacts() &&
      'Trusted contacts saved only on this phone will be deleted.',
  ].filter(Boolean);

  return async function signOut() {
    const isConfirmed = await dialogs.confirm({
      icon: LogOut,
      title: 'Sign out of Nearish?',
      message:
        warnings.join(' ') ||
        'You won’t be on anyone’s map until you sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) {
      await session.signOut('requested');
    }
  };
}
