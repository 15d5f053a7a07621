import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { useToasts } from '../../../components/ToastProvider';
import { useDateFormatters } from '../../../context/RuntimeContext';
import { useRemoteShares, useStopRemoteShare } from '../hooks/useRemoteShares';
import { useHasUnconfirmedStop } from '../hooks/useShares';

/** Where the server's shares differ from this device's. */
export function ShareSyncNotices() {
  const { formatTime } = useDateFormatters();
  const toasts = useToasts();
  const hasUnconfirmedStop = useHasUnconfirmedStop();
  const remoteShares = useRemoteShares();
  const stopRemoteShare = useStopRemoteShare();

  function stopShare(shareId: string): void {
    stopRemoteShare.mutate(shareId, {
      onSuccess: () => toasts.showSuccess('That link no longer shows you.'),
      onError: error => toasts.showFailure(getErrorMessage(error)),
    });
  }

  return (
    <>
      {hasUnconfirmedStop && (
        <Banner
          icon={CloudOff}
          title="Stop hasn’t reached Nearish yet"
          message="No new positions are sent. The link shows your last one until the stop gets through."
        />
      )}
      {remoteShares.map(share => (
        <Banner
          key={share.id}
          icon={Smartphone}
          color={share.kind === 'panic' ? 'dangerText' : 'primaryText'}
          title={`${share.kind === 'panic' ? 'Panic' : 'Sharing'} from another phone`}
          message={`Its link works until ${formatTime(share.expiresAt)}.`}
          action={{ label: 'Stop', onPress: () => stopShare(share.id) }}
        />
      ))}
    </>
  );
}
