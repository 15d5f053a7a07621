import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Conversation } from '../../../api/conversations';
import { getErrorMessage } from '../../../api/errorMessages';
import { useToasts } from '../../../components/ToastProvider';
import { useService } from '../../../context/AccountContext';
import { isolateDirection } from '../../../lib/text';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { createChat } from '../lib/Chat';

/** Ignores a request, shows the outcome, and leaves its screen on success. */
export function useIgnoreRequest(): UseMutationResult<
  void,
  Error,
  Conversation
> {
  const chat = useService(createChat);
  const navigation = useMainNavigation();
  const toasts = useToasts();
  return useMutation({
    mutationFn: conversation => chat.ignoreRequest(conversation),
    onSuccess(_, { participant }) {
      const name = isolateDirection(participant.displayName);
      toasts.showSuccess(`Request ignored. ${name} won’t be told.`);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onError: error =>
      toasts.showFailure(
        `The request isn’t ignored yet. ${getErrorMessage(error)}`,
      ),
  });
}
