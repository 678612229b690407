import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { getAccount } from '@Generated/sdk.gen';
import type { AccountSession } from '@Stores/AccountSession';
import { MILLISECONDS_PER_DAY } from '@Tests/support/accountFactories';
import { createTestServices } from '@Tests/support/createTestServices';
import { TEST_CODE } from '@Tests/support/FakeAccountServer';
import { createSignedInSession } from '@Tests/support/renderSignedInApp';

import { getErrorCode } from './apiErrors';

const REFRESH_ROUTE = 'POST /auth/refresh';

/** Resolves with `ok` or the error code. */
function sendRequest(session: AccountSession, client = session.store.getState().client) {
  return getAccount({ client }).then(() => 'ok', getErrorCode);
}

test('ten concurrent 401s cause one refresh', async () => {
  const { services, session } = await createSignedInSession();
  services.accountServer.accessTokens.clear();

  const results = await Promise.all(range(10).map(() => sendRequest(session)));

  expect(results).toEqual(Array(10).fill('ok'));
  expect(services.api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const { services, session } = await createSignedInSession();
  services.accountServer.accessTokens.clear();
  const releaseReply = services.api.delayNextReply('GET /me');

  await Promise.all([sendRequest(session), sendRequest(session).then(releaseReply)]);

  expect(services.api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('refreshes an expired token before sending it', async () => {
  const { services, session } = await createSignedInSession();
  services.clock.advanceTime(15 * 60_000);

  await sendRequest(session);

  expect(services.api.requests.slice(1).map(({ route }) => route)).toEqual([
    REFRESH_ROUTE,
    'GET /me',
  ]);
});

test("judges expiry by the server's clock", async () => {
  const services = createTestServices();
  services.accountServer.clockOffset = -MILLISECONDS_PER_DAY;
  const { session } = await createSignedInSession({ services });

  await sendRequest(session);

  expect(services.api.listRequests(REFRESH_ROUTE)).toEqual([]);
});

test('a lost refresh reply fails one request and keeps the session', async () => {
  const { services, session } = await createSignedInSession();
  services.accountServer.accessTokens.clear();
  services.api.loseNextReply(REFRESH_ROUTE);

  expect([await sendRequest(session), await sendRequest(session)]).toEqual(['network_error', 'ok']);
});

test('a server error during refresh keeps the session', async () => {
  const { services, session } = await createSignedInSession();
  services.accountServer.accessTokens.clear();
  services.api.refuseRoute(REFRESH_ROUTE, 503, 'service_unavailable');

  await sendRequest(session);

  expect(session.store.getState().status).toBe('signedIn');
});

test.each([
  [REFRESH_ROUTE, 'invalid_token', 'expired', 1],
  [REFRESH_ROUTE, 'account_deleted', 'deleted', 1],
  ['GET /me', 'invalid_token', 'expired', 1],
  ['GET /me', 'account_deleted', 'deleted', 0],
])('%s refusing with %s leaves the session %s', async (route, code, status, refreshCount) => {
  const { services, session } = await createSignedInSession();
  services.accountServer.accessTokens.clear();
  services.api.refuseRoute(route, 401, code);

  await sendRequest(session);

  expect(session.store.getState().status).toBe(status);
  expect(services.api.listRequests(REFRESH_ROUTE)).toHaveLength(refreshCount);
});

test('missing tokens expire the session', async () => {
  const { services, session } = await createSignedInSession();
  services.secureStorage.values.clear();

  expect(await sendRequest(session)).toBe('session_expired');
});

test('a request begun for one account is not retried as the next', async () => {
  const { services, session } = await createSignedInSession();
  services.accountServer.accessTokens.clear();
  const releaseReply = services.api.delayNextReply('GET /me');
  const result = sendRequest(session);
  await waitFor(() => expect(services.api.listRequests('GET /me')).toHaveLength(1));

  session.signOut();
  await session.signIn({ email: 'other@example.com', code: TEST_CODE }, async () => false);
  releaseReply();

  expect(await result).toBe('signed_out');
  expect(services.api.listRequests('GET /me')).toHaveLength(1);
});

test('a refresh that finishes after sign-out stores no token', async () => {
  const { services, session } = await createSignedInSession();
  services.accountServer.accessTokens.clear();
  const releaseReply = services.api.delayNextReply(REFRESH_ROUTE);
  const result = sendRequest(session);
  await waitFor(() => expect(services.api.listRequests(REFRESH_ROUTE)).toHaveLength(1));

  session.signOut();
  releaseReply();
  await result;

  expect(services.secureStorage.values.size).toBe(0);
});
