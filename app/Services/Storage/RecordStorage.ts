import type { Collection, StoredRecord } from './Collection';
import { RecordTable, type TableContext } from './RecordTable';

export const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export class NewerFormatError extends Error {
  constructor(storedVersion: string) {
    super(`formatVersion must be at most ${FORMAT_VERSION}, received ${storedVersion}`);
  }
}

/** The record tables under one key prefix of a key-value storage. */
export class RecordStorage {
  private readonly tables = new Map<string, RecordTable<StoredRecord>>();

  constructor(private readonly context: TableContext) {
    const storedVersion = context.storage.getString(FORMAT_VERSION_KEY);
    if (storedVersion === undefined) {
      context.storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
    } else if (Number(storedVersion) > FORMAT_VERSION) {
      throw new NewerFormatError(storedVersion);
    }
  }

  getTable<Item extends StoredRecord>(collection: Collection<Item>): RecordTable<Item> {
    const table = this.tables.get(collection.name) ?? new RecordTable(collection, this.context);
    this.tables.set(collection.name, table);
    return table as RecordTable<Item>;
  }

  /** Removes every record and tombstone. Tables obtained earlier must not be used again. */
  eraseRecords(): void {
    const { storage, keyPrefix } = this.context;
    this.tables.clear();
    for (const key of storage.getAllKeys()) {
      if (key.startsWith(keyPrefix) && key !== FORMAT_VERSION_KEY) storage.remove(key);
    }
  }
}
