import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@Tests/support/createTestServices';
import { changeAppState, renderApp } from '@Tests/support/renderApp';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { openTab, pressControl } from '@Tests/support/userActions';

function expectNoBanner() {
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
}

test('stays hidden for an offline guest', async () => {
  const { network } = await renderApp();
  await openTab('More');

  await network.setOnline(false);

  expectNoBanner();
});

test('shows while the phone is offline', async () => {
  const { network } = await renderSignedInApp();
  await openTab('More');

  await network.setOnline(false);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

  await network.setOnline(true);
  await waitFor(expectNoBanner);
});

test('shows after a failed call until Retry succeeds', async () => {
  const { api } = await renderSignedInApp();
  await openTab('More');
  api.isReachable = false;
  await changeAppState('active');
  expect(await screen.findByText(/Can't reach Rotalift/)).toBeOnTheScreen();

  api.isReachable = true;
  await pressControl('Retry');

  await waitFor(expectNoBanner);
});

test('shows during a slow call', async () => {
  const services = createTestServices();
  const releaseReply = services.api.delayNextReply('GET /me');
  await renderSignedInApp({ services });
  await openTab('More');
  expect(await screen.findByText('The connection is slow.')).toBeOnTheScreen();

  releaseReply();

  await waitFor(expectNoBanner);
});
