import { usePermissionStatus, useRuntime } from './RuntimeContext';
import type { PermissionName } from '../gateways';
import { runDetached } from '../lib/logError';

/** The one action that can grant `name`: the system prompt, or else Settings. */
export function usePermissionPrompt(
  name: PermissionName,
  requestLabel: string,
): { label: string; onPress(): void } {
  const { gateways, permissions } = useRuntime();
  const canPrompt = usePermissionStatus(name) === 'requestable';
  return {
    label: canPrompt ? requestLabel : 'Open Settings',
    onPress: () =>
      runDetached(
        `Requesting the ${name} permission`,
        canPrompt
          ? permissions.request(name)
          : gateways.permissions.openSettings(),
      ),
  };
}
