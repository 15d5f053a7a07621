import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';

import type { DialogOption } from '../../../components/Dialog';
import { useDialogs } from '../../../components/DialogProvider';
import { runDetached } from '../../../lib/logError';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { useConfirmBlock } from '../../blocking/hooks/useConfirmBlock';
import { useIgnoreRequest } from './useIgnoreRequest';
import type { ThreadView } from './useThread';

export const UNKNOWN_MEMBER_NAME = 'Nearish member';

export interface ThreadActions {
  isIgnoring: boolean;
  ignore(): void;
  viewProfile(): void;
  report(): void;
  block(): void;
  openMenu(): void;
}

/** What the member can do about the other member of a thread. */
export function useThreadActions(
  userId: string,
  { conversation, participant, mode }: ThreadView,
): ThreadActions {
  const navigation = useMainNavigation();
  const dialogs = useDialogs();
  const confirmBlock = useConfirmBlock();
  const ignoreRequest = useIgnoreRequest();
  const displayName = participant?.displayName ?? UNKNOWN_MEMBER_NAME;

  function ignore(): void {
    if (conversation) {
      ignoreRequest.mutate(conversation);
    }
  }

  function viewProfile(): void {
    navigation.navigate('MemberProfile', { userId, preview: participant });
  }

  function report(): void {
    const subject = { userId, displayName, thumbUrl: participant?.thumbUrl };
    navigation.navigate('Report', { subject });
  }

  function block(): void {
    runDetached(
      'Blocking from a chat',
      confirmBlock({ userId, displayName }).then(
        // The screen below may be the profile of the blocked member.
        isBlocked => isBlocked && navigation.popToTop(),
      ),
    );
  }

  function openMenu(): void {
    const options: DialogOption<() => void>[] = [
      { value: block, label: 'Block', icon: Ban, variant: 'destructive' },
      { value: report, label: 'Report', icon: Flag, variant: 'destructive' },
    ];
    if (mode === 'receivedRequest') {
      options.unshift({ value: ignore, label: 'Ignore request', icon: EyeOff });
    }
    if (mode !== 'unavailable') {
      options.unshift({
        value: viewProfile,
        label: 'View profile',
        icon: UserRound,
      });
    }
    runDetached(
      'Opening the chat menu',
      dialogs.choose({ title: displayName, options }).then(run => run?.()),
    );
  }

  const isIgnoring = ignoreRequest.isPending;
  return { isIgnoring, ignore, viewProfile, report, block, openMenu };
}
