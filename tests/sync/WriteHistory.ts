import assert from 'node:assert/strict';

import { isEqual } from 'es-toolkit';

import type { StoredRecord } from '@Services/Storage/Collection';

/** Every write of every phone in its true order, which is what the outcome is checked against. */
export class WriteHistory {
  private readonly versionsByKey = new Map<string, (StoredRecord | undefined)[]>();
  private readonly unorderedKeys = new Set<string>();

  /** `isOrdered` is false if the phone could not know the time. `record` is absent for a delete. */
  addWrite(key: string, record: StoredRecord | undefined, isOrdered: boolean) {
    this.versionsByKey.set(key, [...(this.versionsByKey.get(key) ?? []), record]);
    if (!isOrdered) this.unorderedKeys.add(key);
  }

  /** Each record must be at its last write or, after an unordered write, at any of its writes. */
  assertOutcome(records: Map<string, unknown>, countEvent: (name: string) => void) {
    for (const key of records.keys())
      assert(this.versionsByKey.has(key), `${key} was never written`);
    for (const [key, versions] of this.versionsByKey) {
      const record = records.get(key);
      if (this.unorderedKeys.has(key)) {
        assert(
          versions.some((version) => isEqual(version, record)),
          `${key} matches no write`,
        );
        countEvent('recordAtAnyWrite');
      } else {
        assert.deepEqual({ [key]: record }, { [key]: versions.at(-1) });
        countEvent('recordAtLastWrite');
      }
    }
  }
}
