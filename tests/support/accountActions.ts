import { TEST_EMAIL } from './accountFactories';
import { TEST_CODE } from './FakeAccountServer';
import { fillField, openTab, pressControl } from './userActions';

export async function openMoreRow(title: string) {
  await openTab('More');
  await pressControl(new RegExp(title));
}

export async function submitEmail(email = TEST_EMAIL) {
  await fillField('Email', email);
  await pressControl('Send code');
}

/** Completes both steps of the open sign-in screen. */
export async function submitSignIn(email = TEST_EMAIL) {
  await submitEmail(email);
  await fillField('6-digit code', TEST_CODE);
}
