import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { createMessageNotifier } from '../../../notifications/MessageNotifier';
import { createChat } from '../lib/Chat';

/** Starts the socket, the outbox and notifications. They outlive the view tree. */
export function useChatServices(): void {
  const account = useAccount();
  useEffect(() => {
    account.getService(createChat).start();
    account.getService(createMessageNotifier);
  }, [account]);
}
