import { screen } from '@testing-library/react-native';

import { buildSessionSaves } from '@Stores/sessionRecords';
import { renderApp } from '@Tests/support/renderApp';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { buildSession } from '@Tests/support/sessionFactories';
import { openTab, pressControl } from '@Tests/support/userActions';

test('offers a guest the trial', async () => {
  await renderApp();

  await openTab('Workouts');

  expect(screen.getByRole('button', { name: 'Start trial' })).toBeEnabled();
});

test.each([
  ['free', 'Start trial'],
  ['lapsed', 'Upgrade'],
  ['trial', 'New plan'],
  ['member', 'New plan'],
] as const)('offers a %s account %s', async (tier, expectedName) => {
  await renderSignedInApp({ tier });

  await openTab('Workouts');

  const name = /^(Start trial|Upgrade|New plan)$/;
  expect(screen.getByRole('button', { name, disabled: false })).toHaveAccessibleName(expectedName);
});

test('shows three upcoming sessions until Show more is pressed', async () => {
  const sessions = [2, 3, 4, 5].map((day) =>
    buildSession({ scheduledAt: `2027-03-0${day}T18:00` }),
  );
  await renderApp({ records: buildSessionSaves(sessions) });
  await openTab('Workouts');
  expect(screen.getAllByText('Upper body')).toHaveLength(3);

  await pressControl('Show more');

  expect(screen.getAllByText('Upper body')).toHaveLength(4);
});

test('adds a workout while others are upcoming', async () => {
  await renderApp({
    records: buildSessionSaves([buildSession({ scheduledAt: '2027-03-02T18:00' })]),
  });
  await openTab('Workouts');

  await pressControl('Add a workout');

  expect(screen.getByRole('heading', { name: 'New workout' })).toBeOnTheScreen();
});
