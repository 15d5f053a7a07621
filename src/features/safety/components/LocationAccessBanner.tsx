import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Banner } from '../../../components/Banner';
import { usePermissionStatus } from '../../../context/RuntimeContext';
import { usePermissionPrompt } from '../../../context/usePermissionPrompt';

/** Asks for location ahead of time, so that no prompt interrupts a panic. */
export function LocationAccessBanner() {
  const status = usePermissionStatus('location');
  const prompt = usePermissionPrompt('location', 'Allow');
  if (status === 'granted') {
    return null;
  }
  const isApproximate = status === 'limited';
  return (
    <Banner
      icon={MapPinOff}
      title={isApproximate ? 'Precise location is off' : 'Location is off'}
      message={
        isApproximate
          ? 'Contacts would see only a rough area.'
          : 'Contacts can’t follow where you are without it.'
      }
      action={prompt}
    />
  );
}
