import { createStore } from 'zustand';

import type { Gateways, PermissionName, PermissionStatus } from '../gateways';
import { runDetached } from '../lib/logError';

const PERMISSION_NAMES: PermissionName[] = [
  'location',
  'contacts',
  'camera',
  'notifications',
];

/** The current status of each permission, shared by screens and services. */
export class PermissionMonitor {
  readonly store = createStore<Record<PermissionName, PermissionStatus>>(
    () => ({
      location: 'requestable',
      contacts: 'requestable',
      camera: 'requestable',
      notifications: 'requestable',
    }),
  );

  constructor(private readonly gateways: Gateways) {
    gateways.appState.onChange(isForeground => {
      if (isForeground) {
        runDetached('Checking permissions', this.refresh());
      }
    });
  }

  getStatus(name: PermissionName): PermissionStatus {
    return this.store.getState()[name];
  }

  /** Shows the system prompt, if the system still allows one. */
  async request(name: PermissionName): Promise<PermissionStatus> {
    const status = await this.gateways.permissions.requestPermission(name);
    this.store.setState({ [name]: status });
    return status;
  }

  async refresh(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map(name => this.checkPermission(name)));
  }

  private async checkPermission(name: PermissionName): Promise<void> {
    const status = await this.gateways.permissions.checkPermission(name);
    // Android's check reports a blocked permission as requestable.
    if (status !== 'requestable' || this.getStatus(name) !== 'blocked') {
      this.store.setState({ [name]: status });
    }
  }
}
