import { useStoredValue } from '../../../context/AccountContext';
import { storedShares, type LocalShare } from '../lib/shares';

/** This device's running shares, panics first. */
export function useRunningShares(): LocalShare[] {
  const shares = useStoredValue(storedShares).filter(
    share => share.status === 'running',
  );
  return [
    ...shares.filter(share => share.kind === 'panic'),
    ...shares.filter(share => share.kind === 'share'),
  ];
}

export function useHasActiveShare(): boolean {
  return useRunningShares().length > 0;
}

/** Whether a stopped share's link may still show its last position. */
export function useHasUnconfirmedStop(): boolean {
  return useStoredValue(storedShares).some(
    share => share.status === 'stopped' && share.isRegistered,
  );
}
