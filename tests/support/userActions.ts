import { fireEvent, screen } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|radio|checkbox)$/;

let actionCount = 0;

/** Returns how many taps and filled fields `runFlow` takes. */
export async function countActions(runFlow: () => Promise<void>) {
  const initialCount = actionCount;
  await runFlow();
  return actionCount - initialCount;
}

/** Finds a button or chip. A sheet renders last, so its control wins over one behind it. */
export async function findControl(name: string | RegExp) {
  // A pending render can unmount the match before this resolves, so the query runs again.
  await screen.findAllByRole(CONTROL_ROLES, { name });
  return screen.getAllByRole(CONTROL_ROLES, { name }).at(-1)!;
}

export async function pressControl(name: string | RegExp) {
  actionCount += 1;
  await fireEvent.press(await findControl(name));
}

export async function longPressControl(name: string | RegExp) {
  actionCount += 1;
  await fireEvent(await findControl(name), 'longPress');
}

export async function openTab(name: string) {
  actionCount += 1;
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label: string, text: string) {
  actionCount += 1;
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: string, value: boolean) {
  actionCount += 1;
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

/** Picks `YYYY-MM-DD` or `HH:mm` in the date or time field named `label`. */
export async function pickValue(label: string, value: string) {
  await fireEvent.press(await findControl(new RegExp(`^${label}: `)));
  await fillField(`${label} picker`, value);
}
