import { useMutation } from '@tanstack/react-query';
import House from 'lucide-react-native/icons/house';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { getErrorMessage } from '../../../api/errorMessages';
import { useDialogs } from '../../../components/DialogProvider';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useToasts } from '../../../components/ToastProvider';
import { useService } from '../../../context/AccountContext';
import { isolateDirection } from '../../../lib/text';
import { usePresence } from '../../discovery/hooks/usePresence';
import { findContainingGeofence, type Geofence } from '../lib/geofence';
import { createGeofenceStore } from '../lib/GeofenceStore';

export function GeofenceRow({ geofence }: { geofence: Geofence }) {
  const geofenceStore = useService(createGeofenceStore);
  const dialogs = useDialogs();
  const toasts = useToasts();
  const position = usePresence(state => state.position);
  const isInside = position && findContainingGeofence([geofence], position);
  const name = isolateDirection(geofence.name);

  const { mutate: removeGeofence, isPending } = useMutation({
    mutationFn: () => geofenceStore.remove(geofence.id),
    onSuccess: () => toasts.showSuccess(`${name} is no longer private`),
    onError: error =>
      toasts.showFailure(`${name} wasn’t removed. ${getErrorMessage(error)}`),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${name}?`,
      message: 'You’ll show up on the map there whenever you’re visible.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeGeofence();
    }
  }

  return (
    <ListRow
      icon={House}
      iconColor={isInside ? 'success' : undefined}
      title={geofence.name}
      subtitle={isInside ? 'You’re here now' : undefined}
      trailing={
        <IconButton
          icon={Trash2}
          label={`Remove ${geofence.name}`}
          variant="plain"
          disabled={isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
