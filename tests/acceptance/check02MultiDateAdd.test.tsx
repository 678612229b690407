import { screen } from '@testing-library/react-native';

import { selectDates } from '@Tests/support/calendarActions';
import { renderApp } from '@Tests/support/renderApp';
import { buildScheduleRecords } from '@Tests/support/scheduleFactories';
import { pressControl } from '@Tests/support/userActions';

test("a day shift added to five dates appears five times in Depot's color", async () => {
  await renderApp({ records: buildScheduleRecords() });

  await selectDates('2027-03-08', '2027-03-09', '2027-03-11', '2027-03-16', '2027-03-24');
  await pressControl('Add shift');
  await pressControl('Day');
  await pressControl('Save shift');

  expect(await screen.findAllByLabelText(/Day shift at Depot/)).toHaveLength(5);
  for (const block of screen.getAllByTestId('calendar-block')) {
    expect(block).toHaveStyle({ backgroundColor: '#8A4BD6' });
  }
});
