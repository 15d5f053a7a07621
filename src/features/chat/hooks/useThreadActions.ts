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
  ignoreRequest(): void;
  viewProfile(): void;
  reportMember(): void;
  blockMember(): void;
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
  const ignoreMutation = useIgnoreRequest();
  const displayName = participant?.displayName ?? UNKNOWN_MEMBER_NAME;

  function ignoreRequest(): void {
    if (conversation) {
      ignoreMutation.mutate(conversation);
    }
  }

  function viewProfile(): void {
    navigation.navigate('MemberProfile', { userId, preview: participant });
  }

  function reportMember(): void {
    const subject = { userId, displayName, thumbUrl: participant?.thumbUrl };
    navigation.navigate('Report', { subject });
  }

  function blockMember(): void {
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
      { value: blockMember, label: 'Block', icon: Ban, variant: 'destructive' },
      {
        value: reportMember,
        label: 'Report',
        icon: Flag,
        variant: 'destructive',
      },
    ];
    if (mode === 'receivedRequest') {
      options.unshift({
        value: ignoreRequest,
        label: 'Ignore request',
        icon: EyeOff,
      });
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

  const isIgnoring = ignoreMutation.isPending;
  return {
    isIgnoring,
    ignoreRequest,
    viewProfile,
    reportMember,
    blockMember,
    openMenu,
  };
}
