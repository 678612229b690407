import { randomUUID } from 'node:crypto';

import type { ScriptedTier } from '@Dev/fakes/FakeBillingService';

import type { AppPage } from './AppPage';
import { API_URL } from './servers';

/** Creates an account on the dev server and returns its unique email. */
async function createLogin(app: AppPage, tier: ScriptedTier, displayName?: string) {
  const email = `${tier}-${randomUUID().slice(0, 8)}@example.com`;
  await app.page.request.post(`${API_URL}/dev/logins`, {
    data: { email, tier, displayName },
    failOnStatusCode: true,
  });
  return email;
}

/** Completes both steps of the open sign-in screen. */
export async function submitSignIn(app: AppPage, email: string) {
  await app.fillField('Email', email);
  await app.pressControl('Send code');
  await app.getText('Check your email').waitFor();
  const reply = await app.page.request.get(`${API_URL}/dev/code`, { params: { email } });
  await app.fillField('6-digit code', (await reply.json()).code);
}

/** Signs in from onboarding, to `email` or else to a new account. Returns the email. */
export async function startSignedIn(
  app: AppPage,
  login: { tier?: ScriptedTier; displayName?: string; email?: string } = {},
) {
  const email = login.email ?? (await createLogin(app, login.tier ?? 'free', login.displayName));
  await app.page.goto('/');
  await app.pressControl('Sign in');
  await submitSignIn(app, email);
  await app.page.getByRole('tab', { name: 'More' }).waitFor();
  return email;
}
