import Bell from 'lucide-react-native/icons/bell';

import { useDialogs } from '../components/DialogProvider';
import { useAccount } from '../context/AccountContext';
import { runDetached } from '../lib/logError';
import { isolateDirection } from '../lib/text';
import type { StoredValueDefinition } from '../storage/StoredValue';

const storedHasPrompted: StoredValueDefinition<boolean> = {
  name: 'hasPromptedForNotifications',
  initialValue: false,
};

/** Returns a function that explains notifications and asks for them, once. */
export function useNotificationPrompt(): (
  recipientName: string,
) => Promise<void> {
  const { permissions, storage } = useAccount();
  const dialogs = useDialogs();

  return async function promptForNotifications(recipientName) {
    const hasPrompted = storage.open(storedHasPrompted);
    if (
      hasPrompted.get() ||
      permissions.getStatus('notifications') !== 'requestable'
    ) {
      return;
    }
    runDetached('Storing the notification prompt', hasPrompted.set(true));
    const isAccepted = await dialogs.confirm({
      icon: Bell,
      title: `Know when ${isolateDirection(recipientName)} replies`,
      message:
        'Get a notification for new messages and requests while Nearish is running. You can change this in your settings.',
      confirmLabel: 'Turn on notifications',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      await permissions.request('notifications');
    }
  };
}
