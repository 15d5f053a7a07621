import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash-2';

import type { DialogOption } from '../../../components/Dialog';
import { useDialogs } from '../../../components/DialogProvider';
import { useToasts } from '../../../components/ToastProvider';
import { useService } from '../../../context/AccountContext';
import {
  useDateFormatters,
  useGateways,
} from '../../../context/RuntimeContext';
import { runDetached } from '../../../lib/logError';
import { isolateDirection } from '../../../lib/text';
import { createChat } from '../lib/Chat';
import type { MessageRow } from '../lib/threadRows';
import { useCopyText } from './useCopyText';

/** Returns the function that opens the menu of the message in `row`. */
export function useMessageMenu(
  { body, sentAt, status, outboxEntry }: MessageRow,
  peerName: string,
): () => void {
  const { outbox } = useService(createChat);
  const dialogs = useDialogs();
  const toasts = useToasts();
  const copyText = useCopyText();
  const { haptics } = useGateways();
  const { formatDate, formatTime } = useDateFormatters();

  // The connection can return while the menu is open.
  function cancelMessage(clientId: string): void {
    if (outbox.cancel(clientId)) {
      toasts.showSuccess('Message deleted. It wasn’t sent.');
    } else {
      toasts.showFailure('Too late to delete: it has already left your phone.');
    }
  }

  return function openMenu() {
    const options: DialogOption<() => void>[] = [
      { value: () => copyText(body), label: 'Copy', icon: Copy },
    ];
    if (outboxEntry && !outboxEntry.isTransmitted) {
      options.push({
        value: () => cancelMessage(outboxEntry.clientId),
        label: 'Delete message',
        icon: Trash,
        variant: 'destructive',
      });
    }
    const title =
      status === 'received'
        ? `Message from ${isolateDirection(peerName)}`
        : 'Your message';
    const message = `${formatDate(sentAt)}, ${formatTime(sentAt)}`;
    haptics.trigger('selection');
    runDetached(
      'Opening the message menu',
      dialogs.choose({ title, message, options }).then(run => run?.()),
    );
  };
}
