import { useMutation, type InfiniteData } from '@tanstack/react-query';

import { deleteBlock, type BlockedUser } from '../../../api/blocks';
import { getErrorMessage } from '../../../api/errorMessages';
import type { Page } from '../../../api/types';
import { useDialogs } from '../../../components/DialogProvider';
import { useToasts } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { isolateDirection } from '../../../lib/text';
import { BLOCKS_KEY } from './useBlockedMembers';

interface UnblockAction {
  confirmUnblock(): Promise<void>;
  isPending: boolean;
}

export function useConfirmUnblock(
  userId: string,
  displayName: string,
): UnblockAction {
  const { http, queryClient } = useAccount();
  const dialogs = useDialogs();
  const toasts = useToasts();
  const name = isolateDirection(displayName);

  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteBlock(http, userId),
    onSuccess: () => {
      queryClient.setQueryData<InfiniteData<Page<BlockedUser>>>(
        BLOCKS_KEY,
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => ({
              ...page,
              results: page.results.filter(block => block.userId !== userId),
            })),
          },
      );
      runDetached(
        'Refetching after an unblock',
        queryClient.invalidateQueries(),
      );
      toasts.showSuccess(`${name} is unblocked`);
    },
    onError: error =>
      toasts.showFailure(`${name} is still blocked. ${getErrorMessage(error)}`),
  });

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Unblock ${name}?`,
      message:
        'You may see each other on the map again, and any chat you had comes back.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { confirmUnblock, isPending };
}
