import { v4 as createUuid } from 'uuid';

import type { BackgroundNotice } from '../../../gateways';
import { runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import type { StoredValue } from '../../../storage/StoredValue';
import { composeText } from './composeText';
import { getTrustedContacts } from './ContactBook';
import { getEmergencyNumbers } from './emergencyNumbers';
import { createPositionTracker, type PositionTracker } from './PositionTracker';
import {
  createShareToken,
  getExpiryTime,
  isRunning,
  patchShare,
  storedShares,
  updateShares,
  type LocalShare,
} from './shares';
import { buildShareText } from './shareText';
import { ShareUploader } from './ShareUploader';

const NOTICES = {
  share: {
    title: 'Sharing your live location',
    body: 'Anyone with your link can see where you are.',
    canStopWhileLocked: true,
  },
  countdown: {
    title: 'Panic is about to start',
    body: 'Open Nearish to cancel.',
    canStopWhileLocked: false,
  },
  panic: {
    title: 'Panic is on',
    body: 'Open Nearish to send your text or to stop.',
    canStopWhileLocked: false,
  },
} satisfies Record<string, BackgroundNotice>;

/** Starts, stops and expires this device's shares. Never awaits the network. */
export class ShareTracker {
  private readonly shares: StoredValue<LocalShare[]>;
  private readonly positions: PositionTracker;
  private readonly uploader: ShareUploader;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;
  private isPanicPending = false;

  constructor(private readonly account: Account) {
    const { backgroundLocation } = account.gateways;
    this.shares = account.storage.open(storedShares);
    this.positions = account.getService(createPositionTracker);
    this.uploader = new ShareUploader(account);

    account.onClose(this.shares.subscribe(() => this.reconcile()));
    account.onClose(this.positions.store.subscribe(() => this.expireShares()));
    account.onClose(
      backgroundLocation.onStopRequest(() => this.stopShares('share')),
    );
    account.onClose(() => clearTimeout(this.expiryTimer));
    account.onResume(() => {
      this.expireShares();
      this.offerPendingTexts();
    });
    this.expireShares();
    this.reconcile();
    this.uploader.requestSync();
    this.offerPendingTexts();
  }

  getRunningShares(): LocalShare[] {
    return this.shares.get().filter(isRunning);
  }

  /** Starts background tracking ahead of a panic, while the app is in front. */
  setPanicPending(isPending: boolean): void {
    this.isPanicPending = isPending;
    this.reconcile();
  }

  startShare(
    options: Pick<LocalShare, 'kind' | 'durationMinutes' | 'recipients'>,
  ): void {
    const { regional, local } = getEmergencyNumbers(
      this.account.gateways.deviceInfo,
    );
    const share: LocalShare = {
      ...options,
      id: createUuid(),
      token: createShareToken(),
      policeNumber: (local ?? regional).number,
      startedAt: Date.now(),
      status: 'running',
      isRegistered: false,
      lastUpload: null,
      textStatus: 'notOffered',
    };
    updateShares(this.account, shares => [share, ...shares]);
    this.uploader.requestSync();
    this.offerPendingTexts();
  }

  /** Offers the text again. A panic's goes to the current trusted contacts. */
  renewText(share: LocalShare): void {
    const recipients =
      share.kind === 'panic'
        ? getTrustedContacts(this.account)
        : share.recipients;
    updateShares(
      this.account,
      patchShare(share.id, { recipients, textStatus: 'notOffered' }),
    );
    this.offerPendingTexts();
  }

  stopShare(shareId: string): void {
    updateShares(this.account, patchShare(shareId, { status: 'stopped' }));
    this.uploader.requestSync();
  }

  stopShares(kind: LocalShare['kind']): void {
    this.getRunningShares()
      .filter(share => share.kind === kind)
      .forEach(share => this.stopShare(share.id));
  }

  buildText(share: LocalShare): string {
    return buildShareText({
      share,
      apiUrl: this.account.config.apiUrl,
      fix: this.positions.getFix(),
    });
  }

  /** The composer cannot open in the background, so it waits for the foreground. */
  private offerPendingTexts(): void {
    const share = this.getRunningShares().find(
      ({ textStatus }) => textStatus === 'notOffered',
    );
    if (share && this.account.gateways.appState.isForeground()) {
      runDetached('Offering the share text', this.offerText(share));
    }
  }

  private async offerText(share: LocalShare): Promise<void> {
    updateShares(
      this.account,
      patchShare(share.id, { textStatus: 'composerOpened' }),
    );
    const isOpened = await composeText(
      this.account.gateways,
      share.recipients,
      this.buildText(share),
    );
    if (!isOpened) {
      updateShares(
        this.account,
        patchShare(share.id, { textStatus: 'composerUnavailable' }),
      );
    }
  }

  private expireShares(): void {
    for (const share of this.shares.get()) {
      if (share.status === 'running' && !isRunning(share)) {
        updateShares(this.account, patchShare(share.id, { status: 'expired' }));
        this.uploader.requestSync();
      }
    }
  }

  private reconcile(): void {
    const shares = this.getRunningShares();
    this.positions.setBackgroundNotice(this.selectNotice(shares));

    clearTimeout(this.expiryTimer);
    if (shares.length > 0) {
      const delayMs = Math.min(...shares.map(getExpiryTime)) - Date.now();
      this.expiryTimer = setTimeout(() => {
        this.expireShares();
        this.reconcile();
      }, delayMs);
    }
  }

  private selectNotice(shares: LocalShare[]): BackgroundNotice | null {
    if (shares.some(share => share.kind === 'panic')) {
      return NOTICES.panic;
    }
    if (this.isPanicPending) {
      return NOTICES.countdown;
    }
    return shares.length > 0 ? NOTICES.share : null;
  }
}

export function createShareTracker(account: Account): ShareTracker {
  return new ShareTracker(account);
}
