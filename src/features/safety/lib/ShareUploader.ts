import { hasErrorCode } from '../../../api/ApiError';
import {
  createShare,
  deleteShare,
  updateShareLocation,
  type ServerShare,
} from '../../../api/safety';
import type { LocationFix } from '../../../gateways';
import { MINUTE_MS, SECOND_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import type { StoredValue } from '../../../storage/StoredValue';
import { createPositionTracker, type PositionTracker } from './PositionTracker';
import {
  isRunning,
  patchShare,
  storedShares,
  updateShares,
  type LocalShare,
} from './shares';
import { SyncLoop } from './SyncLoop';

/** Just under two of Android's 5 s fix intervals. */
const LOCATION_UPLOAD_INTERVAL_MS = 9 * SECOND_MS;

/** The server's expiry trails the device's by the registration's latency. */
const EXPIRY_TOLERANCE_MS = MINUTE_MS;

/** Brings the server up to date with the stored shares and the position. */
export class ShareUploader {
  private readonly shares: StoredValue<LocalShare[]>;
  private readonly positions: PositionTracker;
  private readonly syncLoop: SyncLoop;
  private readonly sentFixes = new Map<string, LocationFix>();
  private fixRequestedAt = 0;

  constructor(private readonly account: Account) {
    this.shares = account.storage.open(storedShares);
    this.positions = account.getService(createPositionTracker);
    this.syncLoop = new SyncLoop(account, 'Syncing location shares', () =>
      this.synchronize(),
    );
    // Fixes drive the uploads, because iOS may not run timers in the background.
    account.onClose(this.positions.store.subscribe(() => this.handleFix()));
  }

  requestSync(): void {
    this.syncLoop.requestRun();
  }

  private handleFix(): void {
    const elapsedMs = Math.abs(Date.now() - this.fixRequestedAt);
    const isDue = elapsedMs >= LOCATION_UPLOAD_INTERVAL_MS;
    if (isDue && this.shares.get().length > 0) {
      this.fixRequestedAt = Date.now();
      this.requestSync();
    }
  }

  /** Shares sync concurrently, so that one's failure does not block another. */
  private async synchronize(): Promise<void> {
    const results = await Promise.allSettled(
      this.shares.get().map(share => this.synchronizeShare(share)),
    );
    for (const result of results) {
      if (result.status === 'rejected') {
        throw result.reason;
      }
    }
  }

  private async synchronizeShare(share: LocalShare): Promise<void> {
    if (share.status === 'stopped') {
      await deleteShare(this.account.http, share.id);
      // It registers too, so that its link says "ended", not "waiting".
      if (!share.isRegistered) {
        await this.registerShare(share);
      }
      this.removeShare(share.id);
    } else if (isRunning(share)) {
      if (!share.isRegistered) {
        await this.registerShare(share);
      }
      await this.uploadFix(share.id);
    } else {
      await this.confirmExpiry(share);
    }
  }

  /** The device's clock may have jumped forward, so the server's decides. */
  private async confirmExpiry(share: LocalShare): Promise<void> {
    const { active, remainingSeconds } = await this.registerShare(share);
    if (this.findShare(share.id)?.status === 'stopped') {
      return;
    }
    const remainingMs = remainingSeconds * SECOND_MS;
    if (active && remainingMs > EXPIRY_TOLERANCE_MS) {
      const startedAt =
        Date.now() + remainingMs - share.durationMinutes * MINUTE_MS;
      updateShares(
        this.account,
        patchShare(share.id, { status: 'running', startedAt }),
      );
    } else {
      this.removeShare(share.id);
    }
  }

  /** Idempotent: for a registered share it only returns the server's state. */
  private async registerShare(share: LocalShare): Promise<ServerShare> {
    const serverShare = await createShare(this.account.http, {
      id: share.id,
      token: share.token,
      kind: share.kind,
      durationMinutes: share.durationMinutes,
      elapsedSeconds: getSecondsSince(share.startedAt),
      contactIds: share.recipients.map(contact => contact.id),
      policeNumber: share.policeNumber,
    });
    updateShares(this.account, patchShare(share.id, { isRegistered: true }));
    return serverShare;
  }

  private async uploadFix(shareId: string): Promise<void> {
    const { http, gateways } = this.account;
    const batteryPercent = await gateways.deviceInfo.getBatteryPercent();
    const fix = this.positions.getFix();
    const share = this.findShare(shareId);
    // The member may have pressed Stop while the share was registering.
    if (
      !fix ||
      fix === this.sentFixes.get(shareId) ||
      !share ||
      !isRunning(share)
    ) {
      return;
    }
    try {
      await updateShareLocation(http, shareId, {
        lat: fix.lat,
        lon: fix.lon,
        accuracyMeters: fix.accuracyMeters,
        recordedAt: new Date(fix.recordedAt).toISOString(),
        ageSeconds: getSecondsSince(fix.recordedAt),
        batteryPercent,
      });
    } catch (error) {
      if (hasErrorCode(error, 'share_ended')) {
        return this.removeShare(shareId);
      }
      throw error;
    }
    this.sentFixes.set(shareId, fix);
    updateShares(
      this.account,
      patchShare(shareId, {
        lastUpload: { sentAt: Date.now(), recordedAt: fix.recordedAt },
      }),
    );
  }

  private findShare(shareId: string): LocalShare | undefined {
    return this.shares.get().find(({ id }) => id === shareId);
  }

  private removeShare(shareId: string): void {
    this.sentFixes.delete(shareId);
    updateShares(this.account, shares =>
      shares.filter(share => share.id !== shareId),
    );
  }
}

function getSecondsSince(time: number): number {
  return Math.max(0, Math.round((Date.now() - time) / SECOND_MS));
}
