import { attempt } from 'es-toolkit';

import type { RecordKey, StoredChange } from '@Generated/types.gen';
import { zStoredChange } from '@Generated/zod.gen';

import { formatRecordKey } from '../Storage/ChangeQueue';
import type { KeyValueStorage } from '../Storage/StorageService';

const KEY_PREFIX = 'deferredChange:';

/** Pulled changes that this version of the app cannot read, kept for a later version. */
export class DeferredChanges {
  private loadedKeys: Set<string> | undefined;

  constructor(private readonly storage: KeyValueStorage) {}

  addChange(change: StoredChange): void {
    const key = KEY_PREFIX + formatRecordKey(change);
    this.storage.set(key, JSON.stringify(change));
    this.getKeys().add(key);
  }

  removeChange(recordKey: RecordKey): void {
    const key = KEY_PREFIX + formatRecordKey(recordKey);
    if (!this.getKeys().has(key)) return;
    this.storage.remove(key);
    this.getKeys().delete(key);
  }

  countChanges(): number {
    return this.getKeys().size;
  }

  listChanges(): StoredChange[] {
    return [...this.getKeys()].flatMap((key) => {
      const value = this.storage.getString(key) ?? '';
      const [, change] = attempt(() => zStoredChange.parse(JSON.parse(value)));
      return change ?? [];
    });
  }

  private getKeys(): Set<string> {
    this.loadedKeys ??= new Set(this.storage.listKeys(KEY_PREFIX));
    return this.loadedKeys;
  }
}
