import { screen } from '@testing-library/react-native';

import { FakeBillingService } from '@Dev/fakes/FakeBillingService';
import { openMoreRow, submitSignIn } from '@Tests/support/accountActions';
import { MILLISECONDS_PER_DAY } from '@Tests/support/accountFactories';
import { createTestServices } from '@Tests/support/createTestServices';
import { changeAppState, renderApp } from '@Tests/support/renderApp';
import { renderSignedInApp, type SignedInOptions } from '@Tests/support/renderSignedInApp';
import { pressControl } from '@Tests/support/userActions';

async function openSubscription(options?: SignedInOptions) {
  const services = await renderSignedInApp(options);
  await openMoreRow('Subscription');
  return services;
}

test('leads a guest through sign-in to the trial', async () => {
  await renderApp();
  await openMoreRow('Subscription');

  await pressControl('Sign in to start the trial');
  await submitSignIn();
  await pressControl('Start trial');

  expect(await screen.findByText('Workout trial')).toBeOnTheScreen();
});

test.each([
  ['trial', 13.99, 'Ends Mar 15, 2027'],
  ['trial', 14, 'Trial ended Mar 15, 2027'],
  ['member', 30, 'Membership ended Mar 31, 2027'],
] as const)('offline, tier %s after %d days shows "%s"', async (tier, dayCount, expectedText) => {
  const { clock, network } = await openSubscription({ tier, now: '2027-03-01T09:00' });
  await network.setOnline(false);

  clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);
  await changeAppState('active');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers a member no trial', async () => {
  await openSubscription({ tier: 'member' });

  expect(await screen.findByText('Until Mar 31, 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start trial' })).toBeNull();
});

test('says that the release build sells no membership', async () => {
  await openSubscription();

  expect(await screen.findByText(/Membership can't be bought/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Become a member' })).toBeNull();
});

test('restores a membership granted on the server', async () => {
  const { accountServer } = await openSubscription();
  accountServer.getAccount().entitlement.memberUntil = '2027-06-01T12:00:00Z';

  await pressControl('Restore membership');

  expect(await screen.findByText('Member')).toBeOnTheScreen();
});

test.each([
  ['purchased', 'Member'],
  ['declined', /The payment was declined/],
])('a purchase with result %s shows %s', async (purchaseResult, expectedText) => {
  const services = createTestServices();
  services.createBillingService = (client) =>
    Object.assign(new FakeBillingService(client), { purchaseResult });
  await openSubscription({ services });

  await pressControl('Become a member');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
