import { createStore } from 'zustand';

import type {
  BackgroundNotice,
  LocationFailure,
  LocationFix,
  PermissionStatus,
} from '../../../gateways';
import { logError, runDetached } from '../../../lib/logError';
import { MINUTE_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

/** Lets a panic without a current fix send the last one, with its age. */
const storedLastFix: StoredValueDefinition<LocationFix | null> = {
  name: 'lastFix',
  initialValue: null,
};

interface PositionState {
  fix: LocationFix | null;
  /** The system refused to track in the background. */
  hasBackgroundFailed: boolean;
}

/** Follows the position in the foreground, and in the background on request. */
export class PositionTracker {
  readonly store = createStore<PositionState>(() => ({
    fix: null,
    hasBackgroundFailed: false,
  }));

  private requestedNotice: BackgroundNotice | null = null;
  private shownNotice: BackgroundNotice | null = null;
  private stopWatching: (() => void) | null = null;
  private lastFailure: LocationFailure | null = null;
  private isClosed = false;

  constructor(private readonly account: Account) {
    this.store.setState({ fix: account.storage.open(storedLastFix).get() });
    account.onClose(account.gateways.appState.onChange(() => this.reconcile()));
    account.onClose(
      account.permissions.store.subscribe(() => this.reconcile()),
    );
    account.onClose(account.me.subscribe(() => this.reconcile()));
    account.onClose(() => {
      this.isClosed = true;
      this.reconcile();
    });
    this.reconcile();
  }

  getFix(): LocationFix | null {
    return this.store.getState().fix;
  }

  /** Tracks in the background under `notice`; null ends that. */
  setBackgroundNotice(notice: BackgroundNotice | null): void {
    this.requestedNotice = notice;
    this.reconcile();
  }

  private reconcile(): void {
    const { appState, location } = this.account.gateways;
    const permission = this.account.permissions.getStatus('location');
    // The server takes no position from a suspended member, who has no Stop.
    const isActive = this.account.me.get().status === 'active';
    const canTrack = !this.isClosed && isActive && allowsLocation(permission);
    this.showNotice(canTrack ? this.requestedNotice : null);

    if (canTrack && (appState.isForeground() || this.shownNotice)) {
      this.stopWatching ??= location.watchPosition({
        onFix: fix => this.handleFix(fix),
        onFailure: failure => this.handleFailure(failure),
      });
    } else {
      this.stopWatching?.();
      this.stopWatching = null;
    }
  }

  private showNotice(notice: BackgroundNotice | null): void {
    const { appState, backgroundLocation } = this.account.gateways;
    // Background tracking can be updated anywhere, but starts only in front.
    const canShow = appState.isForeground() || this.shownNotice !== null;
    if (notice === this.shownNotice || !canShow) {
      return;
    }
    const isUpdate = this.shownNotice !== null;
    this.shownNotice = notice;
    if (!notice) {
      runDetached('Stopping background location', backgroundLocation.stop());
      return;
    }
    backgroundLocation.start(notice).then(
      () => this.store.setState({ hasBackgroundFailed: false }),
      error => {
        logError('Starting background location', error);
        if (!isUpdate) {
          this.shownNotice = null;
          this.store.setState({ hasBackgroundFailed: true });
        }
      },
    );
  }

  /** The last fix stays, and every screen and text shows its age. */
  private handleFailure(failure: LocationFailure): void {
    if (failure !== this.lastFailure) {
      this.lastFailure = failure;
      logError('Watching the position', failure);
    }
  }

  private handleFix(fix: LocationFix): void {
    this.lastFailure = null;
    const knownAt = this.getFix()?.recordedAt ?? 0;
    // A known fix dated in the future means that the clock was set back.
    if (fix.recordedAt < knownAt && knownAt <= Date.now()) {
      return;
    }
    this.store.setState({ fix });

    const lastFix = this.account.storage.open(storedLastFix);
    const storedAt = lastFix.get()?.recordedAt ?? 0;
    if (Math.abs(fix.recordedAt - storedAt) >= MINUTE_MS) {
      runDetached('Storing the last fix', lastFix.set(fix));
    }
  }
}

export function allowsLocation(permission: PermissionStatus): boolean {
  return permission === 'granted' || permission === 'limited';
}

export function createPositionTracker(account: Account): PositionTracker {
  return new PositionTracker(account);
}
