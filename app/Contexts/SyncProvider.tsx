import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { SyncEngine } from '@Services/Sync/SyncEngine';
import { SyncScheduler } from '@Services/Sync/SyncScheduler';

import { useAccountSession } from './AccountProvider';
import { useServices } from './ServicesContext';
import { useStores } from './StoresProvider';

const SyncContext = createContext<SyncScheduler | undefined>(undefined);

/** Returns undefined unless the user is signed in and has turned sync on. */
export function useSyncScheduler(): SyncScheduler | undefined {
  return use(SyncContext);
}

export function SyncProvider({ children }: PropsWithChildren): React.ReactNode {
  const { clock } = useServices();
  const stores = useStores();
  const session = useAccountSession();
  const { status, account, client } = useStore(session.store);
  const accountId = status === 'signedIn' && account?.consent.sync ? account.id : undefined;

  const scheduler = useMemo(() => {
    if (accountId === undefined) return undefined;
    const engine = new SyncEngine(client, stores.getOwnerStorages(accountId).account, clock);
    return new SyncScheduler(engine, () => void session.refreshAccount());
  }, [accountId, client, clock, session, stores]);

  return <SyncContext value={scheduler}>{children}</SyncContext>;
}
