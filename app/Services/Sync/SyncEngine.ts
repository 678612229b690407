import { chunk, delay } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Client } from '@Generated/client';
import { pullChanges, pushChanges } from '@Generated/sdk.gen';
import type { RecordKey } from '@Generated/types.gen';

import type { ClockService } from '../Clock/ClockService';
import type { RecordStorage } from '../Storage/RecordStorage';
import { readCheckpoint, updateCheckpoint } from './checkpoint';
import { BATCH_SIZE, LocalReplica } from './LocalReplica';
import { SYNCED_COLLECTIONS } from './syncedCollections';

export interface SyncStatus {
  phase: 'idle' | 'pulling' | 'pushing' | 'failed';
  /** The records pulled or pushed so far in this phase. */
  transferredCount: number;
  /** Excludes `rejectedKeys`. */
  pendingCount: number;
  rejectedKeys: RecordKey[];
  /** The pulled records that this version of the app cannot read. */
  deferredCount: number;
  lastSyncedAt: number | undefined;
}

/** Lets the UI run, and rejects if `signal` has aborted. */
function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  return delay(0, { signal });
}

/** Syncs one account's storage. It has no access to device storage, which holds shifts and pay. */
export class SyncEngine {
  readonly store: StoreApi<SyncStatus>;
  private readonly replica: LocalReplica;
  private hasRetriedDeferredChanges = false;

  constructor(
    private readonly client: Client,
    readonly storage: RecordStorage,
    private readonly clock: ClockService,
  ) {
    this.replica = new LocalReplica(storage);
    this.store = createStore<SyncStatus>(() => ({
      phase: 'idle',
      transferredCount: 0,
      pendingCount: 0,
      rejectedKeys: [],
      deferredCount: 0,
      lastSyncedAt: readCheckpoint(storage.keyValues).lastSyncedAt,
    }));
  }

  /** Pulls, then pushes until the queue is empty. Runs must not overlap. */
  async runSync(signal: AbortSignal): Promise<void> {
    try {
      await this.retryDeferredChanges(signal);
      await this.pullPages(signal);
      await this.pushBatches(signal);
      const lastSyncedAt = this.clock.getTime();
      updateCheckpoint(this.storage.keyValues, { lastSyncedAt });
      this.publishStatus({ phase: 'idle', lastSyncedAt });
    } catch (error) {
      this.publishStatus({ phase: 'failed' });
      throw error;
    }
  }

  publishStatus(update?: Partial<SyncStatus>): void {
    const rejectedKeys = this.replica.listRejectedKeys();
    this.store.setState({
      ...update,
      rejectedKeys,
      pendingCount: this.storage.changeQueue.countChanges() - rejectedKeys.length,
      deferredCount: this.replica.deferredChanges.countChanges(),
    });
  }

  private async retryDeferredChanges(signal: AbortSignal): Promise<void> {
    if (this.hasRetriedDeferredChanges) return;
    for (const changes of chunk(this.replica.deferredChanges.listChanges(), BATCH_SIZE)) {
      changes.forEach((change) => this.replica.applyPulledChange(change));
      await yieldToEventLoop(signal);
    }
    this.hasRetriedDeferredChanges = true;
  }

  private async pullPages(signal: AbortSignal): Promise<void> {
    const { keyValues } = this.storage;
    let transferredCount = 0;
    let hasMore = true;
    while (hasMore) {
      this.publishStatus({ phase: 'pulling', transferredCount });
      const { generation, revision } = readCheckpoint(keyValues);
      const query = { since: revision, limit: BATCH_SIZE };
      const { data: page } = await pullChanges({ client: this.client, query, signal });

      if (page.generation !== generation) {
        await this.queueAllRecords(signal);
        updateCheckpoint(keyValues, { generation: page.generation, revision: 0 });
        if (revision > 0) continue;
      }
      page.changes.forEach((change) => this.replica.applyPulledChange(change));
      updateCheckpoint(keyValues, { revision: page.revision });
      transferredCount += page.changes.length;
      hasMore = page.hasMore;
    }
  }

  /** Includes tombstones, so that another phone's upload cannot restore a deleted record. */
  private async queueAllRecords(signal: AbortSignal): Promise<void> {
    const { changeQueue } = this.storage;
    changeQueue.enableQueueing();
    for (const collection of SYNCED_COLLECTIONS) {
      const allIds = this.storage.getTable(collection).getIndex().listAllIds();
      await yieldToEventLoop(signal);
      for (const ids of chunk(allIds, BATCH_SIZE)) {
        ids.forEach((id) => changeQueue.addChange({ collection: collection.name, id }));
        await yieldToEventLoop(signal);
      }
    }
  }

  private async pushBatches(signal: AbortSignal): Promise<void> {
    const { keyValues } = this.storage;
    let transferredCount = 0;
    for (let batch = this.replica.readBatch(); batch.length > 0; batch = this.replica.readBatch()) {
      this.publishStatus({ phase: 'pushing', transferredCount });
      const body = { changes: batch.map(({ change }) => change) };
      const { data: reply } = await pushChanges({ client: this.client, body, signal });

      this.replica.acknowledgeBatch(batch, reply);
      // If no other phone has pushed since the last pull, the next one can skip this batch.
      if (reply.previousRevision === readCheckpoint(keyValues).revision) {
        updateCheckpoint(keyValues, { revision: reply.revision });
      }
      transferredCount += batch.length;
    }
  }
}
