import { screen } from '@testing-library/react-native';

import { openMoreRow } from '@Tests/support/accountActions';
import { renderSignedInApp } from '@Tests/support/renderSignedInApp';
import { fillField, pressControl } from '@Tests/support/userActions';

async function openAccount() {
  const services = await renderSignedInApp();
  await openMoreRow('Your account');
  return services;
}

async function saveName(name: string) {
  await pressControl(/Display name/);
  await fillField('Name', name);
  await pressControl('Save name');
}

test('shows a saved display name', async () => {
  await openAccount();

  await saveName(' Sam ');

  expect(await screen.findByText('Sam')).toBeOnTheScreen();
});

test('keeps the typed name if saving fails', async () => {
  const { network } = await openAccount();
  await network.setOnline(false);

  await saveName('Sam');

  expect(await screen.findByText(/Couldn't reach Rotalift/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});

test('signs out while offline', async () => {
  const { dialogs, network } = await openAccount();
  await network.setOnline(false);

  await pressControl(/Sign out/);
  await dialogs.answerDialog('Sign out');

  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});
