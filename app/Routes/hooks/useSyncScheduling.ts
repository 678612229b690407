import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccountSession } from '@Contexts/AccountProvider';
import { useSyncScheduler } from '@Contexts/SyncProvider';

export function useSyncScheduling(): void {
  const { connection } = useAccountSession();
  const scheduler = useSyncScheduler();

  useEffect(() => {
    if (!scheduler) return undefined;
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      // Timers stop in the background, so pending edits are sent on the way there.
      const hasPendingEdits = scheduler.engine.store.getState().pendingCount > 0;
      if (state === 'active' || hasPendingEdits) scheduler.requestSync();
    });
    const cleanups = [
      () => appStateSubscription.remove(),
      connection.onReconnect(() => scheduler.requestSync()),
      scheduler.startScheduling(),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [connection, scheduler]);
}
