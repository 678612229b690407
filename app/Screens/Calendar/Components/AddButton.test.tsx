import { screen } from '@testing-library/react-native';

import { getDayName } from '@Tests/support/calendarActions';
import { renderApp } from '@Tests/support/renderApp';
import { findControl, pressControl } from '@Tests/support/userActions';

test('starts a new shift on the day on screen', async () => {
  await renderApp();

  await pressControl(getDayName('2027-03-10'));
  await pressControl('Add');
  await pressControl('Shift');

  expect(await findControl('Date: Mar 10, 2027')).toBeOnTheScreen();
});

test('closes its sheet', async () => {
  await renderApp();

  await pressControl('Add');
  await pressControl('Close');

  expect(screen.queryByText('Time off')).toBeNull();
});
