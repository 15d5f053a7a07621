import { v4 } from 'uuid';
import { createStore } from 'zustand';

import { updateGeofenceUse } from '../../../api/discovery';
import type { Coordinates } from '../../../gateways';
import { logError, runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import { getGeofencesKey } from '../../../storage/secureKeys';
import { chooseCenter, type Geofence } from './geofence';

const MAX_KNOWN_CENTER_COUNT = 20;

interface GeofenceRecord {
  geofences: Geofence[];
  /** Oldest first, including the centres of removed geofences. */
  knownCenters: Coordinates[];
}

export interface GeofenceState extends GeofenceRecord {
  status: 'loading' | 'loaded' | 'failed';
}

/** Whether the account's geofences exist only on another device. */
export function areGeofencesMissing(
  { status, geofences }: GeofenceState,
  usesGeofences: boolean,
): boolean {
  return usesGeofences && status === 'loaded' && geofences.length === 0;
}

/**
 * One account's geofences, in the keystore, where they outlast a sign-out.
 * The server stores only whether any exist.
 */
export class GeofenceStore {
  readonly store = createStore<GeofenceState>(() => ({
    status: 'loading',
    geofences: [],
    knownCenters: [],
  }));

  private readonly storageKey: string;

  constructor(private readonly account: Account) {
    this.storageKey = getGeofencesKey(account.id);
    this.load();
    account.onResume(() => {
      if (this.store.getState().status === 'failed') {
        this.load();
      }
      this.syncUsesGeofences();
    });
  }

  load(): void {
    this.account.gateways.secureStorage
      .getItem(this.storageKey)
      .then(json => {
        this.store.setState({ ...JSON.parse(json ?? '{}'), status: 'loaded' });
        this.syncUsesGeofences();
      })
      .catch(error => {
        logError('Loading geofences', error);
        this.store.setState({ status: 'failed' });
      });
  }

  /** Requires `status` "loaded". Works offline. */
  async add(name: string, position: Coordinates): Promise<void> {
    const { geofences, knownCenters } = this.store.getState();
    const center = chooseCenter(position, knownCenters);
    await this.save({
      geofences: [...geofences, { id: v4(), name, center }],
      knownCenters: [
        ...knownCenters.filter(known => known !== center),
        center,
      ].slice(-MAX_KNOWN_CENTER_COUNT),
    });
    this.syncUsesGeofences();
  }

  /** Removing the last geofence needs the server, which must clear its flag. */
  async remove(id: string): Promise<void> {
    const { geofences, knownCenters } = this.store.getState();
    const remaining = geofences.filter(geofence => geofence.id !== id);
    if (remaining.length === 0) {
      await this.setUsesGeofences(false);
    }
    await this.save({ geofences: remaining, knownCenters });
  }

  async setUsesGeofences(usesGeofences: boolean): Promise<void> {
    await updateGeofenceUse(this.account.http, usesGeofences);
    this.account.setMe({ usesGeofences });
  }

  /** A failed request is repeated on the next resume or launch. */
  private syncUsesGeofences(): void {
    const { geofences } = this.store.getState();
    if (geofences.length > 0 && !this.account.me.get().usesGeofences) {
      runDetached('Setting usesGeofences', this.setUsesGeofences(true));
    }
  }

  private async save(record: GeofenceRecord): Promise<void> {
    const { secureStorage } = this.account.gateways;
    await secureStorage.setItem(this.storageKey, JSON.stringify(record));
    this.store.setState(record);
  }
}

export function createGeofenceStore(account: Account): GeofenceStore {
  return new GeofenceStore(account);
}
