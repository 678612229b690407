import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { submitSignIn } from '@Tests/support/accountActions';
import { launchApp, renderApp } from '@Tests/support/renderApp';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { pressControl } from '@Tests/support/userActions';

const INVITE_URL = 'rotalift://join/WARD3ACE';

function setLaunchUrl(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}

async function expectInviteForm() {
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('WARD3ACE');
}

test('an invite link fills the code from a cold start', async () => {
  setLaunchUrl(INVITE_URL);

  await renderSignedInApp();

  await expectInviteForm();
});

test('an invite link fills the code while the app runs', async () => {
  const addEventListener = jest.mocked(Linking.addEventListener).mockClear();
  await renderSignedInApp();

  await act(async () => {
    addEventListener.mock.calls.forEach(([, listener]) => listener({ url: INVITE_URL }));
  });

  await expectInviteForm();
});

test('a guest keeps the invite through sign-in', async () => {
  setLaunchUrl(INVITE_URL);
  await renderApp();

  await pressControl('Sign in');
  await submitSignIn();

  await expectInviteForm();
});

test('an invite waits for a sign-in from onboarding', async () => {
  setLaunchUrl(INVITE_URL);
  await launchApp();

  await pressControl('Sign in');
  await submitSignIn();

  await expectInviteForm();
});

test('an invite that waited for onboarding opens above the tabs', async () => {
  setLaunchUrl(INVITE_URL);
  await launchApp();
  await pressControl('Continue as guest');
  await screen.findByText('Sign in to take part');

  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
});

test("Health Connect's link shows the privacy text before onboarding", async () => {
  setLaunchUrl('rotalift://health');

  await launchApp();

  expect(await screen.findByText('What leaves this phone')).toBeOnTheScreen();
});
