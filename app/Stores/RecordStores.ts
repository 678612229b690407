import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClockService } from '@Services/Clock/ClockService';
import type { Collection, StoredRecord } from '@Services/Storage/Collection';
import { cachedAccountCollection } from '@Services/Storage/collections/accountCollections';
import {
  ACTIVE_OWNER_RECORD_ID,
  activeOwnerCollection,
} from '@Services/Storage/collections/preferenceCollections';
import {
  patternCollection,
  paySettingsCollection,
  shiftCollection,
  workplaceCollection,
} from '@Services/Storage/collections/scheduleCollections';
import { openAccountFiles } from '@Services/Storage/openAccountFiles';
import { createRecordReader, type RecordReader } from '@Services/Storage/RecordReader';
import { RecordStorage } from '@Services/Storage/RecordStorage';
import type { RecordTable } from '@Services/Storage/RecordTable';
import type { KeyValueStorage, StorageService } from '@Services/Storage/StorageService';

import { buildSaves, type RecordChange } from './recordChanges';

export const GUEST_OWNER_ID = 'guest';

/** Children first, so that an interrupted erasure leaves no record without its parent. */
const WORK_COLLECTIONS = [
  shiftCollection,
  patternCollection,
  workplaceCollection,
  paySettingsCollection,
];

/** The storages of one account or of the guest, named after the collection scopes. */
export interface OwnerStorages {
  ownerId: string;
  account: RecordStorage;
  deviceAccount: RecordStorage;
}

type ReaderStore<Item> = StoreApi<RecordReader<Item>>;

/** Routes each collection to its storage and exposes it as a zustand store. */
export class RecordStores {
  readonly activeOwnerStore: StoreApi<OwnerStorages>;
  readonly unreadableKeysStore = createStore<{ keys: ReadonlySet<string> }>(() => ({
    keys: new Set(),
  }));

  private readonly deviceKeyValues: KeyValueStorage;
  private readonly deviceStorage: RecordStorage;
  private readonly storagesByOwnerId = new Map<string, OwnerStorages>();
  private readonly readerStores = new WeakMap<object, unknown>();

  constructor(private readonly services: { storage: StorageService; clock: ClockService }) {
    this.deviceKeyValues = services.storage.openDeviceStorage();
    this.deviceStorage = this.openStorage(this.deviceKeyValues, '');
    const activeOwner = this.getReader(activeOwnerCollection).getById(ACTIVE_OWNER_RECORD_ID);
    this.activeOwnerStore = createStore(() =>
      this.getOwnerStorages(activeOwner?.ownerId ?? GUEST_OWNER_ID),
    );
  }

  /** The store's state is replaced after each write, so it is a valid memo dependency. */
  getReaderStore<Item extends StoredRecord>(collection: Collection<Item>): ReaderStore<Item> {
    const table = this.getTable(collection);
    if (!this.readerStores.has(table)) {
      const store = createStore(() => createRecordReader(table));
      table.subscribe(() => store.setState(createRecordReader(table), true));
      this.readerStores.set(table, store);
    }
    return this.readerStores.get(table) as ReaderStore<Item>;
  }

  getReader<Item extends StoredRecord>(collection: Collection<Item>): RecordReader<Item> {
    return this.getReaderStore(collection).getState();
  }

  /**
   * Writes `changes` in order and returns the changes that undo them. If a write throws, the
   * earlier ones are reverted. A crash reverts nothing, so list a parent before its children and
   * a save before the delete that it replaces.
   */
  applyChanges(changes: readonly RecordChange[]): RecordChange[] {
    const undoChanges: RecordChange[] = [];
    try {
      for (const change of changes) {
        undoChanges.push({ ...change, record: this.getCurrentRecord(change) });
        this.writeChange(change);
      }
    } catch (error) {
      undoChanges.reverse().forEach((change) => this.writeChange(change));
      throw error;
    }
    return undoChanges.reverse();
  }

  getOwnerStorages(ownerId: string): OwnerStorages {
    const storages = this.storagesByOwnerId.get(ownerId) ?? {
      ownerId,
      account: this.openStorage(openAccountFiles(this.services.storage, ownerId), '', () =>
        this.getClockOffset(ownerId),
      ),
      deviceAccount: this.openStorage(this.deviceKeyValues, `owner/${ownerId}/`),
    };
    this.storagesByOwnerId.set(ownerId, storages);
    return storages;
  }

  /** Shows the records of `ownerId` from now on, and after a restart. */
  switchOwner(ownerId: string): void {
    const storages = this.getOwnerStorages(ownerId);
    this.applyChanges(buildSaves(activeOwnerCollection, [{ id: ACTIVE_OWNER_RECORD_ID, ownerId }]));
    this.activeOwnerStore.setState({ ...storages });
  }

  hasRecords(ownerId: string): boolean {
    return this.getOwnerStorages(ownerId).account.hasRecords();
  }

  /** Copies everything before it erases anything, so a crash or a failed write loses no record. */
  moveRecords(sourceOwnerId: string, targetOwnerId: string): void {
    if (sourceOwnerId === targetOwnerId) return;
    const source = this.getOwnerStorages(sourceOwnerId);
    const target = this.getOwnerStorages(targetOwnerId);
    try {
      target.account.importRecords(source.account);
      target.deviceAccount.importRecords(source.deviceAccount);
      source.account.eraseRecords();
      source.deviceAccount.eraseRecords();
    } finally {
      this.notifyTablesReplaced();
    }
  }

  /** Erases the records of `ownerId`, and the device's shifts and pay. Other owners keep theirs. */
  eraseLocalData(ownerId: string): void {
    const { account, deviceAccount } = this.getOwnerStorages(ownerId);
    try {
      account.eraseRecords();
      deviceAccount.eraseRecords();
      WORK_COLLECTIONS.forEach((collection) => this.deviceStorage.eraseCollection(collection));
    } finally {
      this.notifyTablesReplaced();
    }
  }

  /** Makes subscribers obtain their tables again. */
  private notifyTablesReplaced(): void {
    this.activeOwnerStore.setState((storages) => ({ ...storages }));
  }

  private getClockOffset(ownerId: string): number {
    return this.getReader(cachedAccountCollection).getById(ownerId)?.clockOffset ?? 0;
  }

  private getCurrentRecord({ collection, id }: RecordChange): StoredRecord | null {
    return this.getTable(collection).getEntry(id)?.record ?? null;
  }

  private writeChange(change: RecordChange): void {
    if (change.record === this.getCurrentRecord(change)) return;
    this.getTable(change.collection).writeRecord(change.id, change.record);
  }

  private getTable<Item extends StoredRecord>(collection: Collection<Item>): RecordTable<Item> {
    const { scope } = collection;
    const storage =
      scope === 'device' ? this.deviceStorage : this.activeOwnerStore.getState()[scope];
    return storage.getTable(collection);
  }

  private openStorage(
    storage: KeyValueStorage,
    keyPrefix: string,
    getClockOffset = (): number => 0,
  ): RecordStorage {
    return new RecordStorage({
      storage,
      keyPrefix,
      getTime: () => this.services.clock.getTime() + getClockOffset(),
      // Records are parsed during render, where React forbids a state update.
      onUnreadableKey: (key) =>
        queueMicrotask(() =>
          this.unreadableKeysStore.setState(({ keys }) => ({ keys: new Set(keys).add(key) })),
        ),
    });
  }
}
