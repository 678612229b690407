import { screen, waitFor } from '@testing-library/react-native';

import type { FakeHealthService } from '@Dev/fakes/FakeHealthService';
import { openMoreRow } from '@Tests/support/accountActions';
import { changeAppState } from '@Tests/support/renderApp';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { findControl, pressControl, setSwitch } from '@Tests/support/userActions';

async function openHealth(healthState: Partial<FakeHealthService> = {}) {
  const services = await renderSignedInApp();
  Object.assign(services.health, healthState);
  await openMoreRow('Health connection');
  return services;
}

async function connectHealth(healthState?: Partial<FakeHealthService>) {
  const services = await openHealth(healthState);
  await pressControl('Connect to Health Connect');
  return services;
}

test("connecting shows today's totals", async () => {
  await connectHealth({ totals: { steps: 6400, activeKcal: 310 } });

  expect(await screen.findByText('6,400 steps')).toBeOnTheScreen();
  expect(await screen.findByText('310 kcal')).toBeOnTheScreen();
});

test('a denial explains the fallback and gives no consent', async () => {
  const { accountServer } = await connectHealth({ metricsToGrant: [] });

  expect(await screen.findByText(/isn't allowed.*by workouts/)).toBeOnTheScreen();
  expect(accountServer.getAccount().consent.health).toBe(false);
});

test('a partial grant marks the metric that is not allowed', async () => {
  await connectHealth({ metricsToGrant: ['steps'] });

  expect(await screen.findByText('Not allowed in Health Connect')).toBeOnTheScreen();
});

test('notices a revoked permission on return to the foreground', async () => {
  const { health } = await connectHealth();
  await screen.findByText('6,400 steps');

  health.grantedMetrics = [];
  await changeAppState('active');

  expect(await screen.findByText(/isn't allowed/)).toBeOnTheScreen();
});

test('offers the download of a store that is not installed', async () => {
  const { health } = await openHealth({ availability: 'notInstalled' });

  await pressControl('Get Health Connect');

  await waitFor(() => expect(health.openStoreCount).toBe(1));
});

test('says that a phone has no health store', async () => {
  await openHealth({ availability: 'unsupported' });

  expect(await screen.findByText(/doesn't support Health Connect/)).toBeOnTheScreen();
});

test('disconnecting withdraws the consent', async () => {
  const { accountServer, dialogs } = await connectHealth();

  await pressControl('Disconnect');
  await dialogs.answerDialog('Disconnect');

  expect(await findControl('Connect to Health Connect')).toBeOnTheScreen();
  expect(accountServer.getAccount().consent.health).toBe(false);
});

test('a denial at the Privacy switch opens the explanation', async () => {
  const { health } = await renderSignedInApp();
  health.metricsToGrant = [];
  await openMoreRow('Privacy');

  await setSwitch('Health data', true);

  expect(await screen.findByText(/isn't allowed/)).toBeOnTheScreen();
});
