import { createStore, useStore } from 'zustand';

import { useSyncScheduler } from '@Contexts/SyncProvider';
import type { SyncStatus } from '@Services/Sync/SyncEngine';
import { getDatePart, getTimePart, toLocalDateTime } from '@Utils/clockTimes';
import { formatCount } from '@Utils/text';

import { useAccount } from './useAccount';
import { useFormatters, useToday } from './useDeviceState';

export interface SyncSummary {
  title: string;
  detail?: string;
  warning?: string;
  /** From 0 to 1, during an upload. */
  uploadFraction?: number;
}

const INACTIVE_STORE = createStore<undefined>(() => undefined);

/** Returns undefined unless the user is signed in and has turned sync on. */
export function useSyncStatus(): SyncStatus | undefined {
  return useStore(useSyncScheduler()?.engine.store ?? INACTIVE_STORE);
}

function describeProblem({ phase, rejectedKeys, deferredCount }: SyncStatus): string | undefined {
  if (rejectedKeys.length > 0)
    return `${formatCount(rejectedKeys.length, 'item')} couldn't be synced`;
  if (deferredCount > 0) {
    return `Update Rotalift to see ${formatCount(deferredCount, 'change')} from another phone`;
  }
  return phase === 'failed' ? "Couldn't sync. Trying again soon." : undefined;
}

export function useSyncSummary(): SyncSummary {
  const { account } = useAccount();
  const status = useSyncStatus();
  const today = useToday();
  const { formatDate, formatNumber, formatTime } = useFormatters();
  if (!status) return { title: account?.consent.sync ? 'Paused' : 'Off' };

  const describeLastSync = (timestamp: number): string => {
    const dateTime = toLocalDateTime(timestamp);
    const date = getDatePart(dateTime);
    const day = date === today ? 'today' : formatDate(date, 'dayMonth');
    return `Last synced ${day} at ${formatTime(getTimePart(dateTime))}`;
  };
  const { phase, transferredCount, pendingCount, lastSyncedAt } = status;
  const detail = lastSyncedAt === undefined ? 'Not synced yet' : describeLastSync(lastSyncedAt);
  const warning = describeProblem(status);

  if (phase === 'pushing') {
    const totalCount = transferredCount + pendingCount;
    const title = `Uploading ${formatNumber(transferredCount)} of ${formatNumber(totalCount)}`;
    return { title, detail, warning, uploadFraction: transferredCount / totalCount };
  }
  if (phase === 'pulling' && transferredCount > 0) {
    return { title: `Downloading: ${formatNumber(transferredCount)} so far`, detail, warning };
  }
  if (pendingCount > 0) {
    return { title: `${formatCount(pendingCount, 'change')} waiting`, detail, warning };
  }
  return { title: phase === 'pulling' ? 'Syncing…' : 'No changes waiting', detail, warning };
}
