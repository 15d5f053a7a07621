import { logError } from '../../../lib/logError';
import type { Account } from '../../../session/Account';

export const SYNC_RETRY_DELAY_MS = 10_000;

/**
 * Runs `synchronize` one call at a time: on request, on each return to the
 * foreground or the network, and after a delay when it failed.
 */
export class SyncLoop {
  private isRunning = false;
  private isRequested = false;
  private isClosed = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    account: Account,
    private readonly description: string,
    private readonly synchronize: () => Promise<void>,
  ) {
    account.onResume(() => this.requestRun());
    account.onClose(() => {
      this.isClosed = true;
      clearTimeout(this.retryTimer);
    });
  }

  requestRun(): void {
    this.isRequested = true;
    if (!this.isRunning) {
      void this.runWhileRequested();
    }
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRequested && !this.isClosed) {
      this.isRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.synchronize();
      } catch (error) {
        logError(this.description, error);
        this.scheduleRetry();
      }
    }
    this.isRunning = false;
  }

  private scheduleRetry(): void {
    if (!this.isClosed) {
      this.retryTimer = setTimeout(
        () => this.requestRun(),
        SYNC_RETRY_DELAY_MS,
      );
    }
  }
}
