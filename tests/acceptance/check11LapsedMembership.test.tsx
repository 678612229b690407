import { screen } from '@testing-library/react-native';

import { createTestServices } from '@Tests/support/createTestServices';
import { buildProfileRecords } from '@Tests/support/planFactories';
import { restartApp } from '@Tests/support/renderApp';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { openTab, pressControl } from '@Tests/support/userActions';
import { MILLISECONDS_PER_MINUTE } from '@Utils/clockTimes';

/** Starts a plan's session with ten minutes of membership left, and reopens the app after twenty. */
async function reopenAfterLapse() {
  const services = createTestServices();
  const memberUntil = new Date(services.clock.getTime() + 10 * MILLISECONDS_PER_MINUTE);
  await renderSignedInApp({
    services,
    tier: 'member',
    entitlement: { trialUsed: true, memberUntil: memberUntil.toISOString() },
    records: buildProfileRecords(),
  });
  await openTab('Workouts');
  await pressControl('New plan');
  await pressControl('Save plan');
  await pressControl('View Full body B');
  await pressControl('Start workout');

  services.clock.advanceTime(20 * MILLISECONDS_PER_MINUTE);
  await restartApp(services);
  await openTab('Workouts');
}

test('a session that was in progress when the membership expired can be resumed', async () => {
  await reopenAfterLapse();

  await pressControl('Resume Full body B');

  expect(await screen.findByRole('button', { name: /^Finish/ })).toBeEnabled();
});

test('New plan is disabled after the membership expires', async () => {
  await reopenAfterLapse();

  expect(await screen.findByRole('button', { name: 'New plan' })).toBeDisabled();
});
