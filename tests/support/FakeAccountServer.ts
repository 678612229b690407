import { randomUUID } from 'node:crypto';

import { omit } from 'es-toolkit';

import { getTier } from '@Domain/Account/entitlement';
import type { Account, TokenPair } from '@Generated/types.gen';
import type { ClockService } from '@Services/Clock/ClockService';

import { buildAccount, buildEntitlement, TEST_EMAIL } from './accountFactories';
import { type FakeApi, FakeApiError, type FakeRequest } from './FakeApi';
import { FakeSyncServer } from './FakeSyncServer';

export const TEST_CODE = '123456';
const ACCESS_TOKEN_SECONDS = 900;

/** The sign-in, account, trial and sync routes of `FakeApi`. */
export class FakeAccountServer {
  /** Clear a map to make the server refuse those tokens. */
  readonly accessTokens = new Map<string | undefined, Account>();
  readonly refreshTokens = new Map<string, Account>();
  readonly deletedAccountIds = new Set<string>();
  readonly syncServer: FakeSyncServer;
  /** The server's clock minus the phone's, in milliseconds. */
  clockOffset = 0;

  private readonly accountsByEmail = new Map<string, Account>();

  constructor(
    private readonly api: FakeApi,
    private readonly clock: ClockService,
  ) {
    this.syncServer = new FakeSyncServer(api, (request) => this.authenticateRequest(request));
    this.addAuthRoutes();
    this.addAccountRoute('GET /me', () => ({}));
    this.addAccountRoute('PATCH /me', (_account, body) => body);
    this.addAccountRoute('PATCH /me/consent', ({ consent }, body) => ({
      consent: { ...consent, ...omit(body, ['aiProviderName']) },
    }));
    this.addAccountRoute('DELETE /sync/records', (account) => {
      this.syncServer.eraseRecords(account);
      return { consent: { ...account.consent, sync: false } };
    });
    this.addAccountRoute('POST /trial', ({ entitlement }) => {
      if (entitlement.trialUsed) throw new FakeApiError(409, 'trial_used');
      return { entitlement: buildEntitlement('trial', this.getTime()) };
    });
    this.addAccountRoute('PUT /dev/tier', (_account, { tier }) => ({
      entitlement: buildEntitlement(tier, this.getTime()),
    }));
  }

  /** Returns the server's copy, which a test can change. Creates it on first use. */
  getAccount(email = TEST_EMAIL) {
    const account = this.accountsByEmail.get(email) ?? buildAccount({ email });
    this.accountsByEmail.set(email, account);
    return account;
  }

  /** The next sign-in with its email creates a new account. */
  deleteAccount(account = this.getAccount()) {
    this.deletedAccountIds.add(account.id);
    this.accountsByEmail.delete(account.email);
  }

  /** Returns the caller's account, or refuses as the server does. */
  authenticateRequest({ accessToken }: FakeRequest) {
    return this.requireAccount(this.accessTokens.get(accessToken));
  }

  private addAuthRoutes() {
    this.api.handleRoute('POST /auth/code', () => undefined);
    this.api.handleRoute('POST /auth/verify', ({ body }) => {
      if (body.code !== TEST_CODE) throw new FakeApiError(400, 'incorrect_code');
      const account = this.getAccount(body.email);
      return { tokens: this.issueTokens(account), account: this.buildReply(account) };
    });
    this.api.handleRoute('POST /auth/refresh', ({ body }) =>
      this.issueTokens(this.requireAccount(this.refreshTokens.get(body.refreshToken))),
    );
    this.api.handleRoute('POST /auth/sign-out', ({ body }) => {
      this.refreshTokens.delete(body.refreshToken);
    });
    this.api.handleRoute('DELETE /account', (request) =>
      this.deleteAccount(this.authenticateRequest(request)),
    );
  }

  private addAccountRoute(
    route: string,
    buildUpdate: (account: Account, body: FakeRequest['body']) => Partial<Account>,
  ) {
    this.api.handleRoute(route, (request) => {
      const account = this.authenticateRequest(request);
      return this.buildReply(Object.assign(account, buildUpdate(account, request.body)));
    });
  }

  private getTime() {
    return this.clock.getTime() + this.clockOffset;
  }

  private requireAccount(account: Account | undefined) {
    if (!account) throw new FakeApiError(401, 'invalid_token');
    if (this.deletedAccountIds.has(account.id)) throw new FakeApiError(401, 'account_deleted');
    return account;
  }

  private issueTokens(account: Account): TokenPair {
    const claims = { jti: randomUUID(), exp: this.getTime() / 1000 + ACCESS_TOKEN_SECONDS };
    const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
    const tokens = { accessToken: `header.${payload}.signature`, refreshToken: randomUUID() };
    this.accessTokens.set(tokens.accessToken, account);
    this.refreshTokens.set(tokens.refreshToken, account);
    return tokens;
  }

  private buildReply(account: Account): Account {
    return {
      ...account,
      entitlement: { ...account.entitlement, tier: getTier(account.entitlement, this.getTime()) },
      serverTime: new Date(this.getTime()).toISOString(),
    };
  }
}
