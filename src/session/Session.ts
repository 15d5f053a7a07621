import { createStore } from 'zustand';

import { ApiError, type ErrorCode } from '../api/ApiError';
import type { HttpClient } from '../api/httpClient';
import { fetchMe, refreshTokens } from '../api/session';
import { TokenManager } from '../api/TokenManager';
import type { Me, TokenPair } from '../api/types';
import { logError, runDetached } from '../lib/logError';
import { storedPickedImages } from '../storage/pickedImages';
import { ScopedStorage } from '../storage/ScopedStorage';
import { getGeofencesKey } from '../storage/secureKeys';
import { Account, storedMe, type Device } from './Account';
import { CredentialStore } from './credentials';
import { subscribeToResume } from './resume';

/** `expired` and `banned` are forced, and keep what is unsent. */
export type SignOutReason = 'requested' | 'deleted' | 'expired' | 'banned';

/** The codes with which the server refuses a refresh. */
const REFUSAL_REASONS: Partial<Record<ErrorCode, SignOutReason>> = {
  not_authenticated: 'expired',
  account_banned: 'banned',
  account_deleted: 'deleted',
};

export interface SessionState {
  account: Account | null;
  /** Why the last account closed, until the next sign-in. */
  signOutReason: SignOutReason | null;
}

/** Opens and closes the signed-in `Account`. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    account: null,
    signOutReason: null,
  }));

  private readonly credentials: CredentialStore;
  private pendingSignIn: Promise<void> | null = null;

  constructor(
    private readonly device: Device,
    private readonly publicHttp: HttpClient,
  ) {
    this.credentials = new CredentialStore(device.gateways.secureStorage);
    subscribeToResume(device.gateways, () => this.sendRevocations());
  }

  /** Reopens the stored account without waiting for the network. */
  async restore(): Promise<void> {
    this.sendRevocations();
    const credentials = await this.credentials.load();
    if (!credentials) {
      return;
    }
    const storage = await ScopedStorage.loadForAccount(credentials.accountId);
    const me = storage.open(storedMe).get();
    if (me) {
      const account = this.openAccount(me, storage, credentials.tokens);
      runDetached('Refreshing /me', account.refreshMe());
    }
  }

  /**
   * A form submitted twice opens one account: a replaced one would never close,
   * and its services would keep running after sign-out.
   */
  async signIn(tokens: TokenPair): Promise<void> {
    if (this.store.getState().account) {
      return;
    }
    this.pendingSignIn ??= this.loadAccount(tokens).finally(() => {
      this.pendingSignIn = null;
    });
    await this.pendingSignIn;
  }

  /** Works offline: the server is told once it can be reached. */
  async signOut(reason: SignOutReason): Promise<void> {
    const { account } = this.store.getState();
    if (!account) {
      return;
    }
    account.close();
    this.store.setState({ account: null, signOutReason: reason });

    const { imagePicker, notifications, secureStorage } = this.device.gateways;
    const isForced = reason === 'expired' || reason === 'banned';
    // The steps are independent, so that one failure leaves no other undone.
    const steps = [
      this.credentials.remove(),
      account.storage.erase({ keepUnsent: isForced }),
      notifications.cancelAllNotifications(),
    ];
    if (!isForced) {
      const images = account.storage.open(storedPickedImages).get();
      steps.push(...images.map(image => imagePicker.deleteImage(image)));
    }
    if (reason === 'requested') {
      steps.push(this.revokeSession(account));
    } else if (reason === 'deleted') {
      steps.push(secureStorage.removeItem(getGeofencesKey(account.id)));
    }
    await Promise.all(
      steps.map(step => step.catch(error => logError('Signing out', error))),
    );
  }

  private async revokeSession(account: Account): Promise<void> {
    await this.credentials.queueRevocation(account.tokens.getRefreshToken());
    this.sendRevocations();
  }

  private async loadAccount(tokens: TokenPair): Promise<void> {
    const me = await fetchMe(this.publicHttp, tokens.access);
    const storage = await ScopedStorage.loadForAccount(me.id);
    await this.credentials.save({ accountId: me.id, tokens });
    this.openAccount(me, storage, tokens);
  }

  private openAccount(
    me: Me,
    storage: ScopedStorage,
    tokens: TokenPair,
  ): Account {
    const account: Account = new Account({
      device: this.device,
      me,
      storage,
      tokens: new TokenManager(tokens, refreshToken =>
        this.exchangeToken(account, refreshToken),
      ),
      onBanned: () => this.forceSignOut(account, 'banned'),
    });
    this.store.setState({ account, signOutReason: null });
    return account;
  }

  private async exchangeToken(
    account: Account,
    refreshToken: string,
  ): Promise<TokenPair> {
    try {
      const tokens = await refreshTokens(this.publicHttp, refreshToken);
      if (this.isCurrent(account)) {
        // The stored refresh token stays valid, so a failed write loses nothing.
        const credentials = { accountId: account.id, tokens };
        runDetached('Storing tokens', this.credentials.save(credentials));
      }
      return tokens;
    } catch (error) {
      const reason = error instanceof ApiError && REFUSAL_REASONS[error.code];
      if (reason) {
        this.forceSignOut(account, reason);
      }
      throw error;
    }
  }

  /** A late response for an earlier account must not close the current one. */
  private forceSignOut(account: Account, reason: SignOutReason): void {
    if (this.isCurrent(account)) {
      runDetached('Signing out', this.signOut(reason));
    }
  }

  private isCurrent(account: Account): boolean {
    return this.store.getState().account === account;
  }

  private sendRevocations(): void {
    runDetached(
      'Revoking sessions',
      this.credentials.sendRevocations(this.publicHttp),
    );
  }
}
