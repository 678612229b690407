import { screen } from '@testing-library/react-native';

import { openMoreRow } from '@Tests/support/accountActions';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { pressControl } from '@Tests/support/userActions';

const USED_TRIAL = { trialUsed: true, trialEndsAt: '2027-02-10T12:00:00Z' };

test('a used trial is not offered again', async () => {
  await renderSignedInApp({ entitlement: USED_TRIAL });

  await openMoreRow('Subscription');

  expect(await screen.findByText(/You've used your trial/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start trial' })).toBeNull();
});

test('a trial that was used on another phone is refused', async () => {
  const { accountServer } = await renderSignedInApp();
  await openMoreRow('Subscription');
  Object.assign(accountServer.getAccount().entitlement, USED_TRIAL);

  await pressControl('Start trial');

  expect(await screen.findByText('This account has already used its trial.')).toBeOnTheScreen();
  expect(await screen.findByText('Trial ended Feb 10, 2027')).toBeOnTheScreen();
});
