import type { Gateways } from '../gateways';

/**
 * Calls `listener` on each return to the foreground or to the network.
 * Returns the unsubscribe function.
 */
export function subscribeToResume(
  { appState, connectivity }: Gateways,
  listener: () => void,
): () => void {
  const cleanups = [appState, connectivity].map(source =>
    source.onChange(isActive => isActive && listener()),
  );
  return () => cleanups.forEach(cleanup => cleanup());
}
