import { screen } from '@testing-library/react-native';

import { buildSessionSaves } from '@Stores/sessionRecords';
import { addShift, openConflictReview } from '@Tests/support/planActions';
import { renderApp } from '@Tests/support/renderApp';
import { buildScheduleRecords } from '@Tests/support/scheduleFactories';
import { buildSession, readStoredSessions } from '@Tests/support/sessionFactories';
import { pressControl } from '@Tests/support/userActions';

const SESSION = buildSession({ scheduledAt: '2027-03-03T18:00', durationMinutes: 45 });

async function reviewAddedShift() {
  const services = await renderApp({
    records: [...buildScheduleRecords(), ...buildSessionSaves([SESSION])],
  });
  await addShift('2027-03-03', '17:00', '23:00');
  await openConflictReview();
  return services;
}

test('a shift of 17:00–23:00 proposes a move for a session at 18:00', async () => {
  await reviewAddedShift();

  expect(await screen.findByText('Wed, Mar 3 · 15:15')).toBeOnTheScreen();
  expect(screen.getByText('Your 17:00 – 23:00 shift overlaps it')).toBeOnTheScreen();
});

test('the session is unchanged until the move is accepted', async () => {
  const services = await reviewAddedShift();
  expect(readStoredSessions(services).getById(SESSION.id)?.scheduledAt).toBe('2027-03-03T18:00');

  await pressControl(/^Accept/);

  expect(readStoredSessions(services).getById(SESSION.id)?.scheduledAt).toBe('2027-03-03T15:15');
});
