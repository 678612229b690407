import type { ScriptedTier } from '@Dev/fakes/FakeBillingService';
import type { Account, Consent, Entitlement } from '@Generated/types.gen';
import { AccountSession } from '@Stores/AccountSession';
import { RecordStores } from '@Stores/RecordStores';

import { buildEntitlement } from './accountFactories';
import { createTestServices } from './createTestServices';
import { TEST_CODE } from './FakeAccountServer';
import { renderApp, type RenderOptions } from './renderApp';

export interface SignedInOptions extends RenderOptions {
  tier?: ScriptedTier;
  /** Replaces the dates of `tier`. */
  entitlement?: Partial<Entitlement>;
  consent?: Partial<Consent>;
  account?: Partial<Account>;
}

/** Signs in without rendering. */
export async function createSignedInSession({
  services = createTestServices(),
  now,
  tier = 'free',
  entitlement,
  consent,
  account,
}: SignedInOptions = {}) {
  if (now) services.clock.setLocalTime(now);
  const serverAccount = services.accountServer.getAccount(account?.email);
  Object.assign(serverAccount, {
    entitlement: { ...buildEntitlement(tier, services.clock.getTime()), ...entitlement },
    consent: { ...serverAccount.consent, ...consent },
    ...account,
  });
  const stores = new RecordStores(services);
  const session = new AccountSession(services, stores);
  await session.signIn({ email: serverAccount.email, code: TEST_CODE }, async () => false);
  return { services, stores, session };
}

/** Launches the app signed in, with `records` in the account. */
export async function renderSignedInApp(options: SignedInOptions = {}) {
  const { services } = await createSignedInSession(options);
  return renderApp({ ...options, services });
}
