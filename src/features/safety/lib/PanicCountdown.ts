import { createStore } from 'zustand';

import { HOUR_MS, SECOND_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import { createContactBook } from './ContactBook';
import { getExpiryTime, PANIC_DURATION_MINUTES } from './shares';
import { createShareTracker, type ShareTracker } from './ShareTracker';

export const COUNTDOWN_SECONDS = 5;
const COUNTDOWN_MS = COUNTDOWN_SECONDS * SECOND_MS;

/** A running panic keeps its link, which contacts may have open, while this much is left. */
const MIN_REUSE_TIME_MS = HOUR_MS;

/** Counts against a deadline, so a paused timer cannot lose a panic. */
export class PanicCountdown {
  /** `secondsLeft` is null while no countdown runs. */
  readonly store = createStore<{ secondsLeft: number | null }>(() => ({
    secondsLeft: null,
  }));

  private readonly tracker: ShareTracker;
  private deadline: number | null = null;
  private tickTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly account: Account) {
    this.tracker = account.getService(createShareTracker);
    account.onResume(() => this.tick());
    account.onClose(() => clearTimeout(this.tickTimer));
  }

  start(): void {
    if (this.deadline === null) {
      this.deadline = Date.now() + COUNTDOWN_MS;
      this.tracker.setPanicPending(true);
      this.tick();
    }
  }

  cancel(): void {
    clearTimeout(this.tickTimer);
    this.deadline = null;
    this.tracker.setPanicPending(false);
    this.store.setState({ secondsLeft: null });
  }

  private tick(): void {
    if (this.deadline === null) {
      return;
    }
    // The clock may have been set back.
    this.deadline = Math.min(this.deadline, Date.now() + COUNTDOWN_MS);
    const remainingMs = this.deadline - Date.now();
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
      () => this.tick(),
      remainingMs % SECOND_MS || SECOND_MS,
    );
  }

  private startPanic(): void {
    const recipients = this.account.getService(createContactBook).getContacts();
    const runningPanic = this.tracker
      .getRunningShares()
      .find(
        share =>
          share.kind === 'panic' &&
          getExpiryTime(share) - Date.now() >= MIN_REUSE_TIME_MS,
      );
    if (runningPanic) {
      this.tracker.renewText(runningPanic.id, recipients);
    } else {
      this.tracker.startShare({
        kind: 'panic',
        durationMinutes: PANIC_DURATION_MINUTES,
        recipients,
      });
    }
    this.account.gateways.haptics.trigger('warning');
  }
}

export function createPanicCountdown(account: Account): PanicCountdown {
  return new PanicCountdown(account);
}
