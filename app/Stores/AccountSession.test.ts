import { waitFor } from '@testing-library/react-native';

import { startTrial } from '@Generated/sdk.gen';
import {
  eventCollection,
  shiftCollection,
} from '@Services/Storage/collections/scheduleCollections';
import type { TestServices } from '@Tests/support/createTestServices';
import { listStoredRecords } from '@Tests/support/renderApp';
import { createSignedInSession } from '@Tests/support/renderSignedInApp';
import { buildEvent, buildScheduleRecords, buildShift } from '@Tests/support/scheduleFactories';

import { AccountSession } from './AccountSession';
import { RecordStores } from './RecordStores';

function readStoredText({ storage }: TestServices) {
  return [...storage.instances.values()].flatMap((values) => [...values.values()]).join();
}

async function signOutWithRecords() {
  const { services, stores, session } = await createSignedInSession();
  stores.applyChanges(buildScheduleRecords({ events: [buildEvent()], shifts: [buildShift()] }));
  session.signOut();
  await waitFor(() => expect(services.api.listRequests('POST /auth/sign-out')).toHaveLength(1));
  return services;
}

test('stays signed in after a restart', async () => {
  const { services } = await createSignedInSession();

  expect(new AccountSession(services, new RecordStores(services)).store.getState()).toMatchObject({
    status: 'signedIn',
    account: { email: 'nurse@example.com' },
  });
});

test('keeps the refresh token out of record storage', async () => {
  const { services } = await createSignedInSession();
  const [refreshToken] = services.accountServer.refreshTokens.keys();

  expect(readStoredText(services)).not.toContain(refreshToken);
});

test('a slow read does not overwrite a later change', async () => {
  const { services, session } = await createSignedInSession();
  const releaseReply = services.api.delayNextReply('GET /me');
  const refresh = session.refreshAccount();

  await session.changeAccount((client) => startTrial({ client }));
  releaseReply();
  await refresh;

  expect(session.store.getState().account?.entitlement.tier).toBe('trial');
});

test('of two overlapping reads, the later one wins', async () => {
  const { services, session } = await createSignedInSession();
  const releaseReply = services.api.delayNextReply('GET /me');
  const firstRefresh = session.refreshAccount();
  await waitFor(() => expect(services.api.listRequests('GET /me')).toHaveLength(1));
  services.accountServer.getAccount().displayName = 'Sam';

  releaseReply();
  await Promise.all([firstRefresh, session.refreshAccount()]);

  expect(session.store.getState().account?.displayName).toBe('Sam');
});

describe('after sign-out', () => {
  test("hides the account's records and keeps the shifts", async () => {
    const services = await signOutWithRecords();

    expect(listStoredRecords(services, eventCollection)).toEqual([]);
    expect(listStoredRecords(services, shiftCollection)).toHaveLength(1);
  });

  test('the phone and the server hold no refresh token', async () => {
    const { secureStorage, accountServer } = await signOutWithRecords();

    expect([secureStorage.values.size, accountServer.refreshTokens.size]).toEqual([0, 0]);
  });

  test('the phone holds no email address', async () => {
    expect(readStoredText(await signOutWithRecords())).not.toContain('nurse@example.com');
  });

  test.each([
    ['nurse@example.com', 1],
    ['other@example.com', 0],
  ])('signing in as %s shows %i of its records', async (email, expectedCount) => {
    const services = await signOutWithRecords();

    await createSignedInSession({ services, account: { email } });

    expect(listStoredRecords(services, eventCollection)).toHaveLength(expectedCount);
  });
});
