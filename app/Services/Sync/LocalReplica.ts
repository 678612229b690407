import { isEqual, keyBy } from 'es-toolkit';
import { z } from 'zod';

import type { PushedChange, PushResponse, RecordKey, StoredChange } from '@Generated/types.gen';

import { type ChangeQueue, formatRecordKey, type QueuedChange } from '../Storage/ChangeQueue';
import type { StoredRecord } from '../Storage/Collection';
import type { RecordStorage } from '../Storage/RecordStorage';
import type { Entry, RecordTable } from '../Storage/RecordTable';
import { DeferredChanges } from './DeferredChanges';
import { findSyncedCollection } from './syncedCollections';

/** Records per request, and per turn of the event loop. */
export const BATCH_SIZE = 200;

/** Keeps a push of large records within the request timeout on a slow connection. */
const MAX_BATCH_CHARACTERS = 200_000;

export type Batch = { queuedChange: QueuedChange; change: PushedChange }[];

/** One account's records and queue. A record is always written before it leaves the queue. */
export class LocalReplica {
  readonly deferredChanges: DeferredChanges;
  private readonly queue: ChangeQueue;
  /** These stay queued, and are sent again after an edit or a restart. */
  private readonly rejectedChanges = new Set<QueuedChange>();

  constructor(private readonly storage: RecordStorage) {
    this.deferredChanges = new DeferredChanges(storage.keyValues);
    this.queue = storage.changeQueue;
  }

  listRejectedKeys(): RecordKey[] {
    return [...this.rejectedChanges].filter((queuedChange) => this.isCurrent(queuedChange));
  }

  /** Returns the oldest queued changes, with the current content of their records. */
  readBatch(): Batch {
    const batch: Batch = [];
    let characterCount = 0;
    for (const queuedChange of this.queue.iterateChanges()) {
      if (batch.length === BATCH_SIZE || characterCount >= MAX_BATCH_CHARACTERS) break;
      if (this.rejectedChanges.has(queuedChange)) continue;
      const { collection, id } = queuedChange;
      const entry = this.findTable(collection)?.peekEntry(id);
      if (entry) {
        batch.push({ queuedChange, change: { collection, id, ...entry } as PushedChange });
        characterCount += JSON.stringify(entry).length;
      } else {
        this.queue.removeChange(queuedChange);
      }
    }
    return batch;
  }

  /** A record that was edited while `batch` was in flight stays queued and unchanged. */
  acknowledgeBatch(batch: Batch, { corrections, rejections }: PushResponse): void {
    const correctionsByKey = keyBy(corrections, formatRecordKey);
    const rejectedKeys = new Set(rejections.map(formatRecordKey));
    for (const { queuedChange } of batch) {
      if (!this.isCurrent(queuedChange)) continue;
      const key = formatRecordKey(queuedChange);
      if (rejectedKeys.has(key)) {
        this.rejectedChanges.add(queuedChange);
        continue;
      }
      this.deferredChanges.removeChange(queuedChange);
      const correction = correctionsByKey[key];
      if (correction) this.writeOrDefer(correction);
      this.queue.removeChange(queuedChange);
    }
  }

  applyPulledChange(change: StoredChange): void {
    const { collection, id, updatedAt, record } = change;
    const localEntry = this.findTable(collection)?.peekEntry(id);
    if (isEqual(localEntry, { updatedAt, record })) {
      this.deferredChanges.removeChange(change);
    } else if (localEntry && localEntry.updatedAt >= updatedAt && this.queue.getChange(change)) {
      // The server decides when the local edit is pushed, and sends a correction if it loses.
      return;
    } else {
      this.writeOrDefer(change);
    }
    this.queue.removeChange(change);
  }

  private writeOrDefer(change: StoredChange): void {
    const { collection, id, updatedAt, record } = change;
    const table = this.findTable(collection);
    if (!table) return this.deferredChanges.addChange(change);
    try {
      table.writeEntry(id, { updatedAt, record } as Entry<StoredRecord>);
      this.deferredChanges.removeChange(change);
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      this.deferredChanges.addChange(change);
    }
  }

  private isCurrent(queuedChange: QueuedChange): boolean {
    return this.queue.getChange(queuedChange) === queuedChange;
  }

  private findTable(collectionName: string): RecordTable<StoredRecord> | undefined {
    const collection = findSyncedCollection(collectionName);
    return collection && this.storage.getTable(collection);
  }
}
