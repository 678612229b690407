import { jwtDecode } from 'jwt-decode';

import type { Client } from '@Generated/client';
import { refreshTokens, revokeRefreshToken } from '@Generated/sdk.gen';
import type { TokenPair } from '@Generated/types.gen';

import { getErrorCode, type SessionEndCode, SessionEndedError } from './apiErrors';
import type { TokenStorage } from './tokenStorage';

const EXPIRY_MARGIN_MILLISECONDS = 30_000;

interface TokenSourceContext {
  storage: TokenStorage;
  publicClient: Client;
  getServerTime(): number;
  onSessionEnd(code: SessionEndCode): void;
}

/** Supplies the access tokens of one sign-in of one account, until that session ends. */
export class TokenSource {
  private tokens: TokenPair | undefined;
  private pendingRefresh: Promise<TokenPair> | undefined;

  /** With `endCode`, the session has already ended. */
  constructor(
    private readonly context: TokenSourceContext,
    private endCode?: SessionEndCode,
  ) {}

  /** Refreshes first if the token is expired or is `refusedToken`. Callers share one refresh. */
  async getAccessToken(refusedToken?: string): Promise<string> {
    this.assertActive();
    let tokens = this.tokens ?? (await this.loadTokens());
    if (tokens.accessToken === refusedToken || this.isExpired(tokens.accessToken)) {
      this.pendingRefresh ??= this.rotateTokens(tokens.refreshToken);
      tokens = await this.pendingRefresh;
    }
    return tokens.accessToken;
  }

  /** Returns the error that every later call throws. Only the first `code` counts. */
  endSession(code: SessionEndCode): SessionEndedError {
    if (this.endCode === undefined) {
      this.endCode = code;
      this.context.onSessionEnd(code);
    }
    return new SessionEndedError(this.endCode);
  }

  /** Deletes the stored tokens, then asks the server to revoke them. */
  async revokeTokens(): Promise<void> {
    const { storage, publicClient } = this.context;
    const { refreshToken } = await this.loadTokens();
    await storage.deleteTokens();
    await revokeRefreshToken({ client: publicClient, body: { refreshToken } });
  }

  private async loadTokens(): Promise<TokenPair> {
    const storedTokens = await this.context.storage.readTokens();
    this.tokens ??= storedTokens;
    // A phone-to-phone transfer copies the records without the tokens.
    if (!this.tokens) throw this.endSession('session_expired');
    return this.tokens;
  }

  private async rotateTokens(refreshToken: string): Promise<TokenPair> {
    const { storage, publicClient } = this.context;
    try {
      const { data } = await refreshTokens({ client: publicClient, body: { refreshToken } });
      this.assertActive();
      await storage.writeTokens(data);
      this.tokens = data;
      return data;
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'account_deleted') throw this.endSession(code);
      if (code === 'invalid_token') throw this.endSession('session_expired');
      throw error;
    } finally {
      this.pendingRefresh = undefined;
    }
  }

  private isExpired(accessToken: string): boolean {
    const { exp = 0 } = jwtDecode(accessToken);
    return exp * 1000 - EXPIRY_MARGIN_MILLISECONDS <= this.context.getServerTime();
  }

  private assertActive(): void {
    if (this.endCode !== undefined) throw new SessionEndedError(this.endCode);
  }
}
