import { screen } from '@testing-library/react-native';

import { selectDates } from '@Tests/support/calendarActions';
import { renderApp } from '@Tests/support/renderApp';
import { buildScheduleRecords, buildShift } from '@Tests/support/scheduleFactories';
import { pressControl } from '@Tests/support/userActions';

async function copyFirstWeek() {
  await selectDates('2027-03-02');
  await pressControl('Copy week');
  await pressControl('Copy to 1 week');
}

test('copying the same week again adds nothing and skips every shift', async () => {
  const shifts = ['2027-03-01', '2027-03-03', '2027-03-07'].map((date) => buildShift({ date }));
  await renderApp({ records: buildScheduleRecords({ shifts }) });
  await copyFirstWeek();

  await copyFirstWeek();

  expect(await screen.findByText('0 shifts added, 3 skipped')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/Day shift at Depot/)).toHaveLength(6);
});
