import assert from 'node:assert/strict';

import type { StoredChange } from '@Generated/types.gen';
import { formatRecordKey } from '@Services/Storage/ChangeQueue';
import { findSyncedCollection, SYNCED_COLLECTIONS } from '@Services/Sync/syncedCollections';

import type { SimulatedPhone } from './SimulatedPhone';

/** Omits tombstones. */
export function mapLiveRecords(changes: StoredChange[]) {
  return new Map(
    changes
      .filter(({ record }) => record)
      .map((change) => [formatRecordKey(change), change.record]),
  );
}

function assertShownRecords({ stores }: SimulatedPhone, expectedRecords: Map<string, unknown>) {
  const entries = SYNCED_COLLECTIONS.flatMap((collection) =>
    stores
      .getReader(collection)
      .listAll()
      .map((record) => {
        const key = formatRecordKey({ collection: collection.name, id: record.id });
        return [key, record] as const;
      }),
  );
  assert.deepEqual(new Map(entries), expectedRecords);
  assert.equal(entries.length, expectedRecords.size, 'a record is duplicated');
}

/** Checks the running app, then its storage after a restart. */
export function assertConvergence(phone: SimulatedPhone, serverChanges: StoredChange[]) {
  assertShownRecords(phone, mapLiveRecords(serverChanges));
  phone.restartApp();
  assertShownRecords(phone, mapLiveRecords(serverChanges));

  const { storage } = phone.engine;
  assert.equal(storage.changeQueue.countChanges(), 0, 'the queue is not empty');
  for (const { collection, id, updatedAt } of serverChanges) {
    const entry = storage.getTable(findSyncedCollection(collection)!).getEntry(id);
    assert.equal(entry?.updatedAt, updatedAt, `updatedAt of ${collection} ${id} differs`);
  }
}
