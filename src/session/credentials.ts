import { isRetryable } from '../api/ApiError';
import type { HttpClient } from '../api/httpClient';
import { revokeSession } from '../api/session';
import type { TokenPair } from '../api/types';
import type { SecureStorageGateway } from '../gateways';
import { logError } from '../lib/logError';

const CREDENTIALS_KEY = 'credentials.v1';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens.v1';

export interface Credentials {
  accountId: string;
  tokens: TokenPair;
}

/** The session's entries in the platform keystore. */
export class CredentialStore {
  constructor(private readonly secureStorage: SecureStorageGateway) {}

  async load(): Promise<Credentials | null> {
    const json = await this.secureStorage.getItem(CREDENTIALS_KEY);
    return json === null ? null : JSON.parse(json);
  }

  save(credentials: Credentials): Promise<void> {
    const json = JSON.stringify(credentials);
    return this.secureStorage.setItem(CREDENTIALS_KEY, json);
  }

  remove(): Promise<void> {
    return this.secureStorage.removeItem(CREDENTIALS_KEY);
  }

  /** Keeps `refreshToken` until the server has ended its session. */
  async queueRevocation(refreshToken: string): Promise<void> {
    await this.saveUnrevokedTokens([
      ...(await this.loadUnrevokedTokens()),
      refreshToken,
    ]);
  }

  /** Rejects at the first retryable failure, and keeps the remaining tokens. */
  async sendRevocations(http: HttpClient): Promise<void> {
    for (const refreshToken of await this.loadUnrevokedTokens()) {
      try {
        await revokeSession(http, refreshToken);
      } catch (error) {
        if (isRetryable(error)) {
          throw error;
        }
        logError('Revoking a session', error);
      }
      const tokens = await this.loadUnrevokedTokens();
      await this.saveUnrevokedTokens(
        tokens.filter(token => token !== refreshToken),
      );
    }
  }

  private async loadUnrevokedTokens(): Promise<string[]> {
    const json = await this.secureStorage.getItem(UNREVOKED_TOKENS_KEY);
    return JSON.parse(json ?? '[]');
  }

  private saveUnrevokedTokens(tokens: string[]): Promise<void> {
    const json = JSON.stringify(tokens);
    return this.secureStorage.setItem(UNREVOKED_TOKENS_KEY, json);
  }
}
