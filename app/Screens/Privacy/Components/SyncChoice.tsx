import { SwitchRow } from '@Components/SwitchRow';
import { useSyncScheduler } from '@Contexts/SyncProvider';
import { useAccount } from '@Hooks/useAccount';
import { useApiAction } from '@Hooks/useApiAction';

import { useEraseServerCopy } from '../hooks/useEraseServerCopy';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncChoice(): React.ReactNode {
  const { status, account, updateConsent } = useAccount();
  const scheduler = useSyncScheduler();
  const offerErasure = useEraseServerCopy();
  const update = useApiAction(async (sync: boolean) => {
    await updateConsent({ sync });
    if (!sync) offerErasure();
  });

  return (
    <>
      <SwitchRow
        icon="sync-outline"
        title="Account sync"
        subtitle="Keeps your workouts, food, events and workout profile on your account. Shifts and pay are never synced."
        value={update.isPending ? update.variables : Boolean(account?.consent.sync)}
        isDisabled={status !== 'signedIn'}
        onChange={(sync) => update.mutate(sync)}
      />
      {scheduler && <SyncStatusCard onSync={() => scheduler.requestSync()} />}
    </>
  );
}
