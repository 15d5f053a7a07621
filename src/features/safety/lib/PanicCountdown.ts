import { createStore } from 'zustand';

import { runDetached } from '../../../lib/logError';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import type {
  StoredValue,
  StoredValueDefinition,
} from '../../../storage/StoredValue';
import { composeText } from './composeText';
import { getTrustedContacts } from './ContactBook';
import { createPositionTracker } from './PositionTracker';
import { getExpiryTime, PANIC_DURATION_MINUTES } from './shares';
import { buildPanicTextWithoutLink } from './shareText';
import { createShareTracker, type ShareTracker } from './ShareTracker';

export const COUNTDOWN_SECONDS = 5;
const COUNTDOWN_MS = COUNTDOWN_SECONDS * SECOND_MS;

/** A running panic keeps its link, which contacts may have open, while this much is left. */
const MIN_REUSE_TIME_MS = HOUR_MS;

/** Epoch milliseconds; null while no countdown runs. */
const storedDeadline: StoredValueDefinition<number | null> = {
  name: 'panicDeadline',
  initialValue: null,
};

/**
 * Counts against a stored deadline, so that neither a paused timer nor a
 * restart loses a panic.
 */
export class PanicCountdown {
  /** `secondsLeft` is null while no countdown runs. */
  readonly store = createStore<{ secondsLeft: number | null }>(() => ({
    secondsLeft: null,
  }));

  private readonly tracker: ShareTracker;
  private readonly deadline: StoredValue<number | null>;
  private tickTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly account: Account) {
    this.tracker = account.getService(createShareTracker);
    this.deadline = account.storage.open(storedDeadline);
    account.onResume(() => this.checkDeadline());
    account.onClose(() => this.handleAccountClose());
    this.finishInterruptedCountdown();
  }

  isRunning(): boolean {
    return this.deadline.get() !== null;
  }

  start(): void {
    if (!this.isRunning()) {
      this.setDeadline(Date.now() + COUNTDOWN_MS);
      this.tracker.setPanicPending(true);
      this.checkDeadline();
    }
  }

  cancel(): void {
    clearTimeout(this.tickTimer);
    this.setDeadline(null);
    this.tracker.setPanicPending(false);
    this.store.setState({ secondsLeft: null });
  }

  /** Starts the panic unless it would have expired by now. */
  private finishInterruptedCountdown(): void {
    const deadline = this.deadline.get();
    if (deadline === null) {
      return;
    }
    if (Date.now() - deadline < PANIC_DURATION_MINUTES * MINUTE_MS) {
      this.startPanic();
    }
    this.setDeadline(null);
  }

  /** A session can end mid-countdown. The text needs none. */
  private handleAccountClose(): void {
    clearTimeout(this.tickTimer);
    if (!this.isRunning()) {
      return;
    }
    const { account } = this;
    runDetached(
      'Offering the panic text',
      composeText(
        account.gateways,
        getTrustedContacts(account),
        buildPanicTextWithoutLink(
          account.getService(createPositionTracker).getFix(),
        ),
      ),
    );
  }

  private setDeadline(deadline: number | null): void {
    runDetached('Storing the panic deadline', this.deadline.set(deadline));
  }

  private checkDeadline(): void {
    const deadline = this.deadline.get();
    if (deadline === null) {
      return;
    }
    const remainingMs = deadline - Date.now();
    if (remainingMs > COUNTDOWN_MS) {
      // The clock was set back.
      this.setDeadline(Date.now() + COUNTDOWN_MS);
      return this.checkDeadline();
    }
    if (remainingMs <= 0) {
      this.startPanic();
      this.cancel();
      return;
    }
    const secondsLeft = Math.ceil(remainingMs / SECOND_MS);
    if (secondsLeft !== this.store.getState().secondsLeft) {
      this.account.gateways.haptics.trigger('heavyImpact');
      this.store.setState({ secondsLeft });
    }
    clearTimeout(this.tickTimer);
    this.tickTimer = setTimeout(
      () => this.checkDeadline(),
      remainingMs % SECOND_MS || SECOND_MS,
    );
  }

  private startPanic(): void {
    const runningPanic = this.tracker
      .getRunningShares()
      .find(
        share =>
          share.kind === 'panic' &&
          getExpiryTime(share) - Date.now() >= MIN_REUSE_TIME_MS,
      );
    if (runningPanic) {
      this.tracker.renewText(runningPanic);
    } else {
      this.tracker.startShare({
        kind: 'panic',
        durationMinutes: PANIC_DURATION_MINUTES,
        recipients: getTrustedContacts(this.account),
      });
    }
    this.account.gateways.haptics.trigger('warning');
  }
}

export function createPanicCountdown(account: Account): PanicCountdown {
  return new PanicCountdown(account);
}
