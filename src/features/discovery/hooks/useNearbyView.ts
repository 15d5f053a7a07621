import type { NearbyEntry } from '../../../api/discovery';
import { useIsOnline } from '../../../context/deviceStatus';
import { useGeofences } from '../../geofences/hooks/useGeofences';
import {
  useLocationAccessProblem,
  type LocationAccessProblem,
} from './useLocationAccessProblem';
import type { MemberList } from './useMemberList';
import { usePresence } from './usePresence';

export type NearbyView =
  | { kind: 'members'; entries: NearbyEntry[]; hasLostFix: boolean }
  | { kind: 'noAccess'; problem: LocationAccessProblem }
  | { kind: 'noFix'; isImprecise: boolean }
  | {
      kind: 'loading' | 'empty' | 'offline' | 'failed' | 'geofencesUnreadable';
    };

/** Chooses what the live map shows. A known list outranks a transient failure. */
export function useNearbyView(list: MemberList): NearbyView {
  const problem = useLocationAccessProblem();
  const { status: geofenceStatus } = useGeofences();
  const fixStatus = usePresence(state => state.fixStatus);
  const isOnline = useIsOnline();
  const hasLostFix = fixStatus === 'unavailable' || fixStatus === 'imprecise';

  if (problem) {
    return { kind: 'noAccess', problem };
  }
  if (geofenceStatus === 'failed') {
    return { kind: 'geofencesUnreadable' };
  }
  if (list.entries?.length) {
    return { kind: 'members', entries: list.entries, hasLostFix };
  }
  if (!isOnline) {
    return { kind: 'offline' };
  }
  if (hasLostFix) {
    return { kind: 'noFix', isImprecise: fixStatus === 'imprecise' };
  }
  if (list.error) {
    return { kind: 'failed' };
  }
  return {
    kind: list.entries && list.outdatedMs === null ? 'empty' : 'loading',
  };
}
