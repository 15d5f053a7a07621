import type { QueryClient } from '@tanstack/react-query';

import type { ApiError } from '../api/ApiError';
import { createAuthenticatedClient, type HttpClient } from '../api/httpClient';
import { fetchMe } from '../api/session';
import type { TokenManager } from '../api/TokenManager';
import type { Me } from '../api/types';
import type { AppConfig } from '../config/appConfig';
import type { Gateways } from '../gateways';
import { runDetached } from '../lib/logError';
import type { ScopedStorage } from '../storage/ScopedStorage';
import type {
  StoredValue,
  StoredValueDefinition,
} from '../storage/StoredValue';
import type { PermissionMonitor } from './PermissionMonitor';
import { createQueryClient } from './queryClient';
import { subscribeToResume } from './resume';

/** What exists whether or not a member is signed in. */
export interface Device {
  config: AppConfig;
  gateways: Gateways;
  permissions: PermissionMonitor;
}

/** Builds a feature's long-lived object; see `Account.getService`. */
export type ServiceFactory<T> = (account: Account) => T;

export const storedMe: StoredValueDefinition<Me | null> = {
  name: 'me',
  initialValue: null,
};

interface AccountOptions {
  device: Device;
  me: Me;
  storage: ScopedStorage;
  tokens: TokenManager;
  onBanned(): void;
}

/**
 * Everything that belongs to the signed-in member. It lives outside React,
 * because Android destroys the view tree while a live share keeps running.
 */
export class Account implements Device {
  readonly id: string;
  readonly config: AppConfig;
  readonly gateways: Gateways;
  readonly permissions: PermissionMonitor;
  readonly storage: ScopedStorage;
  readonly tokens: TokenManager;
  readonly http: HttpClient;
  readonly queryClient: QueryClient;
  /** The server's last answer to `GET /me`. */
  readonly me: StoredValue<Me>;

  private readonly onBanned: () => void;
  private readonly services = new Map<ServiceFactory<unknown>, unknown>();
  private readonly cleanups: (() => void)[] = [];
  private meRevision = 0;

  constructor({ device, me, storage, tokens, onBanned }: AccountOptions) {
    this.id = me.id;
    this.config = device.config;
    this.gateways = device.gateways;
    this.permissions = device.permissions;
    this.storage = storage;
    this.tokens = tokens;
    this.onBanned = onBanned;
    this.http = createAuthenticatedClient(this.config.apiUrl, tokens, error =>
      this.handleApiError(error),
    );
    this.queryClient = createQueryClient(storage, this.gateways.connectivity);
    this.me = storage.open(storedMe) as StoredValue<Me>;
    this.setMe(me);
    this.onResume(() => runDetached('Refreshing /me', this.refreshMe()));
  }

  /** Creates the service on first use; it lasts until the account closes. */
  getService<T>(createService: ServiceFactory<T>): T {
    if (!this.services.has(createService)) {
      this.services.set(createService, createService(this));
    }
    return this.services.get(createService) as T;
  }

  /** Takes fields that the server has confirmed. */
  setMe(changes: Partial<Me>): void {
    this.meRevision += 1;
    runDetached(
      'Storing /me',
      this.me.update(me => ({ ...me, ...changes })),
    );
  }

  async refreshMe(): Promise<void> {
    const revision = this.meRevision;
    const me = await fetchMe(this.http);
    // A change confirmed during the request may be newer than the response.
    if (revision === this.meRevision) {
      this.setMe(me);
    }
  }

  /** Applies an error that concerns the whole account, from HTTP or the socket. */
  handleApiError({ code }: Pick<ApiError, 'code'>): void {
    if (code === 'account_banned') {
      this.onBanned();
    } else if (code === 'account_ineligible') {
      this.setMe({ status: 'ineligible' });
    }
  }

  /** Calls `listener` on each return to the foreground or to the network. */
  onResume(listener: () => void): void {
    this.onClose(subscribeToResume(this.gateways, listener));
  }

  onClose(cleanup: () => void): void {
    this.cleanups.push(cleanup);
  }

  close(): void {
    this.storage.close();
    this.cleanups.splice(0).forEach(cleanup => cleanup());
    this.queryClient.clear();
  }
}
