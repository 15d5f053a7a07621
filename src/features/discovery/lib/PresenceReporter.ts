import { createStore } from 'zustand';

import { ApiError } from '../../../api/ApiError';
import type { City } from '../../../api/cities';
import { updatePresence } from '../../../api/discovery';
import type { Coordinates, LocationFix } from '../../../gateways';
import { SECOND_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import {
  createGeofenceStore,
  type GeofenceStore,
} from '../../geofences/lib/GeofenceStore';
import {
  buildReport,
  hasMoved,
  isReportDue,
  REPORT_DISTANCE_METERS,
  type PresenceReport,
} from './presenceReport';

/** At most 6 requests a minute, against the server's limit of 10. */
const MIN_REQUEST_INTERVAL_MS = 10 * SECOND_MS;
const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const MAX_ACCURACY_METERS = 100;
const FIX_TIMEOUT_MS = 20 * SECOND_MS;
/** Smaller changes are GPS noise, which would shake the map. */
const MIN_POSITION_CHANGE_METERS = 10;

export type FixStatus = 'searching' | 'usable' | 'imprecise' | 'unavailable';

export interface PresenceState {
  fixStatus: FixStatus;
  /** The position of the latest usable fix. */
  position: Coordinates | null;
  /** The last confirmed report; null while the server is not known to hold one. */
  report: PresenceReport | null;
  /** Whether the last report sent had `insideGeofence` and was confirmed. */
  isConcealed: boolean;
  /** The count of confirmed reports that may have changed who is nearby. */
  moveCount: number;
  city: City | null;
  /** The failure of the latest request. */
  error: unknown;
}

/** Keeps the member's presence current while the app is in the foreground. */
export class PresenceReporter {
  readonly store = createStore<PresenceState>(() => ({
    fixStatus: 'searching',
    position: null,
    report: null,
    isConcealed: false,
    moveCount: 0,
    city: null,
    error: null,
  }));

  private readonly geofenceStore: GeofenceStore;
  private stopWatch: (() => void) | null = null;
  private watchStartedAt = 0;
  private fix: LocationFix | null = null;
  private hasFixFailed = false;
  /** Never rejects. */
  private pendingRequest: Promise<void> | null = null;
  /** A timer, because a deadline would break when the device's clock is set. */
  private throttleTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly account: Account) {
    this.geofenceStore = account.getService(createGeofenceStore);
  }

  /** Returns the function that stops reporting. */
  start(): () => void {
    const { gateways, permissions } = this.account;
    const unsubscribers = [
      gateways.appState.onChange(() => this.updateWatch()),
      permissions.store.subscribe(() => this.updateWatch()),
      this.geofenceStore.store.subscribe(() => this.reportIfDue()),
    ];
    const stop = (): void => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      this.stopWatch?.();
    };
    this.account.onClose(() => {
      stop();
      this.clearThrottle();
    });
    this.updateWatch();
    return stop;
  }

  /** For `presence_required`: the server no longer holds the last report. */
  discardReport(): void {
    this.store.setState({ report: null });
    this.reportIfDue();
  }

  /**
   * Sends a due report without waiting for the throttle, and rejects if it
   * fails. For a member's action that makes the server's presence unsafe.
   */
  async flushReport(): Promise<void> {
    // Concurrent requests could be applied in either order.
    while (this.pendingRequest) {
      await this.pendingRequest;
    }
    const report = this.buildDueReport();
    if (report) {
      await this.startRequest(report);
    }
  }

  /** The current fix, if it is recent and precise. */
  getUsableFix(): LocationFix | null {
    return this.getFixStatus() === 'usable' ? this.fix : null;
  }

  private updateWatch(): void {
    const { gateways, permissions } = this.account;
    const shouldWatch =
      gateways.appState.isForeground() &&
      permissions.getStatus('location') === 'granted';
    if (!shouldWatch) {
      this.stopWatch?.();
    } else if (!this.stopWatch) {
      this.startWatch();
    }
  }

  private startWatch(): void {
    this.watchStartedAt = Date.now();
    const unsubscribe = this.account.gateways.location.watchPosition({
      onFix: fix => this.handleFix(fix),
      onFailure: () => this.handleFix(null),
    });
    const timer = setInterval(() => this.evaluateFix(), SECOND_MS);
    this.stopWatch = () => {
      unsubscribe();
      clearInterval(timer);
      this.stopWatch = null;
      this.fix = null;
      this.hasFixFailed = false;
      this.store.setState({ fixStatus: 'searching' });
    };
  }

  private handleFix(fix: LocationFix | null): void {
    this.fix = fix;
    this.hasFixFailed = fix === null;
    this.evaluateFix();
  }

  private getFixStatus(): FixStatus {
    const now = Date.now();
    const isRecent = this.fix && now - this.fix.recordedAt <= MAX_FIX_AGE_MS;
    const isPrecise =
      this.fix && this.fix.accuracyMeters <= MAX_ACCURACY_METERS;
    if (isRecent && isPrecise) {
      return 'usable';
    }
    // A receiver's first fixes are often cached or coarse.
    const isWarmingUp =
      !this.stopWatch || now - this.watchStartedAt < FIX_TIMEOUT_MS;
    if (isWarmingUp && !this.hasFixFailed) {
      return 'searching';
    }
    return isRecent ? 'imprecise' : 'unavailable';
  }

  private evaluateFix(): void {
    const state = this.store.getState();
    const fixStatus = this.getFixStatus();
    const fix = this.getUsableFix();
    const position =
      fix && hasMoved(state.position, fix, MIN_POSITION_CHANGE_METERS)
        ? { lat: fix.lat, lon: fix.lon }
        : state.position;
    if (fixStatus !== state.fixStatus || position !== state.position) {
      this.store.setState({ fixStatus, position });
    }
    this.reportIfDue();
  }

  /** Null without a usable fix, or before the geofences have loaded. */
  private buildDueReport(): PresenceReport | null {
    const fix = this.getUsableFix();
    const geofenceState = this.geofenceStore.store.getState();
    if (!fix || geofenceState.status !== 'loaded') {
      return null;
    }
    const { usesGeofences } = this.account.me.get();
    const report = buildReport(fix, geofenceState, usesGeofences);
    const { report: previous, isConcealed } = this.store.getState();
    return isReportDue(report, previous, isConcealed) ? report : null;
  }

  private reportIfDue(): void {
    const report = this.buildDueReport();
    const canSend =
      this.pendingRequest === null &&
      this.throttleTimer === null &&
      this.account.gateways.connectivity.isOnline();
    if (report && canSend) {
      void this.startRequest(report);
    }
  }

  /** A failure is stored in `error`, whether or not the caller awaits it. */
  private startRequest(report: PresenceReport): Promise<void> {
    this.startThrottle(MIN_REQUEST_INTERVAL_MS);
    const request = this.sendReport(report);
    this.pendingRequest = request
      .catch(error => this.handleFailure(error))
      .finally(() => (this.pendingRequest = null));
    return request;
  }

  private async sendReport(report: PresenceReport): Promise<void> {
    const { position, insideGeofence, hasGeofences } = report;
    if (!insideGeofence) {
      // The server may apply a request whose response is lost.
      this.store.setState({ isConcealed: false });
    }
    const { city } = await updatePresence(this.account.http, {
      ...position,
      insideGeofence,
      hasGeofences,
    });
    this.store.setState(({ report: previous, moveCount }) => {
      const isMove =
        previous &&
        hasMoved(previous.position, position, REPORT_DISTANCE_METERS);
      return {
        report,
        isConcealed: insideGeofence,
        city,
        error: null,
        moveCount: isMove ? moveCount + 1 : moveCount,
      };
    });
  }

  /** The report stays due, so it is repeated when the throttle ends. */
  private handleFailure(error: unknown): void {
    this.store.setState({ error });
    if (error instanceof ApiError && error.retryAfterSeconds) {
      const retryAfterMs = error.retryAfterSeconds * SECOND_MS;
      this.startThrottle(Math.max(retryAfterMs, MIN_REQUEST_INTERVAL_MS));
    }
  }

  private startThrottle(durationMs: number): void {
    this.clearThrottle();
    this.throttleTimer = setTimeout(() => {
      this.throttleTimer = null;
      this.reportIfDue();
    }, durationMs);
  }

  private clearThrottle(): void {
    clearTimeout(this.throttleTimer ?? undefined);
    this.throttleTimer = null;
  }
}

export function createPresenceReporter(account: Account): PresenceReporter {
  return new PresenceReporter(account);
}
