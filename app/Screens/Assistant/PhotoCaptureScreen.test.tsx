import { screen, waitFor } from '@testing-library/react-native';

import {
  ANSWER_TEXT,
  ASSISTANT_ROUTE,
  listAssistantRequests,
  openAssistant,
  sendRosterPhoto,
} from '@Tests/support/assistantActions';
import { changeAppState } from '@Tests/support/renderApp';
import { findControl, pressControl } from '@Tests/support/userActions';

async function openCamera(isPermitted: boolean) {
  const services = await openAssistant();
  services.camera.isPermitted = isPermitted;
  await pressControl(/^Roster photo/);
  await pressControl('Camera');
  return services;
}

describe('with camera access denied', () => {
  test('links to the settings', async () => {
    const { camera } = await openCamera(false);

    await pressControl('Open settings');

    expect(camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers to type the shifts instead', async () => {
    await openCamera(false);

    await pressControl('Type it instead');

    expect(await findControl(/^Type shifts/)).toBeChecked();
  });

  test('shows the camera after access is allowed in the settings', async () => {
    const { camera } = await openCamera(false);
    await screen.findByText('Camera access is off');

    camera.isPermitted = true;
    await changeAppState('active');

    expect(await findControl('Take photo')).toBeEnabled();
  });
});

test('a chosen picture is sent only on Send, and needs no text', async () => {
  const services = await openAssistant();
  await pressControl(/^Meal/);
  await pressControl('Pictures');
  await screen.findByText('Photo attached');
  expect(listAssistantRequests(services)).toEqual([]);

  await pressControl('Send');

  await screen.findByText(ANSWER_TEXT);
  expect(services.api.listRequests(ASSISTANT_ROUTE)[0]?.body.has('photo')).toBe(true);
});

describe('the photo file', () => {
  test('is deleted on Retake', async () => {
    const { camera } = await openCamera(true);

    await pressControl('Take photo');
    await pressControl('Retake');

    await waitFor(() => expect(camera.photoUris.size).toBe(0));
  });

  test('is deleted once it is answered', async () => {
    const { camera } = await openAssistant();

    await sendRosterPhoto();

    await screen.findByText(ANSWER_TEXT);
    await waitFor(() => expect(camera.photoUris.size).toBe(0));
  });

  test('is deleted when the user leaves the chat', async () => {
    const { camera, dialogs } = await openCamera(true);
    await pressControl('Take photo');
    await pressControl('Use photo');

    await pressControl('Back');
    await dialogs.answerDialog('Discard');

    expect(camera.photoUris.size).toBe(0);
  });

  test('is kept after a failure', async () => {
    const { api, camera } = await openAssistant();
    api.refuseRoute(ASSISTANT_ROUTE, 502, 'provider_busy');

    await sendRosterPhoto();

    await screen.findByText(/provider is busy/);
    expect(camera.photoUris.size).toBe(1);
  });
});
