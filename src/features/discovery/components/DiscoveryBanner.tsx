import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import LocateOff from 'lucide-react-native/icons/locate-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from '../../../components/Banner';
import { useIsOnline } from '../../../context/deviceStatus';
import { useHiddenMode } from '../hooks/useHiddenMode';
import type { MemberList } from '../hooks/useMemberList';

interface DiscoveryBannerProps {
  /** Null when the screen shows no list, and so explains failures itself. */
  list: MemberList | null;
  hasLostFix?: boolean;
}

/** The most urgent problem, if any. */
export function DiscoveryBanner({ list, hasLostFix }: DiscoveryBannerProps) {
  const isOnline = useIsOnline();
  const { hasHideFailed, isVisibilityUnconfirmed, setHidden } = useHiddenMode();

  if (hasHideFailed) {
    return (
      <Banner
        icon={Eye}
        color="dangerText"
        title="You’re not hidden yet"
        message="The change didn’t go through."
        action={{ label: 'Retry', onPress: () => setHidden(true) }}
      />
    );
  }
  if (isVisibilityUnconfirmed) {
    return (
      <Banner
        icon={Eye}
        title="You may be visible"
        message="We couldn’t confirm the change."
        action={{ label: 'Retry', onPress: () => setHidden(false) }}
      />
    );
  }
  if (!list) {
    return null;
  }
  const retryAction = { label: 'Retry', onPress: list.refresh };
  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        title="You’re offline"
        message="This list may be out of date."
        action={retryAction}
      />
    );
  }
  if (list.error) {
    return (
      <Banner
        icon={CircleAlert}
        title="Can’t refresh right now"
        message="We’ll keep trying."
        action={retryAction}
      />
    );
  }
  if (hasLostFix) {
    return (
      <Banner
        icon={LocateOff}
        title="Can’t find your location"
        message="Showing people near where you last were."
      />
    );
  }
  return null;
}
