import House from 'lucide-react-native/icons/house';

import { useDialogs } from '../../../components/DialogProvider';
import { useAccount } from '../../../context/AccountContext';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

const storedWasGeofenceOffered: StoredValueDefinition<boolean> = {
  name: 'wasGeofenceOffered',
  initialValue: false,
};

interface GeofencePrompts {
  /** Suggests a first geofence, once, to a member who has none. */
  offerGeofence(): Promise<void>;
  /** Resolves to true if the member gives up the geofences of another device. */
  confirmWithoutGeofences(): Promise<boolean>;
}

export function useGeofencePrompts(): GeofencePrompts {
  const account = useAccount();
  const dialogs = useDialogs();
  const navigation = useMainNavigation();
  const wasOffered = account.storage.open(storedWasGeofenceOffered);

  async function offerGeofence(): Promise<void> {
    if (wasOffered.get() || account.me.get().usesGeofences) {
      return;
    }
    await wasOffered.set(true);
    const isAccepted = await dialogs.confirm({
      icon: House,
      title: 'Stay off the map at home?',
      message:
        'You’re visible now. Mark home or work as a private place, and you’re hidden automatically whenever you’re there.',
      confirmLabel: 'Add a private place',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      navigation.navigate('Geofences');
    }
  }

  async function confirmWithoutGeofences(): Promise<boolean> {
    const choice = await dialogs.choose({
      icon: House,
      title: 'Your private places aren’t on this phone',
      message:
        'They never leave the phone you added them on. Until you add them again, going visible shows you everywhere, even at home.',
      options: [
        { value: 'add', label: 'Add a private place', variant: 'primary' },
        { value: 'skip', label: 'Go visible without them' },
      ],
    });
    await wasOffered.set(true);
    if (choice === 'add') {
      navigation.navigate('Geofences');
    }
    return choice === 'skip';
  }

  return { offerGeofence, confirmWithoutGeofences };
}
