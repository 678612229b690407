import { useStore } from 'zustand';

import { useAccountSession } from '@Contexts/AccountProvider';
import type { Client } from '@Generated/client';
import { updateConsent } from '@Generated/sdk.gen';
import type { Consent } from '@Generated/types.gen';
import type { SessionState } from '@Stores/AccountSession';

type ConsentChoices = Partial<Record<keyof Consent, boolean>>;

export interface AccountState extends Pick<SessionState, 'status' | 'account'> {
  /** Rejects unless the server stored `choices`. `aiSharing` is for `account.aiProviderName`. */
  updateConsent(choices: ConsentChoices): Promise<void>;
}

export function useAccount(): AccountState {
  const session = useAccountSession();
  const { status, account } = useStore(session.store);

  return {
    status,
    account,
    updateConsent: (choices) =>
      session.changeAccount((client) =>
        updateConsent({ client, body: { ...choices, aiProviderName: account?.aiProviderName } }),
      ),
  };
}

/** Returns the `client` option of the generated API functions: `getAccount({ client })`. */
export function useApiClient(): Client {
  return useStore(useAccountSession().store, (state) => state.client);
}
