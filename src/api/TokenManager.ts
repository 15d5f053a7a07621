import type { TokenPair } from './types';

/** Holds one session's tokens. HTTP and the socket share its single refresh. */
export class TokenManager {
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private tokens: TokenPair,
    private readonly exchangeToken: (refresh: string) => Promise<TokenPair>,
  ) {}

  getAccessToken(): string {
    return this.tokens.access;
  }

  getRefreshToken(): string {
    return this.tokens.refresh;
  }

  /**
   * Resolves to an access token other than `refusedToken`. Callers that were
   * refused with the same token cause one request between them.
   */
  async refreshAccessToken(refusedToken: string): Promise<string> {
    if (refusedToken !== this.tokens.access) {
      return this.tokens.access;
    }
    this.pendingRefresh ??= this.replaceTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async replaceTokens(): Promise<string> {
    this.tokens = await this.exchangeToken(this.tokens.refresh);
    return this.tokens.access;
  }
}
