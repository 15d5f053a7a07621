import { useToasts } from '../../../components/ToastProvider';
import { useAccount } from '../../../context/AccountContext';
import { logError } from '../../../lib/logError';
import { isolateDirection } from '../../../lib/text';
import { createPresenceReporter } from '../../discovery/lib/PresenceReporter';
import { createGeofenceStore } from '../lib/GeofenceStore';

/**
 * The returned function adds a geofence at the current fix. It resolves to null
 * once the geofence is stored, and else to the sentence that the member sees.
 */
export function useAddGeofence(): (name: string) => Promise<string | null> {
  const account = useAccount();
  const toasts = useToasts();
  const reporter = account.getService(createPresenceReporter);

  /** Reporting stops in the background, so this cannot wait for the throttle. */
  async function reportEntry(name: string): Promise<void> {
    const isListed = await reporter.flushReport().then(
      () => false,
      () => !account.me.get().hidden,
    );
    account.gateways.haptics.trigger(isListed ? 'warning' : 'success');
    if (isListed) {
      toasts.showFailure(
        `${name} is saved, but we couldn’t connect. You may still be on the map here for up to 10 minutes.`,
      );
    } else {
      toasts.showSuccess(`${name} is now a private place`);
    }
  }

  return async function addGeofence(name) {
    const fix = reporter.getUsableFix();
    if (!fix) {
      return 'We can’t tell exactly where you are yet. Move nearer a window and try again.';
    }
    try {
      await account.getService(createGeofenceStore).add(name, fix);
    } catch (error) {
      logError('Adding a geofence', error);
      return 'This place wasn’t saved. Try again.';
    }
    await reportEntry(isolateDirection(name));
    return null;
  };
}
