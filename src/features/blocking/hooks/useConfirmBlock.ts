import Ban from 'lucide-react-native/icons/ban';

import { getErrorMessage } from '../../../api/errorMessages';
import { useDialogs } from '../../../components/DialogProvider';
import { useToasts } from '../../../components/ToastProvider';
import { useGateways } from '../../../context/RuntimeContext';
import { isolateDirection } from '../../../lib/text';
import { useBlockMember } from './useBlockMember';

interface BlockTarget {
  userId: string;
  displayName: string;
}

/** The returned function shows the outcome, and resolves to true once blocked. */
export function useConfirmBlock(): (member: BlockTarget) => Promise<boolean> {
  const dialogs = useDialogs();
  const toasts = useToasts();
  const { haptics } = useGateways();
  const { mutateAsync: blockMember } = useBlockMember();

  return async function confirmBlock({ userId, displayName }) {
    const name = isolateDirection(displayName);
    const isConfirmed = await dialogs.confirm({
      icon: Ban,
      title: `Block ${name}?`,
      message:
        'You’ll disappear from each other’s map and chats, and neither of you can send messages. We won’t tell them.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await blockMember(userId);
    } catch (error) {
      toasts.showFailure(
        `${name} isn’t blocked yet. ${getErrorMessage(error)}`,
      );
      return false;
    }
    haptics.trigger('success');
    toasts.showSuccess(`${name} is blocked`);
    return true;
  };
}
