import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';

import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../context/RuntimeContext';
import type { SignOutReason } from '../../../session/Session';

interface SignOutNoticeProps {
  reason: Exclude<SignOutReason, 'requested'>;
}

/** Says why the member is signed out. */
export function SignOutNotice({ reason }: SignOutNoticeProps) {
  const { supportEmail } = useRuntime().config;
  switch (reason) {
    case 'banned':
      return (
        <Banner
          icon={Ban}
          color="dangerText"
          title="Your account was banned"
          message={`Our team found that it broke the community rules. If that’s a mistake, write to ${supportEmail}.`}
        />
      );
    case 'expired':
      return (
        <Banner
          icon={Clock}
          title="Your session has ended"
          message="Any live share is paused until you sign in again. What you hadn’t sent is still on this phone."
        />
      );
    case 'deleted':
      return (
        <Banner
          icon={CircleCheck}
          color="success"
          title="Your account was deleted"
          message="No one can see your profile now. It’s erased for good within 30 days."
        />
      );
  }
}
