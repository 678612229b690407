import { screen } from '@testing-library/react-native';

import { openMoreRow } from '@Tests/support/accountActions';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { pressControl } from '@Tests/support/userActions';

test('starting the trial gives the trial tier, ending 14 days later', async () => {
  await renderSignedInApp({ tier: 'free', now: '2027-03-01T09:00' });

  await openMoreRow('Subscription');
  await pressControl('Start trial');

  expect(await screen.findByText('Workout trial')).toBeOnTheScreen();
  expect(screen.getByText('Ends Mar 15, 2027')).toBeOnTheScreen();
});

test('after starting the trial, the assistant still shows Upgrade', async () => {
  await renderSignedInApp({ tier: 'free' });
  await openMoreRow('Subscription');
  await pressControl('Start trial');
  await screen.findByText('Workout trial');

  await pressControl('Back');
  await openMoreRow('Assistant');

  expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
